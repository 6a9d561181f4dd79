import type { Transaction } from '@/database/Database';
import { asObject, type JsonObject } from '@/protocol/json';
import { isTransient } from '@/services/http/errors';
import { path } from '@/services/http/path';
import type { Client } from '@/services/session/Client';
import { readLiveEnd } from '@/services/timeline/fragments';
import { SerialQueue } from '@/utils/SerialQueue';
import type { Receipts } from './types';

export class ReceiptStore implements Receipts {
  private readonly requests = new SerialQueue();

  constructor(private readonly client: Client) {}

  start(): void {
    const { rooms, sync } = this.client;
    sync.status.subscribe(() => {
      if (sync.status.get().connection !== 'online') return;
      for (const { roomId, receiptUnsent } of rooms.all()) if (receiptUnsent) this.send(roomId);
    });
  }

  async markRead(roomId: string): Promise<void> {
    const { db, rooms } = this.client;
    await db.write(async (tx) => {
      // The very last event, shown or not: a receipt before a reaction would leave it counted.
      const [newest] = await readLiveEnd(tx, roomId, 1);
      const record = rooms.record(roomId);
      if (!newest || record?.membership !== 'join') return;
      if ([record.localReadId, record.serverReadId].includes(newest.eventId)) return;
      rooms.update(tx, roomId, {
        localReadId: newest.eventId,
        receiptUnsent: true,
        unreadCount: 0,
        highlightCount: 0,
      });
    });
    if (rooms.record(roomId)?.receiptUnsent) this.send(roomId);
  }

  /** Stores the content of an `m.receipt` event. */
  write(tx: Transaction, roomId: string, content: JsonObject): void {
    const receipts = Object.entries(content).flatMap(([eventId, byType]) =>
      ['m.read', 'm.read.private'].flatMap((type) =>
        Object.entries(asObject(asObject(byType)[type])).map(([userId, receipt]) => ({
          eventId,
          userId,
          ts: Number(asObject(receipt).ts) || 0,
        })),
      ),
    );
    for (const { eventId, userId, ts } of receipts.sort((left, right) => left.ts - right.ts)) {
      if (userId === this.client.account.userId)
        this.client.rooms.update(tx, roomId, { serverReadId: eventId });
      else
        tx.run('REPLACE INTO receipts (room_id, user_id, event_id, ts) VALUES (?, ?, ?, ?)', [
          roomId,
          userId,
          eventId,
          ts,
        ]);
    }
  }

  private send(roomId: string): void {
    const { db, http, rooms } = this.client;
    const sendLatest = async (): Promise<void> => {
      const { localReadId, receiptUnsent } = rooms.record(roomId) ?? {};
      if (!localReadId || !receiptUnsent) return;
      await http
        .request('POST', path`/rooms/${roomId}/receipt/m.read/${localReadId}`)
        .catch((error: unknown) => {
          if (isTransient(error)) throw error;
        });
      await db.write((tx) => {
        if (rooms.record(roomId)?.localReadId === localReadId)
          rooms.update(tx, roomId, { receiptUnsent: false });
      });
    };
    this.client.background(this.requests.run(sendLatest));
  }
}

import { fitsIdLength, isEventId, serverNameOf } from '@/protocol/ids';
import { asArray, asObject, asString, type JsonObject } from '@/protocol/json';
import { ignoreRefusal } from '@/server/federation/transport/federationRequest';
import { queueEdu } from '@/server/federation/transactions/outbox';
import type { Homeserver } from '@/server/Homeserver';
import { requireMemberFrom } from '@/server/profiles/remoteUsers';
import { findEvent, type StoredEvent } from '@/server/rooms/events/storedEvents';
import { serversIn } from '@/server/rooms/members/roomServers';
import type { Transaction } from '@/server/storage/sql';
import { MAIN_THREAD, storeReceipt, UNTHREADED, type Receipt } from './receipts';

/** Private receipts never leave this server. */
export async function publishReceipt(
  server: Homeserver,
  tx: Transaction,
  { room_id, user_id, type, thread_id, event_id, ts }: Receipt,
): Promise<void> {
  if (type !== 'm.read' || serverNameOf(user_id) !== server.settings.serverName) return;
  const data = thread_id === UNTHREADED ? { ts } : { ts, thread_id };
  await queueEdu(server, tx, await serversIn(tx, room_id), {
    type: 'm.receipt',
    topic: `receipt ${room_id} ${user_id} ${thread_id}`,
    content: { [room_id]: { [type]: { [user_id]: { event_ids: [event_id], data } } } },
  });
}

type RemoteReceipt = Omit<Receipt, 'type' | 'event_position'>;

/** A receipt in a thread that this server does not hold is passed over. */
async function applyReceipt(
  server: Homeserver,
  tx: Transaction,
  receipt: RemoteReceipt,
  { roomId, position }: StoredEvent,
): Promise<void> {
  const { room_id, thread_id } = receipt;
  const isInThread = thread_id !== UNTHREADED && thread_id !== MAIN_THREAD;
  if (roomId !== room_id) return;
  if (isInThread && (await findEvent(tx, thread_id))?.roomId !== room_id) return;
  await storeReceipt(server, tx, { ...receipt, type: 'm.read', event_position: position });
}

async function receiveOne(
  server: Homeserver,
  tx: Transaction,
  room_id: string,
  user_id: string,
  sent: JsonObject,
): Promise<void> {
  const data = asObject(sent.data);
  const thread_id = asString(data.thread_id) ?? UNTHREADED;
  const event_id = asString(asArray(sent.event_ids)[0]) ?? '';
  const ts = Number.isSafeInteger(data.ts) ? Number(data.ts) : server.now();
  if (!isEventId(event_id) || !fitsIdLength(thread_id)) return;
  const event = await findEvent(tx, event_id);
  if (event) return applyReceipt(server, tx, { room_id, user_id, thread_id, event_id, ts }, event);
  await tx.run(
    `INSERT INTO early_receipts (room_id, user_id, thread_id, event_id, ts) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (room_id, user_id) DO UPDATE SET thread_id = excluded.thread_id,
       event_id = excluded.event_id, ts = excluded.ts`,
    [room_id, user_id, thread_id, event_id, ts],
  );
}

export async function applyEarlyReceipts(
  server: Homeserver,
  tx: Transaction,
  event: StoredEvent,
): Promise<void> {
  const where = 'FROM early_receipts WHERE event_id = ?';
  const waiting = await tx.all<RemoteReceipt>(`SELECT * ${where}`, [event.eventId]);
  for (const receipt of waiting) await applyReceipt(server, tx, receipt, event);
  if (waiting.length > 0) await tx.run(`DELETE ${where}`, [event.eventId]);
}

export async function receiveReceipts(
  server: Homeserver,
  origin: string,
  content: JsonObject,
): Promise<void> {
  for (const [roomId, byType] of Object.entries(content)) {
    const writes = Object.entries(asObject(asObject(byType)['m.read'])).map(([userId, receipt]) =>
      server.db.write(async (tx) => {
        await requireMemberFrom(tx, origin, roomId, userId);
        await receiveOne(server, tx, roomId, userId, asObject(receipt));
      }),
    );
    await Promise.all(writes.map((write) => write.catch(ignoreRefusal)));
  }
}

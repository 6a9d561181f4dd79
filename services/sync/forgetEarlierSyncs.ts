import type { Transaction } from '@/database/Database';
import type { Client } from '@/services/session/Client';
import type { RoomUpdate } from './writeRoom';

/**
 * Before a first sync that is not the device's first: the old paging tokens mean nothing now,
 * and a room that goes unmentioned is one that the user is no longer in. Events are kept.
 */
export function forgetEarlierSyncs(
  { rooms, timelines }: Client,
  tx: Transaction,
  updates: RoomUpdate[],
): void {
  const mentioned = new Set(updates.map(({ timeline }) => timeline.roomId));
  for (const { roomId } of rooms.all()) {
    tx.run('UPDATE events SET fragment_id = NULL, position = NULL WHERE room_id = ?', [roomId]);
    tx.run('DELETE FROM fragments WHERE room_id = ?', [roomId]);
    rooms.update(
      tx,
      roomId,
      mentioned.has(roomId) ? { hasAllMembers: false } : { membership: 'leave' },
    );
    timelines.touch(tx, roomId);
  }
}

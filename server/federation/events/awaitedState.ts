import { serverNameOf } from '@/protocol/ids';
import type { SignedEvent } from '@/protocol/signing';
import { slotOf, stateSlot, type StateMap } from '@/protocol/stateResolution/stateMap';
import type { Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';
import { findEvents } from '@/server/rooms/events/storedEvents';
import { requireRoom } from '@/server/rooms/roomRecords';
import { applyStateEvent } from '@/server/rooms/state/applyStateEvent';
import { currentStateEvent } from '@/server/rooms/state/readState';
import { readSnapshotPart } from '@/server/rooms/state/snapshots';
import type { Transaction } from '@/server/storage/sql';

/**
 * A join's state may hold events that cannot be verified yet, as their servers are down. Left out,
 * they would be missing from every later state, and a member would be a stranger here for good. So
 * snapshots name them from the start. An ID that is not stored counts for nothing, and since it is
 * a hash, only that very event can come to fill its place.
 */
export async function awaitState(
  server: Homeserver,
  tx: Transaction,
  roomId: string,
  events: SignedEvent[],
): Promise<StateMap> {
  for (const { eventId, pdu } of events) {
    await tx.run(
      `INSERT INTO awaited_state (event_id, room_id, server_name, pdu, since_ts)
      VALUES (?, ?, ?, ?, ?) ON CONFLICT (event_id) DO UPDATE SET pdu = excluded.pdu,
        since_ts = excluded.since_ts`,
      [eventId, roomId, serverNameOf(pdu.sender), JSON.stringify(pdu), server.now()],
    );
  }
  return new Map(events.map(({ eventId, pdu }) => [slotOf(pdu), eventId]));
}

/** For a piece of state that is being rejected: if it was awaited, no snapshot may go on naming it. */
export async function abandonAwaited(tx: Transaction, eventId: string): Promise<void> {
  if (!(await tx.run('DELETE FROM awaited_state WHERE event_id = ?', [eventId]))) return;
  await tx.run('UPDATE snapshot_entries SET event_id = NULL WHERE event_id = ?', [eventId]);
}

/** Lets those of `eventIds` that were awaited, and are now stored, into the room's current state. */
export async function admitAwaited(
  server: Homeserver,
  tx: Transaction,
  eventIds: string[],
): Promise<void> {
  const rows = await tx.all<{ id: string }>(
    'SELECT event_id AS id FROM awaited_state WHERE event_id IN (?)',
    [eventIds],
  );
  if (rows.length === 0) return;
  for (const event of await findEvents(
    tx,
    rows.map(({ id }) => id),
  )) {
    const { eventId, roomId, type, stateKey = '' } = event;
    await tx.run('DELETE FROM awaited_state WHERE event_id = ?', [eventId]);
    const room = await requireRoom(tx, roomId);
    const state = await readSnapshotPart(tx, room.snapshotId, [[type, stateKey]]);
    if (state.get(stateSlot(type, stateKey)) !== eventId) continue;
    if (await currentStateEvent(tx, roomId, type, stateKey)) continue;
    const position = await tx.nextPosition();
    await applyStateEvent(server, tx, room, { ...event, position });
    await tx.run('UPDATE rooms SET last_position = ? WHERE room_id = ?', [position, roomId]);
    server.notifier.notifyAfterCommit(tx, topics.room(roomId));
  }
}

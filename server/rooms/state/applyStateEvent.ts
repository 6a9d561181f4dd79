import { asString } from '@/protocol/json';
import type { Homeserver } from '@/server/Homeserver';
import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import { recordMembership } from '@/server/rooms/members/recordMembership';
import type { Room } from '@/server/rooms/roomRecords';
import type { Transaction } from '@/server/storage/sql';
import { summariseState } from './roomSummary';
import { writeSnapshot } from './snapshots';

function visibilityValue({ type, content }: StoredEvent): string | undefined {
  if (type === 'm.room.member') return asString(content.membership);
  return type === 'm.room.history_visibility' ? asString(content.history_visibility) : undefined;
}

/** Makes an event part of the room's current state, and of all that is derived from that. */
export async function applyStateEvent(
  server: Homeserver,
  tx: Transaction,
  room: Room,
  event: StoredEvent,
  replaced: StoredEvent | undefined,
): Promise<void> {
  const { position, eventId, roomId, type, stateKey = '' } = event;
  await writeSnapshot(tx, position, room.snapshotId, [{ type, stateKey, eventId }]);
  room.snapshotId = position;
  await tx.run(
    `INSERT INTO current_state (room_id, type, state_key, event_id) VALUES (?, ?, ?, ?)
    ON CONFLICT (room_id, type, state_key) DO UPDATE SET event_id = excluded.event_id`,
    [roomId, type, stateKey, eventId],
  );
  await tx.run(
    `INSERT INTO state_changes (room_id, type, state_key, position, event_id, value)
    VALUES (?, ?, ?, ?, ?, ?)`,
    [roomId, type, stateKey, position, eventId, visibilityValue(event)],
  );
  if (type === 'm.room.member') await recordMembership(server, tx, room, event, replaced);
  else await summariseState(tx, room, event);
}

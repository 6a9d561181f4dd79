import type { StateKey } from '@/protocol/auth/authEvents';
import type { StrippedStateEvent } from '@/protocol/events';
import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import type { Sql } from '@/server/storage/sql';
import { currentStateEvent, stateEventAt } from './readState';

const SHOWN_TYPES = [
  'm.room.create',
  'm.room.join_rules',
  'm.room.name',
  'm.room.topic',
  'm.room.avatar',
  'm.room.canonical_alias',
  'm.room.encryption',
];

export function strip({ type, stateKey = '', sender, content }: StoredEvent): StrippedStateEvent {
  return { type, state_key: stateKey, sender, content };
}

/** What someone who is invited or has knocked is shown: the room as it was at that moment. */
export async function strippedState(
  sql: Sql,
  roomId: string,
  userId: string,
): Promise<StrippedStateEvent[]> {
  const own = await currentStateEvent(sql, roomId, 'm.room.member', userId);
  if (!own) return [];
  const keys = SHOWN_TYPES.map((type): StateKey => [type, '']);
  if (own.sender !== userId) keys.push(['m.room.member', own.sender]);

  const shown: StrippedStateEvent[] = [];
  for (const key of keys) {
    const event = await stateEventAt(sql, roomId, own.position, key);
    if (event) shown.push(strip(event));
  }
  const whole = { ...strip(own), event_id: own.eventId, origin_server_ts: own.originServerTs };
  return [...shown, whole];
}

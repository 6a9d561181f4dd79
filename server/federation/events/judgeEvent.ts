import { authEventKeys, checkAuthEventList, type StateKey } from '@/protocol/auth/authEvents';
import { authorise } from '@/protocol/auth/authorise';
import type { Refusal, StateLookup } from '@/protocol/auth/roomState';
import { authIdsOf, type Pdu } from '@/protocol/pdu';
import type { SignedEvent } from '@/protocol/signing';
import { slotOf, stateSlot } from '@/protocol/stateResolution/stateMap';
import { loadGraphEvents } from '@/server/rooms/graph/graphEvents';
import type { Room } from '@/server/rooms/roomRecords';
import { verifySignature } from '@/server/rooms/signingKey';
import {
  currentStateEvent,
  snapshotLookup,
  type LoadedState,
} from '@/server/rooms/state/readState';
import type { Sql } from '@/server/storage/sql';
import type { RoomFormat } from './verifyEvent';

/** All that never changes about a room, and that its events are judged by. */
export interface RoomRules extends RoomFormat {
  createEventId: string;
}

export async function rulesOf(sql: Sql, { roomId, version }: Room): Promise<RoomRules> {
  const create = await currentStateEvent(sql, roomId, 'm.room.create');
  return { roomId, version, createEventId: create?.eventId ?? '' };
}

export function refusalBy(state: StateLookup, pdu: Pdu, rules: RoomRules): Refusal {
  return authorise(pdu, { ...rules, state, verify: verifySignature });
}

/** The state that bears on an event, and the piece that it would replace. */
export function stateFor(
  sql: Sql,
  snapshotId: number | null,
  pdu: Pdu,
  { version }: RoomFormat,
): Promise<LoadedState> {
  const keys: StateKey[] = [['m.room.create', ''], ...authEventKeys(pdu, version)];
  if (pdu.state_key !== undefined) keys.push([pdu.type, pdu.state_key]);
  return snapshotLookup(sql, snapshotId, keys);
}

/** Judges an event by the auth events that it cites, which must all be stored. */
export async function refusalByAuthEvents(
  sql: Sql,
  { eventId, pdu }: SignedEvent,
  rules: RoomRules,
): Promise<Refusal> {
  if (pdu.type === 'm.room.create' && eventId !== rules.createEventId) {
    return 'A room is created only once.';
  }
  const loaded = [
    ...(await loadGraphEvents(sql, [...authIdsOf(pdu), rules.createEventId])).values(),
  ];
  if (loaded.some(({ status }) => status === 'rejected')) return 'An auth event was rejected.';
  const cited = authIdsOf(pdu).flatMap(
    (id) => loaded.find((event) => event.eventId === id)?.pdu ?? [],
  );
  const bySlot = new Map(loaded.map((event) => [slotOf(event.pdu), event.pdu]));
  return (
    checkAuthEventList(pdu, cited, rules.version) ??
    refusalBy((type, stateKey) => bySlot.get(stateSlot(type, stateKey)), pdu, rules)
  );
}

/** Those of `eventIds` that are not stored. */
export async function unknownAmong(sql: Sql, eventIds: string[]): Promise<string[]> {
  const rows = await sql.all<{ event_id: string }>(
    'SELECT event_id FROM events WHERE event_id IN (?)',
    [eventIds],
  );
  const known = new Set(rows.map((row) => row.event_id));
  return [...new Set(eventIds)].filter((eventId) => !known.has(eventId));
}

/** The snapshot after each of those events that have their place in the room's graph. */
export async function statesAfter(
  sql: Sql,
  roomId: string,
  eventIds: string[],
): Promise<Map<string, number>> {
  const rows = await sql.all<{ event_id: string; room_id: string; state_after: number }>(
    'SELECT event_id, room_id, state_after FROM events WHERE event_id IN (?) AND state_after IS NOT NULL',
    [eventIds],
  );
  return new Map(
    rows.filter((row) => row.room_id === roomId).map((row) => [row.event_id, row.state_after]),
  );
}

export async function unplacedAmong(
  sql: Sql,
  roomId: string,
  eventIds: string[],
): Promise<string[]> {
  const placed = await statesAfter(sql, roomId, eventIds);
  return eventIds.filter((eventId) => !placed.has(eventId));
}

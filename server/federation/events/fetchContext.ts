import { isEventId } from '@/protocol/ids';
import { asArray } from '@/protocol/json';
import type { SignedEvent } from '@/protocol/signing';
import { CREATE_SLOT, slotOf, type StateMap } from '@/protocol/stateResolution/stateMap';
import {
  badReply,
  encoded,
  federationRequest,
  ignoreRefusal,
} from '@/server/federation/transport/federationRequest';
import type { Homeserver } from '@/server/Homeserver';
import { saveState } from '@/server/rooms/graph/forks';
import { loadGraphEvents } from '@/server/rooms/graph/graphEvents';
import { requireRoom } from '@/server/rooms/roomRecords';
import { readSnapshot } from '@/server/rooms/state/snapshots';
import type { Sql } from '@/server/storage/sql';
import { unknownAmong, type RoomRules } from './judgeEvent';
import { saveOutliers } from './saveEvent';
import { parseEvents, verifyEvents } from './verifyEvent';

/** For a room's whole state. */
export const LARGE_REPLY = { maxBytes: 256 * 1024 * 1024, timeoutMs: 5 * 60_000 };
const MAX_SINGLE_FETCHES = 30;

/** One room, and the server that is asked about it. */
export interface Source {
  server: Homeserver;
  origin: string;
  rules: RoomRules;
}

export async function keepOutliers(
  { server, rules }: Source,
  events: SignedEvent[],
): Promise<void> {
  await saveOutliers(server, await verifyEvents(server, events, rules.version), rules);
}

/** The state that some stored events make up, less any that were rejected or belong elsewhere. */
export async function stateOf(
  sql: Sql,
  { origin, rules }: Source,
  eventIds: string[],
): Promise<StateMap> {
  const loaded = await loadGraphEvents(sql, eventIds);
  const state: StateMap = new Map();
  for (const { eventId, pdu, status, roomId } of eventIds.flatMap((id) => loaded.get(id) ?? [])) {
    if (roomId === rules.roomId && status !== 'rejected' && pdu.state_key !== undefined)
      state.set(slotOf(pdu), eventId);
  }
  if (state.get(CREATE_SLOT) !== rules.createEventId)
    throw badReply(origin, "sent a state without the room's create event");
  return state;
}

export async function fetchAuthChain(source: Source, eventId: string): Promise<void> {
  const { server, origin, rules } = source;
  const reply = await federationRequest(server, origin, {
    path: encoded`/v1/event_auth/${rules.roomId}/${eventId}`,
  });
  await keepOutliers(source, parseEvents(reply.auth_chain, rules));
}

async function fetchEvent(
  { server, origin, rules }: Source,
  eventId: string,
): Promise<SignedEvent[]> {
  const call = { path: encoded`/v1/event/${eventId}` };
  const reply = await federationRequest(server, origin, call).catch(ignoreRefusal);
  return parseEvents(reply?.pdus, rules).filter((event) => event.eventId === eventId);
}

/** Asks for the state just after an event that has no place in our graph. Resolves to a snapshot. */
export async function borrowStateAfter(source: Source, eventId: string): Promise<number> {
  const { server, origin, rules } = source;
  const ask = (path: string): ReturnType<typeof federationRequest> =>
    federationRequest(server, origin, { ...LARGE_REPLY, path, query: { event_id: eventId } });
  const idsIn = (list: unknown): string[] => asArray(list).filter(isEventId) as string[];
  const reply = await ask(encoded`/v1/state_ids/${rules.roomId}`);
  const stateIds = [...idsIn(reply.pdu_ids), eventId];

  let lacking = await unknownAmong(server.db, [...stateIds, ...idsIn(reply.auth_chain_ids)]);
  let events: SignedEvent[] = [];
  if (lacking.length > MAX_SINGLE_FETCHES) {
    const { pdus, auth_chain } = await ask(encoded`/v1/state/${rules.roomId}`);
    const wanted = new Set(lacking);
    events = parseEvents([pdus, auth_chain].flat(), rules).filter((event) =>
      wanted.has(event.eventId),
    );
    lacking = lacking.filter((id) => id === eventId);
  }
  const singles = await Promise.all(lacking.map((id) => fetchEvent(source, id)));
  await keepOutliers(source, [...events, ...singles.flat()]);

  const unknown = new Set(await unknownAmong(server.db, stateIds));
  const state = await stateOf(server.db, source, stateIds);
  return server.db.write(async (tx) => {
    const { snapshotId } = await requireRoom(tx, rules.roomId);
    // What the room's own state awaits keeps its place in this one too.
    const own = unknown.size > 0 ? await readSnapshot(tx, snapshotId) : [];
    const awaited = [...own].filter(([, id]) => unknown.has(id));
    return saveState(tx, new Map([...awaited, ...state]), snapshotId);
  });
}

import { prevIdsOf } from '@/protocol/pdu';
import type { SignedEvent } from '@/protocol/signing';
import {
  encoded,
  federationRequest,
  ignoreRefusal,
} from '@/server/federation/transport/federationRequest';
import { loadGraphEvent } from '@/server/rooms/graph/graphEvents';
import { requireRoom } from '@/server/rooms/roomRecords';
import type { Sql } from '@/server/storage/sql';
import type { Source } from './fetchContext';
import { unplacedAmong } from './judgeEvent';
import { placeInOrder } from './placeInOrder';
import { inGraphOrder } from './saveEvent';
import { parseEvents, verifyEvents } from './verifyEvent';

export const MISSING_PER_REQUEST = 100;
const MAX_MISSING = 10_000;
const MAX_LATEST = 20;

/** Those of `events` that can be reached from `startIds` through `prev_events`. */
export function reachableFrom(startIds: string[], events: SignedEvent[]): SignedEvent[] {
  const byId = new Map(events.map((event) => [event.eventId, event]));
  const reached = new Set(startIds);
  for (const eventId of reached) {
    const event = byId.get(eventId);
    for (const prevId of event ? prevIdsOf(event.pdu) : []) reached.add(prevId);
  }
  return [...reached].flatMap((eventId) => byId.get(eventId) ?? []);
}

/** The depth at which this server first joined. What lies below is history, and not news. */
async function firstLiveDepth(sql: Sql, roomId: string): Promise<number> {
  const first = await sql.get<{ event_id: string }>(
    `SELECT event_id FROM events WHERE room_id = ? AND status = 'timeline' AND position > 0
    ORDER BY position LIMIT 1`,
    [roomId],
  );
  return (await loadGraphEvent(sql, first?.event_id ?? ''))?.pdu.depth ?? 0;
}

/**
 * Fetches and places what lies between the room's tips and an event. Resolves to the IDs that the
 * other server showed, those too old to place among them.
 */
export async function fillGapBefore(source: Source, event: SignedEvent): Promise<Set<string>> {
  const { server, origin, rules } = source;
  const { db } = server;
  const { roomId, extremities } = await requireRoom(db, rules.roomId);
  const floor = await firstLiveDepth(db, roomId);
  const shown = new Set<string>();
  const missing: SignedEvent[] = [];

  for (let open = [event]; missing.length < MAX_MISSING;) {
    const cited = open.flatMap(({ pdu }) => prevIdsOf(pdu)).filter((id) => !shown.has(id));
    const wanted = await unplacedAmong(db, roomId, cited);
    open = open.filter(({ pdu }) => prevIdsOf(pdu).some((prevId) => wanted.includes(prevId)));
    if (open.length === 0) break;
    const reply = await federationRequest(server, origin, {
      method: 'POST',
      path: encoded`/v1/get_missing_events/${roomId}`,
      body: {
        earliest_events: extremities,
        latest_events: open.slice(0, MAX_LATEST).map(({ eventId }) => eventId),
        limit: MISSING_PER_REQUEST,
      },
    }).catch(ignoreRefusal);

    const offered = parseEvents(reply?.events, rules).filter(({ eventId }) => !shown.has(eventId));
    const unplaced = await unplacedAmong(
      db,
      roomId,
      offered.map(({ eventId }) => eventId),
    );
    const found = reachableFrom(
      wanted,
      offered.filter(({ eventId }) => unplaced.includes(eventId)),
    );
    if (found.length === 0) break;
    for (const { eventId } of found) shown.add(eventId);
    const news = found.filter(({ pdu }) => pdu.depth >= floor && pdu.prev_events.length > 0);
    missing.push(...news);
    open.push(...news);
  }
  const verified = await verifyEvents(server, missing, rules.version);
  await placeInOrder(source, inGraphOrder(verified, prevIdsOf), 'live');
  return shown;
}

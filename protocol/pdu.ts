import type { BasicEvent } from './events';

export const MAX_EVENT_BYTES = 65_536;

/** Server name or user ID, then key ID, to a signature. */
export type Signatures = Record<string, Record<string, string>>;

/** How one event cites another. Rooms whose events are named add the other's hash. */
export type EventLink = string | [eventId: string, hashes: { sha256?: string }];

/** An event placed in the room's graph, before it is hashed and signed. */
export interface UnsignedPdu extends BasicEvent {
  /** Absent from the create event of a room whose ID is that event's hash. */
  room_id?: string;
  /** Only in rooms whose events are named. Elsewhere the ID is the event's hash. */
  event_id?: string;
  sender: string;
  state_key?: string;
  redacts?: string;
  origin_server_ts: number;
  depth: number;
  prev_events: EventLink[];
  auth_events: EventLink[];
}

/** An event as servers store and exchange it. */
export interface Pdu extends UnsignedPdu {
  hashes: { sha256: string };
  signatures: Signatures;
}

const linkedId = (link: EventLink): string => (typeof link === 'string' ? link : link[0]);

export const prevIdsOf = (event: UnsignedPdu): string[] => event.prev_events.map(linkedId);

export const authIdsOf = (event: UnsignedPdu): string[] => event.auth_events.map(linkedId);

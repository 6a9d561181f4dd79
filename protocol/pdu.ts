import type { BasicEvent } from './events';

export const MAX_EVENT_BYTES = 65_536;

/** Server name or user ID, then key ID, to a signature. */
export type Signatures = Record<string, Record<string, string>>;

/** An event placed in the room's graph, before it is hashed and signed. */
export interface UnsignedPdu extends BasicEvent {
  /** Absent from the create event of a room whose ID is that event's hash. */
  room_id?: string;
  sender: string;
  state_key?: string;
  redacts?: string;
  origin_server_ts: number;
  depth: number;
  prev_events: string[];
  auth_events: string[];
}

/** An event as servers store and exchange it. Its ID is its hash, so it is not among the fields. */
export interface Pdu extends UnsignedPdu {
  hashes: { sha256: string };
  signatures: Signatures;
}

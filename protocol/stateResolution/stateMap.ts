import type { Pdu } from '@/protocol/pdu';

/** A room's state: event IDs by `stateSlot`. */
export type StateMap = Map<string, string>;

export const stateSlot = (type: string, stateKey = ''): string => `${type}\0${stateKey}`;

export const slotOf = (pdu: Pdu): string => stateSlot(pdu.type, pdu.state_key);

export function splitSlot(slot: string): { type: string; stateKey: string } {
  const [type = '', stateKey = ''] = slot.split('\0');
  return { type, stateKey };
}

export const CREATE_SLOT = stateSlot('m.room.create');
export const LEVELS_SLOT = stateSlot('m.room.power_levels');

/** What turns one state into another. Null removes a piece of state. */
export function stateChanges(from: StateMap, to: StateMap): Map<string, string | null> {
  const changes = new Map<string, string | null>();
  for (const slot of from.keys()) if (!to.has(slot)) changes.set(slot, null);
  for (const [slot, eventId] of to) if (from.get(slot) !== eventId) changes.set(slot, eventId);
  return changes;
}

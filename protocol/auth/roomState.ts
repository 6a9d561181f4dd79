import type { Membership } from '@/protocol/events';
import type { JsonObject } from '@/protocol/json';
import { PowerLevels } from '@/protocol/PowerLevels';

export interface StateEntry {
  sender: string;
  content: JsonObject;
}

/** A room's state at one point, or as much of it as the question at hand needs. */
export type StateLookup = (type: string, stateKey: string) => StateEntry | undefined;

/** Why an event is not allowed, as a sentence for its sender; undefined if it is allowed. */
export type Refusal = string | undefined;

export function membershipIn(state: StateLookup, userId: string): Membership {
  return (state('m.room.member', userId)?.content.membership as Membership | undefined) ?? 'leave';
}

export function powerLevelsIn(state: StateLookup): PowerLevels {
  return new PowerLevels(state('m.room.create', ''), state('m.room.power_levels', '')?.content);
}

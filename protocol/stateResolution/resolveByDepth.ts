import { authEventKeys } from '@/protocol/auth/authEvents';
import { authorise } from '@/protocol/auth/authorise';
import { compareCodePoints } from '@/protocol/canonicalJson';
import type { Pdu } from '@/protocol/pdu';
import { AuthGraph } from './AuthGraph';
import type { ResolutionContext } from './ResolutionContext';
import { CREATE_SLOT, splitSlot, stateSlot, type StateMap } from './stateMap';

/** The types that authorise others, in the order in which they are settled. */
const AUTHORISING = ['m.room.power_levels', 'm.room.join_rules', 'm.room.member'];

/** State resolution 1. A piece of state that some forks lack is not in dispute. */
export async function resolveByDepth(
  states: StateMap[],
  { version, load, verify, sha1 }: ResolutionContext,
): Promise<StateMap> {
  const graph = new AuthGraph(load);
  const eventOf = (eventId: string): Pdu => graph.get(eventId) as Pdu;
  const shallowFirst = (left: string, right: string): number =>
    eventOf(left).depth - eventOf(right).depth || compareCodePoints(sha1(right), sha1(left));

  const resolved: StateMap = new Map();
  const disputes = new Map<string, string[]>();
  for (const slot of new Set(states.flatMap((state) => [...state.keys()]))) {
    const eventIds = [...new Set(states.flatMap((state) => state.get(slot) ?? []))];
    if (eventIds.length === 1) resolved.set(slot, eventIds[0] as string);
    else disputes.set(slot, eventIds);
  }
  await graph.load([...disputes.values()].flat());

  async function isAllowed(eventId: string, slot: string, standing?: string): Promise<boolean> {
    const idIn = (wanted: string): string | undefined =>
      wanted === slot ? standing : resolved.get(wanted);
    const keys = authEventKeys(eventOf(eventId), version);
    await graph.load(keys.flatMap((key) => idIn(stateSlot(...key)) ?? []));
    return !authorise(eventOf(eventId), {
      version,
      verify,
      createEventId: resolved.get(CREATE_SLOT) ?? '',
      state: (type, stateKey) => graph.get(idIn(stateSlot(type, stateKey))),
    });
  }

  async function lastInAllowedRun(slot: string, eventIds: string[]): Promise<string | undefined> {
    let [standing] = eventIds;
    for (const eventId of eventIds.slice(1)) {
      if (!(await isAllowed(eventId, slot, standing))) break;
      standing = eventId;
    }
    return standing;
  }

  async function deepestAllowed(slot: string, eventIds: string[]): Promise<string | undefined> {
    for (const eventId of [...eventIds].reverse())
      if (await isAllowed(eventId, slot)) return eventId;
    return eventIds[0];
  }

  // The disputes of one round do not see each other's outcomes.
  for (const type of [...AUTHORISING, undefined]) {
    const winners: StateMap = new Map();
    for (const [slot, eventIds] of disputes) {
      if (type && splitSlot(slot).type !== type) continue;
      const ordered = eventIds.filter((eventId) => graph.get(eventId)).sort(shallowFirst);
      const winner = await (type ? lastInAllowedRun : deepestAllowed)(slot, ordered);
      if (winner) winners.set(slot, winner);
      disputes.delete(slot);
    }
    for (const [slot, eventId] of winners) resolved.set(slot, eventId);
  }
  return resolved;
}

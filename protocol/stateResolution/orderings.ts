import { compareCodePoints } from '@/protocol/canonicalJson';
import type { Pdu } from '@/protocol/pdu';
import { PowerLevels } from '@/protocol/PowerLevels';
import { topologicalSort } from '@/protocol/topologicalSort';
import type { AuthGraph } from './AuthGraph';
import { LEVELS_SLOT } from './stateMap';

/** One that could take away someone's right to do something. */
function isPowerEvent({ type, state_key, sender, content }: Pdu): boolean {
  if (type !== 'm.room.member') {
    return (
      state_key === '' &&
      ['m.room.power_levels', 'm.room.join_rules', 'm.room.create'].includes(type)
    );
  }
  return (content.membership === 'leave' || content.membership === 'ban') && sender !== state_key;
}

/** Highest rank first, then oldest, then by ID. Two infinite ranks are a tie. */
function byRank(
  graph: AuthGraph,
  ranks: Map<string, number>,
): (left: string, right: string) => number {
  const timeOf = (eventId: string): number => graph.get(eventId)?.origin_server_ts ?? 0;
  return (left, right) =>
    Number(ranks.get(right)) - Number(ranks.get(left)) ||
    timeOf(left) - timeOf(right) ||
    compareCodePoints(left, right);
}

/** The power events among `conflicted`, with those of it that they rest on, in the order to try. */
export function powerOrder(
  graph: AuthGraph,
  conflicted: Set<string>,
  create: Pdu | undefined,
): string[] {
  const chosen = new Set(
    [...conflicted].filter((eventId) => isPowerEvent(graph.get(eventId) as Pdu)),
  );
  const levels = new Map<string, number>();
  // A set's iteration also visits what is added to it on the way.
  for (const eventId of chosen) {
    for (const parentId of graph.parentsOf(eventId))
      if (conflicted.has(parentId)) chosen.add(parentId);
    const cited = new PowerLevels(create, graph.get(graph.cited(eventId, LEVELS_SLOT))?.content);
    levels.set(eventId, cited.levelOf(graph.get(eventId)?.sender ?? ''));
  }
  return topologicalSort(chosen, (eventId) => graph.parentsOf(eventId), byRank(graph, levels));
}

/** Events that rest on earlier power levels come first. */
export async function mainlineOrder(
  graph: AuthGraph,
  eventIds: string[],
  levelsId: string | undefined,
): Promise<string[]> {
  await graph.closureOf(levelsId ? [levelsId] : []);
  const mainline = new Map<string, number>();
  for (let id = levelsId; id; id = graph.cited(id, LEVELS_SLOT)) mainline.set(id, mainline.size);

  function positionOf(eventId: string): number {
    let id = graph.cited(eventId, LEVELS_SLOT);
    while (id && !mainline.has(id)) id = graph.cited(id, LEVELS_SLOT);
    return mainline.get(id ?? '') ?? Infinity;
  }
  return eventIds.toSorted(byRank(graph, new Map(eventIds.map((id) => [id, positionOf(id)]))));
}

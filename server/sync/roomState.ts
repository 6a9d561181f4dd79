import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import { memberEventsAt, stateAt, stateChangesBetween } from '@/server/rooms/state/readState';
import { matchesFilter } from '@/server/rooms/timeline/eventFilter';
import type { RoomsLook } from './RoomsLook';
import type { RoomSpan, Timeline } from './roomTimeline';

function newestOfEach(...lists: StoredEvent[][]): StoredEvent[] {
  const byKey = new Map(lists.flat().map((event) => [`${event.type}\0${event.stateKey}`, event]));
  return [...byKey.values()];
}

/**
 * The state that the device lacks: as of the timeline's end for `state_after`, else as of its
 * start. In the second case, changes that the timeline does not show are brought forward into it,
 * so that the client still ends with the right state.
 */
export async function readSyncState(
  { sql, filter, fullState, useStateAfter }: RoomsLook,
  { view, after, upTo }: RoomSpan,
  timeline: Timeline,
  heroes: string[],
): Promise<StoredEvent[]> {
  const { roomId, statePosition, viewer } = view;
  if (statePosition === undefined) return [];
  const known = fullState ? undefined : after;
  const members = filter.room?.state?.lazy_load_members
    ? [...timeline.events.map(({ sender }) => sender), ...heroes]
    : undefined;
  if (known === undefined) members?.push(viewer.userId);

  const read = async (point: number): Promise<StoredEvent[]> => {
    const position = Math.min(point, statePosition);
    if (known === undefined) return stateAt(sql, roomId, position, { members });
    return newestOfEach(
      members ? await memberEventsAt(sql, roomId, position, members) : [],
      await stateChangesBetween(sql, roomId, known, position),
    );
  };

  let state = await read(upTo);
  if (!useStateAfter) {
    const shown = new Set(timeline.events.map(({ position }) => position));
    const unshown = state.filter(({ position }) => !shown.has(position));
    const startsRoom = timeline.events[0]?.type === 'm.room.create';
    if (startsRoom || unshown.length === state.length) state = unshown;
    else state = newestOfEach(await read(timeline.start), unshown);
  }
  return state.filter((event) => matchesFilter(filter.room?.state, event));
}

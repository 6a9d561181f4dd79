import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import { FIRST_POSITION, type RoomView } from '@/server/rooms/RoomView';
import { readTimeline } from '@/server/rooms/timeline/readTimeline';
import type { UserRoom } from './changedRooms';
import type { RoomsLook } from './RoomsLook';

const DEFAULT_LIMIT = 10;
const MAX_LIMIT = 1000;

/** The part of one room's history that a sync is about. */
export interface RoomSpan {
  room: UserRoom;
  view: RoomView;
  /** Absent if the device is to get the room afresh. */
  after: number | undefined;
  upTo: number;
}

export interface Timeline {
  /** Oldest first. */
  events: StoredEvent[];
  /** The point just before them. */
  start: number;
  limited: boolean;
}

export async function readSyncTimeline(
  { sql, filter, since }: RoomsLook,
  { view, after = FIRST_POSITION, upTo }: RoomSpan,
): Promise<Timeline> {
  // It stops at hidden history, since a client works out the state from an unbroken timeline.
  const range = view.ranges.findLast(({ from }) => from <= upTo);
  const to = Math.max(after, (range?.from ?? upTo) - 1);
  const page = await readTimeline(sql, view, {
    dir: 'b',
    from: upTo,
    to,
    limit: Math.min(filter.room?.timeline?.limit ?? DEFAULT_LIMIT, MAX_LIMIT),
    filter: filter.room?.timeline,
  });
  // A room that is new to a device need not follow on from what the device holds of it.
  const mayHaveGap = to > after || (since !== undefined && after === FIRST_POSITION);
  return { events: page.events.reverse(), start: page.end, limited: page.more || mayHaveGap };
}

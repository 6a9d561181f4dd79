import type { BasicEvent } from '@/protocol/events';
import type { JoinedRoom, LeftRoom } from '@/protocol/syncResponse';
import type { UnreadCounter } from '@/server/push/UnreadCounter';
import { receiptsInRoom, toReceiptEvent, type Receipt } from '@/server/receipts/receipts';
import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import { heroesOf } from '@/server/rooms/members/memberships';
import { strippedState } from '@/server/rooms/state/strippedState';
import { matchesFilter } from '@/server/rooms/timeline/eventFilter';
import { formatToken } from '@/server/storage/stream';
import { typingOf } from '@/server/typing/Typing';
import type { RoomsLook } from './RoomsLook';
import { readSyncState } from './roomState';
import { readSyncTimeline, type RoomSpan, type Timeline } from './roomTimeline';
import { serialiseEvents } from './serialiseEvents';

export interface RoomUpdate extends RoomSpan {
  accountData: BasicEvent[];
  ownReceipts: Receipt[];
  typingChanged: boolean;
}

const TIMELINE_RESTRICTIONS = [
  'types',
  'not_types',
  'senders',
  'not_senders',
  'contains_url',
  'rooms',
  'not_rooms',
];

async function serialiseRoom(
  look: RoomsLook,
  update: RoomUpdate,
  { events, start, limited }: Timeline,
  state: StoredEvent[],
  rest: JoinedRoom | LeftRoom,
): Promise<string> {
  const { view, after, accountData } = update;
  // A client that has missed nothing gets each edit and reply as an event, and needs no bundles.
  const bundle = limited || after === undefined;
  const timeline = `{"events":${await serialiseEvents(look, view, events, { bundle })},"limited":${limited},"prev_batch":"${formatToken(start)}"}`;
  const stateName = look.useStateAfter ? 'state_after' : 'state';
  const stateEvents = await serialiseEvents(look, view, state, { bundle: false });
  const others = JSON.stringify({ account_data: { events: accountData }, ...rest });
  return `{"timeline":${timeline},"${stateName}":{"events":${stateEvents}},${others.slice(1)}`;
}

async function ephemeralEvents(look: RoomsLook, update: RoomUpdate): Promise<BasicEvent[]> {
  const { view, after, upTo } = update;
  const { roomId } = view;
  const events: BasicEvent[] = [];
  const typists = typingOf(look.server)
    .usersIn(roomId)
    .filter((userId) => !view.ignores(userId));
  if (after === undefined ? typists.length > 0 : update.typingChanged) {
    events.push({ type: 'm.typing', content: { user_ids: typists } });
  }
  const hasReceipts = after === undefined || look.changes.since(after, 'receipts', roomId);
  const receipts = hasReceipts ? await receiptsInRoom(look.sql, roomId, after, upTo) : [];
  if (after === undefined) receipts.push(...update.ownReceipts);
  const receiptEvent = toReceiptEvent(receipts, look.session.userId);
  if (receiptEvent) events.push(receiptEvent);
  return events.filter((event) => matchesFilter(look.filter.room?.ephemeral, { roomId, ...event }));
}

/** The room's entry as JSON, or undefined if it has no news. */
export async function joinedRoomEntry(
  look: RoomsLook,
  update: RoomUpdate,
  counter: UnreadCounter,
): Promise<string | undefined> {
  const { room, view, after, upTo } = update;
  const hasEvents = after === undefined || look.fullState || room.lastPosition > after;
  const timeline = hasEvents
    ? await readSyncTimeline(look, update)
    : { events: [], start: upTo, limited: false };
  const isFiltered = TIMELINE_RESTRICTIONS.some((key) => key in (look.filter.room?.timeline ?? {}));
  const mayHaveNewMembers =
    after === undefined ||
    look.fullState ||
    timeline.limited ||
    (hasEvents && isFiltered) ||
    timeline.events.some(({ stateKey }) => stateKey !== undefined);
  const heroes =
    mayHaveNewMembers && !room.title
      ? await heroesOf(look.sql, room.roomId, look.session.userId)
      : undefined;
  const state = hasEvents ? await readSyncState(look, update, timeline, heroes ?? []) : [];
  const ephemeral = await ephemeralEvents(look, update);
  const unread = await counter.count(
    {
      view,
      displayName: room.displayName ?? undefined,
      memberCount: room.joinedCount,
      receipts: update.ownReceipts,
      newest: isFiltered ? undefined : timeline,
    },
    upTo,
  );

  const lists = [timeline.events, state, ephemeral, update.accountData];
  const isNews = timeline.limited || lists.some((list) => list.length > 0);
  if (!isNews && after !== undefined && unread.changedAt <= after) return undefined;
  return serialiseRoom(look, update, timeline, state, {
    ephemeral: { events: ephemeral },
    summary: {
      'm.heroes': heroes,
      'm.joined_member_count': room.joinedCount,
      'm.invited_member_count': room.invitedCount,
    },
    unread_notifications: {
      notification_count: unread.notifications,
      highlight_count: unread.highlights,
    },
  });
}

export async function leftRoomEntry(look: RoomsLook, update: RoomUpdate): Promise<string> {
  const timeline = await readSyncTimeline(look, update);
  return serialiseRoom(look, update, timeline, await readSyncState(look, update, timeline, []), {});
}

/** For an invite or a knock; undefined if it came from someone who is ignored. */
export async function pendingRoomEntry(
  { sql, session }: RoomsLook,
  { room, view }: RoomUpdate,
): Promise<string | undefined> {
  if (view.ignores(room.sender)) return undefined;
  const events = await strippedState(sql, room.roomId, session.userId);
  return JSON.stringify({ [`${room.membership}_state`]: { events } });
}

import type { BasicEvent } from '@/protocol/events';
import { GLOBAL } from '@/server/accountData/accountData';
import { UNREAD_SETTINGS, UnreadCounter } from '@/server/push/UnreadCounter';
import { receiptsOfUser, type Receipt } from '@/server/receipts/receipts';
import { viewRooms } from '@/server/rooms/RoomView';
import { strippedState } from '@/server/rooms/state/strippedState';
import { matchesFilter } from '@/server/rooms/timeline/eventFilter';
import { typingOf } from '@/server/typing/Typing';
import { roomAccountData } from './accountDataChanges';
import {
  activeRoomIds,
  allUserRooms,
  roomsWithNewMembership,
  userRooms,
  type UserRoom,
} from './changedRooms';
import { joinedRoomEntry, leftRoomEntry, type RoomUpdate } from './roomEntries';
import type { RoomsLook } from './RoomsLook';
import type { UserWatch } from './UserWatch';

export interface RoomsSection {
  /** Absent if no room has news. */
  json?: string;
  changedRoomIds: string[];
}

/** The rooms that may have news. No other is touched. */
async function candidates(
  look: RoomsLook,
  watch: UserWatch,
  prompted: string[],
): Promise<UserRoom[]> {
  const { server, session, since, filter } = look;
  const rooms = new Map<string, UserRoom>();
  const add = (found: UserRoom[]): void => found.forEach((room) => rooms.set(room.roomId, room));
  if (!since || look.fullState) {
    const all = await allUserRooms(server.db, session.userId);
    const hasLeft = ({ membership }: UserRoom): boolean =>
      membership === 'leave' || membership === 'ban';
    add(
      all.filter(
        (room) => filter.room?.include_leave || !hasLeft(room) || room.position > look.upTo,
      ),
    );
  }
  if (since) {
    const roomIds = new Set([...prompted, ...(await activeRoomIds(look, watch, since.position))]);
    if (roomIds.size > 0) add(await userRooms(server.db, session.userId, [...roomIds]));
    if (watch.position > since.position) {
      add(await roomsWithNewMembership(server.db, session.userId, since.position));
    }
  }
  return [...rooms.values()];
}

export async function roomsSection(
  look: RoomsLook,
  watch: UserWatch,
  accountData: Map<string, BasicEvent[]>,
): Promise<RoomsSection> {
  const { server, session, since, upTo, filter } = look;
  const joinedIds = (): Iterable<string> => watch.joinedRooms.keys();
  const typed = new Set(since && typingOf(server).changedSince(since.cursors.t ?? 0, joinedIds()));
  const recount = accountData.get(GLOBAL)?.some(({ type }) => UNREAD_SETTINGS.includes(type));
  const prompted = recount ? [...joinedIds()] : [...typed, ...accountData.keys()];
  const rooms = await candidates(
    look,
    watch,
    prompted.filter((id) => watch.joinedRooms.has(id)),
  );
  if (rooms.length === 0) return { changedRoomIds: [] };

  const roomIds = rooms.map(({ roomId }) => roomId);
  const views = await viewRooms(server.db, session, roomIds);
  const counter = await UnreadCounter.for(server, look.sql, session.userId);
  const ownReceipts = new Map(roomIds.map((roomId): [string, Receipt[]] => [roomId, []]));
  for (const receipt of await receiptsOfUser(server.db, session.userId, roomIds)) {
    ownReceipts.get(receipt.room_id)?.push(receipt);
  }

  const sections = { join: [], invite: [], knock: [], leave: [] } as Record<string, string[]>;
  for (const room of rooms) {
    const { roomId } = room;
    const view = views.get(roomId);
    const isWanted =
      (filter.room?.rooms?.includes(roomId) ?? true) && !filter.room?.not_rooms?.includes(roomId);
    if (!view || !isWanted) continue;
    const membership = view.membershipAt(upTo);
    // A change that was committed during this look belongs to the next.
    if (membership !== 'join' && room.position > upTo) continue;
    const after =
      since && view.membershipAt(since.position) === 'join' ? since.position : undefined;
    const isNew = since && after === undefined;
    const data = isNew ? await roomAccountData(look, roomId) : (accountData.get(roomId) ?? []);
    const update: RoomUpdate = {
      room,
      view,
      // Someone who never got in has only the change itself to learn of.
      after: view.statePosition === undefined ? room.position - 1 : after,
      upTo: membership === 'join' ? upTo : room.position,
      accountData: data.filter((event) =>
        matchesFilter(filter.room?.account_data, { ...event, roomId }),
      ),
      ownReceipts: ownReceipts.get(roomId) ?? [],
      typingChanged: typed.has(roomId),
    };
    let entry: string | undefined;
    if (membership === 'join') entry = await joinedRoomEntry(look, update, counter);
    else if (membership === 'leave' || membership === 'ban')
      entry = await leftRoomEntry(look, update);
    else if (!view.ignores(room.sender)) {
      const events = await strippedState(server.db, roomId, session.userId);
      entry = JSON.stringify({ [`${membership}_state`]: { events } });
    }
    const section = sections[membership === 'ban' ? 'leave' : membership];
    if (entry) section?.push(`${JSON.stringify(roomId)}:${entry}`);
  }

  const parts = Object.entries(sections).map(([name, entries]) => `"${name}":{${entries.join()}}`);
  return {
    json: Object.values(sections).some(({ length }) => length > 0)
      ? `{${parts.join()}}`
      : undefined,
    changedRoomIds: rooms
      .filter((room) => room.membership !== 'invite' && room.membership !== 'knock')
      .filter((room) => room.lastPosition > (since?.position ?? 0))
      .map(({ roomId }) => roomId),
  };
}

import type { BasicEvent, Membership } from '@/protocol/events';
import { GLOBAL } from '@/server/accountData/accountData';
import { UNREAD_SETTINGS, UnreadCounter } from '@/server/push/UnreadCounter';
import { receiptsOfUser, type Receipt } from '@/server/receipts/receipts';
import { viewRooms } from '@/server/rooms/RoomView';
import { matchesFilter } from '@/server/rooms/timeline/eventFilter';
import { typingOf } from '@/server/typing/Typing';
import { roomAccountData } from './accountDataChanges';
import { candidateRooms, type UserRoom } from './changedRooms';
import { joinedRoomEntry, leftRoomEntry, pendingRoomEntry, type RoomUpdate } from './roomEntries';
import type { RoomsLook } from './RoomsLook';
import type { UserWatch } from './UserWatch';

type SectionName = Exclude<Membership, 'ban'>;

export interface RoomsSection {
  /** Absent if no room has news. */
  json?: string;
  changedRoomIds: string[];
}

function isWanted({ filter }: RoomsLook, { roomId }: UserRoom): boolean {
  const { rooms, not_rooms } = filter.room ?? {};
  return (rooms?.includes(roomId) ?? true) && !not_rooms?.includes(roomId);
}

async function prepareUpdates(
  look: RoomsLook,
  rooms: UserRoom[],
  accountData: Map<string, BasicEvent[]>,
  typed: Set<string>,
): Promise<RoomUpdate[]> {
  const { server, session, since, upTo, filter } = look;
  const roomIds = rooms.map(({ roomId }) => roomId);
  const views = await viewRooms(server.db, session, roomIds);
  const ownReceipts = new Map(roomIds.map((roomId): [string, Receipt[]] => [roomId, []]));
  for (const receipt of await receiptsOfUser(server.db, session.userId, roomIds)) {
    ownReceipts.get(receipt.room_id)?.push(receipt);
  }

  const updates: RoomUpdate[] = [];
  for (const room of rooms) {
    const { roomId } = room;
    const view = views.get(roomId);
    const isJoined = view?.membershipAt(upTo) === 'join';
    // A change that was committed during this look belongs to the next.
    if (!view || (!isJoined && room.position > upTo)) continue;
    const known =
      since && view.membershipAt(since.position) === 'join' ? since.position : undefined;
    const isNew = since && known === undefined;
    const data = isNew ? await roomAccountData(look, roomId) : (accountData.get(roomId) ?? []);
    updates.push({
      room,
      view,
      // Someone who never got in has only the change itself to learn of.
      after: view.statePosition === undefined ? room.position - 1 : known,
      upTo: isJoined ? upTo : room.position,
      accountData: data.filter((event) =>
        matchesFilter(filter.room?.account_data, { ...event, roomId }),
      ),
      ownReceipts: ownReceipts.get(roomId) ?? [],
      typingChanged: typed.has(roomId),
    });
  }
  return updates;
}

async function serialiseUpdates(
  look: RoomsLook,
  updates: RoomUpdate[],
): Promise<string | undefined> {
  const counter = await UnreadCounter.for(look.server, look.sql, look.session.userId);
  const sections: Record<SectionName, string[]> = { join: [], invite: [], knock: [], leave: [] };
  for (const update of updates) {
    const membership = update.view.membershipAt(look.upTo);
    const name = membership === 'ban' ? 'leave' : membership;
    let entry: string | undefined;
    if (name === 'join') entry = await joinedRoomEntry(look, update, counter);
    else if (name === 'leave') entry = await leftRoomEntry(look, update);
    else entry = await pendingRoomEntry(look, update);
    if (entry) sections[name].push(`${JSON.stringify(update.room.roomId)}:${entry}`);
  }
  if (Object.values(sections).every(({ length }) => length === 0)) return undefined;
  return `{${Object.entries(sections)
    .map(([name, entries]) => `"${name}":{${entries.join()}}`)
    .join()}}`;
}

export async function roomsSection(
  look: RoomsLook,
  watch: UserWatch,
  accountData: Map<string, BasicEvent[]>,
): Promise<RoomsSection> {
  const { server, since } = look;
  const { joinedRooms } = watch;
  const typed = since
    ? typingOf(server).changedSince(since.cursors.t ?? 0, joinedRooms.keys())
    : [];
  const recount = accountData.get(GLOBAL)?.some(({ type }) => UNREAD_SETTINGS.includes(type));
  const prompted = recount ? [...joinedRooms.keys()] : [...typed, ...accountData.keys()];
  const rooms = await candidateRooms(
    look,
    watch,
    prompted.filter((id) => joinedRooms.has(id)),
  );
  if (rooms.length === 0) return { changedRoomIds: [] };

  const wanted = rooms.filter((room) => isWanted(look, room));
  const updates = await prepareUpdates(look, wanted, accountData, new Set(typed));
  return {
    json: await serialiseUpdates(look, updates),
    changedRoomIds: rooms
      .filter(({ membership }) => membership !== 'invite' && membership !== 'knock')
      .filter(({ lastPosition }) => lastPosition > (since?.position ?? 0))
      .map(({ roomId }) => roomId),
  };
}

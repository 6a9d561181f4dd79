import type { BasicEvent, Membership } from '@/protocol/events';
import { GLOBAL } from '@/server/accountData/accountData';
import { UNREAD_SETTINGS } from '@/server/push/UnreadCounter';
import { matchesFilter } from '@/server/rooms/timeline/eventFilter';
import { typingOf } from '@/server/typing/Typing';
import { roomAccountData } from './accountDataChanges';
import { activeRoomIds, type UserRoom } from './changedRooms';
import { joinedRoomEntry, leftRoomEntry, pendingRoomEntry, type RoomUpdate } from './roomEntries';
import type { RoomsLook } from './RoomsLook';
import { ownReceiptsIn, standingsIn, unreadCounterFor, type Standing } from './standings';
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

function hasNewState({ since, changes }: RoomsLook, { roomId, membership }: UserRoom): boolean {
  const isInside = membership !== 'invite' && membership !== 'knock';
  return isInside && changes.since(since?.position ?? 0, 'state', roomId);
}

async function prepareUpdates(
  look: RoomsLook,
  standings: Standing[],
  accountData: Map<string, BasicEvent[]>,
  typed: Set<string>,
): Promise<RoomUpdate[]> {
  const { since, upTo, filter } = look;
  const ownReceipts = await ownReceiptsIn(
    look,
    standings.map(({ room }) => room.roomId),
  );
  const updates: RoomUpdate[] = [];
  for (const { room, view } of standings) {
    const { roomId } = room;
    const isJoined = view.membershipAt(upTo) === 'join';
    // A change that was committed during this look belongs to the next.
    if (!isJoined && room.position > upTo) continue;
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
        matchesFilter(filter.room?.account_data, { roomId, ...event }),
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
  const counter = await unreadCounterFor(look);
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
  const { join, invite, knock, leave } = sections;
  if (join.length + invite.length + knock.length + leave.length === 0) return undefined;
  return `{"join":{${join.join()}},"invite":{${invite.join()}},"knock":{${knock.join()}},"leave":{${leave.join()}}}`;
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
  const roomIds = new Set(
    since && [
      ...prompted.filter((id) => joinedRooms.has(id)),
      ...(await activeRoomIds(look, watch, since.position)),
    ],
  );
  const isQuiet =
    since && !look.fullState && roomIds.size === 0 && watch.position <= since.position;
  const standings = isQuiet ? [] : await standingsIn(look, watch, roomIds);
  if (standings.length === 0) return { changedRoomIds: [] };

  const wanted = standings.filter(({ room }) => isWanted(look, room));
  const updates = await prepareUpdates(look, wanted, accountData, new Set(typed));
  return {
    json: await serialiseUpdates(look, updates),
    changedRoomIds: standings
      .filter(({ room }) => hasNewState(look, room))
      .map(({ room }) => room.roomId),
  };
}

import { perServer } from '@/server/Homeserver';
import { UnreadCounter } from '@/server/push/UnreadCounter';
import { receiptsOfUser, type Receipt } from '@/server/receipts/receipts';
import { viewRooms, type RoomView } from '@/server/rooms/RoomView';
import { readUserRooms, type UserRoom } from './changedRooms';
import { Memo } from './Memo';
import type { RoomsLook } from './RoomsLook';
import type { UserWatch } from './UserWatch';

/** A user's place in a room, and what they may see of it. A new message changes neither. */
export interface Standing {
  room: UserRoom;
  view: RoomView;
}

const memosOf = perServer(() => ({
  standings: new Memo<Standing>(),
  receipts: new Memo<Receipt[]>(),
  counters: new Memo<UnreadCounter>(),
}));

const keyOf = ({ session }: RoomsLook, roomId: string): string =>
  `${session.userId} ${roomId} ${session.deviceId}`;

/**
 * Whether the look reads only what followed the user's join. Backfill changes who may see older
 * history without moving the stream, so a view of that is never kept.
 */
function followsOn({ since, fullState }: RoomsLook, { membership, position }: UserRoom): boolean {
  return since !== undefined && !fullState && membership === 'join' && position <= since.position;
}

function recallStanding(look: RoomsLook, roomId: string): Standing | undefined {
  const { server, session, changes, upTo } = look;
  const lastChange = Math.max(
    changes.lastChangeOfView(session.userId, roomId),
    changes.lastChange('redactions', roomId),
  );
  const kept = memosOf(server).standings.recall(keyOf(look, roomId), upTo, lastChange);
  if (!kept || !followsOn(look, kept.room)) return undefined;
  const lastPosition = Math.max(kept.room.lastPosition, changes.lastChange('events', roomId));
  return { room: { ...kept.room, lastPosition }, view: kept.view.extendedTo(upTo) };
}

/** Of the joined rooms named, and of all others that have news. No other room is touched. */
export async function standingsIn(
  look: RoomsLook,
  watch: UserWatch,
  roomIds: Iterable<string>,
): Promise<Standing[]> {
  const { server, session, upTo } = look;
  const standings = new Map<string, Standing>();
  const unknown: string[] = [];
  for (const roomId of roomIds) {
    const kept = recallStanding(look, roomId);
    if (kept) standings.set(roomId, kept);
    else unknown.push(roomId);
  }

  const rooms = await readUserRooms(look, watch, unknown);
  const views =
    rooms.length > 0
      ? await viewRooms(
          server.db,
          session,
          rooms.map(({ roomId }) => roomId),
        )
      : undefined;
  for (const room of rooms) {
    const view = views?.get(room.roomId);
    if (!view) continue;
    const standing = { room, view };
    standings.set(room.roomId, standing);
    if (followsOn(look, room))
      memosOf(server).standings.keep(keyOf(look, room.roomId), upTo, standing);
  }
  return [...standings.values()];
}

export async function ownReceiptsIn(
  look: RoomsLook,
  roomIds: string[],
): Promise<Map<string, Receipt[]>> {
  const { server, session, since, changes, upTo } = look;
  const { receipts } = memosOf(server);
  const lastChange = changes.lastChange('ownReceipts', session.userId);
  const byRoom = new Map<string, Receipt[]>();
  const unknown: string[] = [];
  for (const roomId of roomIds) {
    const kept = since && receipts.recall(keyOf(look, roomId), upTo, lastChange);
    byRoom.set(roomId, kept ?? []);
    if (!kept) unknown.push(roomId);
  }
  if (unknown.length === 0) return byRoom;

  for (const receipt of await receiptsOfUser(server.db, session.userId, unknown)) {
    byRoom.get(receipt.room_id)?.push(receipt);
  }
  if (since) for (const id of unknown) receipts.keep(keyOf(look, id), upTo, byRoom.get(id) ?? []);
  return byRoom;
}

export async function unreadCounterFor(look: RoomsLook): Promise<UnreadCounter> {
  const {
    server,
    session: { userId },
    changes,
    upTo,
  } = look;
  const { counters } = memosOf(server);
  return (
    counters.recall(userId, upTo, changes.lastChange('accountData', userId)) ??
    counters.keep(userId, upTo, await UnreadCounter.for(server, server.db, userId))
  );
}

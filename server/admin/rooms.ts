import { notFound } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { requireRoom, selectRooms, type Room } from '@/server/rooms/roomRecords';

interface ListedRoom {
  roomId: string;
  title: string;
  members: number;
}

const listed = ({ roomId, name, canonicalAlias, joinedCount }: Room): ListedRoom => ({
  roomId,
  title: name ?? canonicalAlias ?? '',
  members: joinedCount,
});

export async function listRooms({ db }: Homeserver): Promise<ListedRoom[]> {
  const rooms = await selectRooms(db, 'WHERE local_count > 0 ORDER BY joined_count DESC', []);
  return rooms.map(listed);
}

/** Takes a room's ID, or an address on this server with or without the server's name. */
export async function findRoom(
  { db, settings }: Homeserver,
  { room }: { room: string },
): Promise<ListedRoom> {
  const typed = room.trim();
  if (typed.startsWith('!')) return listed(await requireRoom(db, typed));
  const name = typed.replace(/^#/, '');
  const alias = name.includes(':') ? `#${name}` : `#${name}:${settings.serverName}`;
  const found = await db.get<{ room_id: string }>(
    'SELECT room_id FROM room_aliases WHERE alias IN (?) ORDER BY alias = ? DESC',
    [[alias, alias.toLowerCase()], alias],
  );
  if (!found) throw notFound(`This server has no address ${alias}. Give the room's ID.`);
  return listed(await requireRoom(db, found.room_id));
}

import { Type } from 'typebox';
import { notFound } from '@/protocol/MatrixError';
import { isBarred } from '@/server/federation/serverAcl';
import { federationRoute } from '@/server/federation/transport/federationRoute';
import {
  DirectoryBody,
  directoryQueryOf,
  listPublicRooms,
} from '@/server/rooms/directory/publicRooms';
import {
  childrenOf,
  isOpenToAnyone,
  outlineOf,
  type Outline,
} from '@/server/rooms/directory/roomOutline';
import { allowedRoomIds } from '@/server/rooms/members/restrictedJoins';
import { hasMembersIn } from '@/server/rooms/members/roomServers';
import { findRoom, type Room } from '@/server/rooms/roomRecords';
import { Limit, OptionalText } from '@/server/rooms/timeline/paging';
import type { Sql } from '@/server/storage/sql';
import { resolveLocalAlias } from './remoteAliases';

const MAX_CHILDREN = 500;

/** Whether any of a server's people could see the room's outline. It works out which of them. */
async function serverMaySee(
  sql: Sql,
  room: Room,
  outline: Outline,
  origin: string,
): Promise<boolean> {
  if (room.localOnly || (await isBarred(sql, room.roomId, origin))) return false;
  if (isOpenToAnyone(outline)) return true;
  for (const roomId of [room.roomId, ...(await allowedRoomIds(sql, room))]) {
    if (await hasMembersIn(sql, roomId, origin)) return true;
  }
  const invited = await sql.get(
    `SELECT 1 FROM memberships WHERE room_id = ? AND membership = 'invite' AND user_id LIKE ?`,
    [room.roomId, `%:${origin}`],
  );
  return invited !== undefined;
}

export const directoryRoutes = [
  federationRoute({
    method: 'GET',
    path: '/v1/query/directory',
    query: Type.Object({ room_alias: Type.String() }),
    async handle({ server, query }) {
      const { roomId, servers } = await resolveLocalAlias(server, query.room_alias);
      return { room_id: roomId, servers };
    },
  }),
  federationRoute({
    method: 'GET',
    path: '/v1/publicRooms',
    query: Type.Object({ limit: Limit, since: OptionalText }),
    handle: ({ server, query }) => listPublicRooms(server.db, { ...query, forOtherServers: true }),
  }),
  federationRoute({
    method: 'POST',
    path: '/v1/publicRooms',
    body: DirectoryBody,
    handle: ({ server, body }) =>
      listPublicRooms(server.db, { ...directoryQueryOf(body), forOtherServers: true }),
  }),
  federationRoute({
    method: 'GET',
    path: '/v1/hierarchy/:roomId',
    query: Type.Object({ suggested_only: Type.Optional(Type.Boolean()) }),
    async handle({ server: { db }, origin, params, query: { suggested_only = false } }) {
      const inaccessible_children: string[] = [];
      async function describe(roomId: string): Promise<Outline | undefined> {
        const room = await findRoom(db, roomId);
        if (!room?.localCount) return undefined;
        const outline = await outlineOf(db, room);
        if (await serverMaySee(db, room, outline, origin)) {
          return { ...outline, children_state: childrenOf(outline, suggested_only) };
        }
        inaccessible_children.push(roomId);
        return undefined;
      }

      const room = await describe(params.roomId);
      if (!room) throw notFound('There is no such room, or it is private.');
      const children: Outline[] = [];
      for (const { state_key } of room.children_state.slice(0, MAX_CHILDREN)) {
        const child = await describe(state_key);
        if (child) children.push(child);
      }
      return { room, children, inaccessible_children };
    },
  }),
];

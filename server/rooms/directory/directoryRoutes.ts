import { Type } from 'typebox';
import { forbidden, notFound } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import { membershipOf } from '@/server/rooms/members/memberships';
import { findRoom, requireRoom } from '@/server/rooms/roomRecords';
import { maySetState } from '@/server/rooms/state/readState';
import { Limit, OptionalText } from '@/server/rooms/timeline/paging';
import { resolveRoomId } from './aliases';
import { listPublicRooms, setPublished, type DirectoryQuery } from './publicRooms';
import { maySeeOutline, outlineOf } from './roomOutline';

const DirectoryFilter = Type.Object({
  generic_search_term: Type.Optional(Type.Union([Type.String(), Type.Null()])),
  room_types: Type.Optional(Type.Array(Type.Union([Type.String(), Type.Null()]), { maxItems: 50 })),
});

function listDirectory(
  server: Homeserver,
  serverName: string | undefined,
  query: DirectoryQuery,
): Promise<object> {
  if (serverName && serverName !== server.settings.serverName) {
    throw notFound("This server does not fetch other servers' directories.");
  }
  return listPublicRooms(server.db, query);
}

export const directoryRoutes = [
  route({
    method: 'GET',
    path: '/publicRooms',
    auth: 'optional',
    rate: 'search',
    query: Type.Object({ limit: Limit, since: OptionalText, server: OptionalText }),
    handle: ({ server, query }) => listDirectory(server, query.server, query),
  }),
  route({
    method: 'POST',
    path: '/publicRooms',
    auth: 'guest',
    rate: 'search',
    query: Type.Object({ server: OptionalText }),
    body: Type.Object({ limit: Limit, since: OptionalText, filter: Type.Optional(DirectoryFilter) }),
    handle: ({ server, query, body: { limit, since, filter } }) =>
      listDirectory(server, query.server, {
        limit,
        since,
        search: filter?.generic_search_term ?? undefined,
        roomTypes: filter?.room_types,
      }),
  }),
  route({
    method: 'GET',
    path: '/directory/list/room/:roomId',
    auth: 'none',
    handle: async ({ server, params }) => ({
      visibility: (await requireRoom(server.db, params.roomId)).published ? 'public' : 'private',
    }),
  }),
  route({
    method: 'PUT',
    path: '/directory/list/room/:roomId',
    auth: 'user',
    body: Type.Object({ visibility: Type.Optional(Type.Enum(['public', 'private'])) }),
    handle: ({ server, session, params: { roomId }, body }) =>
      server.db.write(async (tx) => {
        await requireRoom(tx, roomId);
        if (!(await maySetState(tx, roomId, session.userId, 'm.room.canonical_alias'))) {
          throw forbidden('You may not change whether this room is listed.');
        }
        await setPublished(tx, roomId, body.visibility !== 'private');
      }),
  }),
  route({
    method: 'GET',
    path: '/room_summary/:address',
    under: 'v1',
    auth: 'optional',
    async handle({ server: { db }, session, params }) {
      const room = await findRoom(db, await resolveRoomId(db, params.address));
      if (!room || !(await maySeeOutline(db, room, session?.userId))) {
        throw notFound('There is no such room, or it is private.');
      }
      const membership = session && ((await membershipOf(db, room.roomId, session.userId)) ?? 'leave');
      return { ...(await outlineOf(db, room)), membership };
    },
  }),
];

import { Type } from 'typebox';
import { compareCodePoints } from '@/protocol/canonicalJson';
import { asArray, asString } from '@/protocol/json';
import { forbidden } from '@/protocol/MatrixError';
import { route } from '@/server/http/route';
import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import { findRoom, type Room } from '@/server/rooms/roomRecords';
import { currentStateOfType } from '@/server/rooms/state/readState';
import { strip } from '@/server/rooms/state/strippedState';
import { Limit, OptionalText, pageSize } from '@/server/rooms/timeline/paging';
import type { Sql } from '@/server/storage/sql';
import { formatOffset, parseOffset } from './publicRooms';
import { maySeeOutline, outlineOf } from './roomOutline';

const DEFAULT_PAGE = 100;
const MAX_ROOMS_VISITED = 10_000;

/** Sorts after every valid `order`. */
const UNORDERED = '\x7f';

interface Walk {
  userId: string;
  suggestedOnly: boolean;
  maxDepth: number;
}

function orderOf({ content }: StoredEvent): string {
  const order = asString(content.order) ?? UNORDERED;
  return /^[ -~]{0,50}$/.test(order) ? order : UNORDERED;
}

async function childrenOf(sql: Sql, room: Room, suggestedOnly: boolean): Promise<StoredEvent[]> {
  if (room.roomType !== 'm.space') return [];
  return (await currentStateOfType(sql, room.roomId, 'm.space.child'))
    .filter(({ content }) => asArray(content.via).length > 0)
    .filter(({ content }) => !suggestedOnly || content.suggested === true)
    .sort(
      (left, right) =>
        compareCodePoints(orderOf(left), orderOf(right)) ||
        left.originServerTs - right.originServerTs ||
        compareCodePoints(left.stateKey ?? '', right.stateKey ?? ''),
    );
}

/** Depth first, each room once, leaving out what the user may not see and all beneath it. */
async function* walkSpace(
  sql: Sql,
  rootId: string,
  { userId, suggestedOnly, maxDepth }: Walk,
): AsyncGenerator<{ room: Room; children: StoredEvent[] }> {
  const visited = new Set<string>();
  const pending = [{ roomId: rootId, depth: 0 }];
  for (let next = pending.pop(); next && visited.size < MAX_ROOMS_VISITED; next = pending.pop()) {
    const { roomId, depth } = next;
    if (visited.has(roomId)) continue;
    visited.add(roomId);
    const room = await findRoom(sql, roomId);
    if (!room || !(await maySeeOutline(sql, room, userId))) continue;
    const children = await childrenOf(sql, room, suggestedOnly);
    yield { room, children };
    if (depth >= maxDepth) continue;
    for (const { stateKey = '' } of children.toReversed()) {
      pending.push({ roomId: stateKey, depth: depth + 1 });
    }
  }
}

export const hierarchyRoute = route({
  method: 'GET',
  path: '/rooms/:roomId/hierarchy',
  under: 'v1',
  auth: 'guest',
  rate: 'search',
  query: Type.Object({
    suggested_only: Type.Optional(Type.Boolean()),
    max_depth: Limit,
    limit: Type.Optional(Type.Integer({ minimum: 1 })),
    from: OptionalText,
  }),
  async handle({ server: { db }, session: { userId }, params, query }) {
    const offset = parseOffset(query.from);
    const limit = pageSize(query.limit, DEFAULT_PAGE);
    const suggestedOnly = query.suggested_only ?? false;
    const walk = { userId, suggestedOnly, maxDepth: query.max_depth ?? Infinity };

    const rooms: object[] = [];
    let found = 0;
    for await (const { room, children } of walkSpace(db, params.roomId, walk)) {
      if (found++ < offset) continue;
      if (rooms.length === limit) return { rooms, next_batch: formatOffset(offset + limit) };
      rooms.push({
        ...(await outlineOf(db, room)),
        children_state: children.map((child) => ({
          ...strip(child),
          origin_server_ts: child.originServerTs,
        })),
      });
    }
    if (found === 0) throw forbidden('There is no such space, or it is private.');
    return { rooms };
  },
});

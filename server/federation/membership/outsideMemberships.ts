import type { Refusal } from '@/protocol/auth/roomState';
import type { StrippedStateEvent } from '@/protocol/events';
import { serverNameOf } from '@/protocol/ids';
import { asArray, asObject, isJsonObject } from '@/protocol/json';
import { invalidParam } from '@/protocol/MatrixError';
import { authIdsOf } from '@/protocol/pdu';
import { PowerLevels } from '@/protocol/PowerLevels';
import { saveEvent } from '@/server/federation/events/saveEvent';
import type { RoomFormat, VerifiedEvent } from '@/server/federation/events/verifyEvent';
import type { Homeserver } from '@/server/Homeserver';
import { announceEvent } from '@/server/rooms/events/storeEvent';
import { loadGraphEvent } from '@/server/rooms/graph/graphEvents';
import { isCurrent } from '@/server/rooms/members/roomServers';
import { requireRoom, type Room } from '@/server/rooms/roomRecords';
import { applyStateEvent } from '@/server/rooms/state/applyStateEvent';
import { currentStateEvent } from '@/server/rooms/state/readState';
import type { Transaction } from '@/server/storage/sql';

const MAX_STRIPPED_EVENTS = 50;

/** Until a room has a graph here its version is hearsay, and the latest word on it counts. */
export async function ensureRoom(tx: Transaction, { roomId, version }: RoomFormat): Promise<Room> {
  await tx.run(
    `INSERT INTO rooms (room_id, version) VALUES (?, ?) ON CONFLICT (room_id)
    DO UPDATE SET version = excluded.version WHERE rooms.snapshot_id IS NULL`,
    [roomId, version.id],
  );
  const room = await requireRoom(tx, roomId);
  if (room.version !== version) throw invalidParam('The room is of another version.');
  return room;
}

function stripAll(shown: unknown, userId: string | undefined): StrippedStateEvent[] {
  return asArray(shown)
    .slice(0, MAX_STRIPPED_EVENTS)
    .map(asObject)
    .flatMap(({ type, state_key, sender, content }) =>
      typeof type === 'string' &&
      typeof state_key === 'string' &&
      state_key !== userId &&
      typeof sender === 'string' &&
      isJsonObject(content)
        ? { type, state_key, sender, content }
        : [],
    );
}

/**
 * Records an invitation, a knock or the end of one, in a room that this server is not in. It has no
 * place in the graph and changes no snapshot. If we are in the room, it arrives as any event does.
 */
export function storeOutsideMembership(
  server: Homeserver,
  event: VerifiedEvent,
  format: RoomFormat,
  shownState?: unknown,
): Promise<void> {
  return server.db.write(async (tx) => {
    const room = await ensureRoom(tx, format);
    if (isCurrent(room) || (await loadGraphEvent(tx, event.eventId))) return;
    const userId = event.pdu.state_key;
    const replaced = await currentStateEvent(tx, room.roomId, 'm.room.member', userId);
    const stored = await saveEvent(tx, event, format, {
      status: 'timeline',
      position: await tx.nextPosition(),
      replacesState: replaced?.eventId,
      stateBefore: null,
      stateAfter: null,
    });
    await applyStateEvent(server, tx, room, stored);
    await tx.run('UPDATE memberships SET stripped_state = ? WHERE user_id = ? AND room_id = ?', [
      JSON.stringify(stripAll(shownState, userId)),
      userId,
      room.roomId,
    ]);
    const levels = new PowerLevels(undefined, undefined);
    await announceEvent(server, tx, stored, { room, levels, replaced, isForeign: true });
  });
}

/** From outside a room, the only events that count are those that end an invitation or a knock. */
export async function receiveWithdrawal(
  server: Homeserver,
  room: Room,
  event: VerifiedEvent,
): Promise<Refusal> {
  const { type, state_key: target = '', sender, content } = event.pdu;
  const pending = await currentStateEvent(server.db, room.roomId, 'm.room.member', target);
  const membership = pending?.content.membership;
  // We cannot check the sender's rank, so an invitation is withdrawn only by the server that made it.
  const isEntitled =
    membership === 'knock' ||
    (membership === 'invite' && serverNameOf(pending?.sender ?? '') === serverNameOf(sender));
  const endsIt =
    type === 'm.room.member' &&
    (content.membership === 'leave' || content.membership === 'ban') &&
    serverNameOf(target) === server.settings.serverName &&
    authIdsOf(event.pdu).includes(pending?.eventId ?? '');
  if (!isEntitled || !endsIt) return 'This server is not in the room.';
  await storeOutsideMembership(server, event, room);
  return undefined;
}

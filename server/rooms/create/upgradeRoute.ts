import { Type } from 'typebox';
import { serverNameOf } from '@/protocol/ids';
import { asString } from '@/protocol/json';
import { forbidden, MatrixError } from '@/protocol/MatrixError';
import { inviteRemoteUser } from '@/server/federation/membership/invites';
import type { Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import { UserId } from '@/server/http/schemas';
import { changeMembership } from '@/server/rooms/members/changeMembership';
import { joinedUserIds, membershipOf, requireJoined } from '@/server/rooms/members/memberships';
import { serversIn } from '@/server/rooms/members/roomServers';
import { findRoom, requireRoom } from '@/server/rooms/roomRecords';
import { currentStateEvent, powerLevelsOf } from '@/server/rooms/state/readState';
import type { Sql } from '@/server/storage/sql';
import { requireRoomVersion } from './foundRoom';
import { upgradeRoom } from './upgradeRoom';

/** Each batch is a write of its own, so that upgrading a large room holds up nobody else. */
const INVITE_BATCH = 100;

async function replacementOf(sql: Sql, roomId: string): ReturnType<typeof findRoom> {
  const tombstone = await currentStateEvent(sql, roomId, 'm.room.tombstone');
  const replacement = await findRoom(sql, asString(tombstone?.content.replacement_room) ?? '');
  return replacement?.predecessorId === roomId ? replacement : undefined;
}

/** Invites the old room's local members and invitees who have not yet heard of the new one. */
async function inviteMembers(
  server: Homeserver,
  sender: string,
  oldRoomId: string,
  roomId: string,
): Promise<void> {
  let invited: number;
  do {
    invited = await server.db.write(async (tx) => {
      if (!(await powerLevelsOf(tx, roomId)).mayInvite(sender)) return 0;
      const missing = await tx.all<{ user_id: string }>(
        `SELECT m.user_id FROM memberships AS m JOIN users AS u ON u.user_id = m.user_id
        WHERE m.room_id = ? AND m.membership IN ('join', 'invite') AND NOT EXISTS (
          SELECT 1 FROM memberships AS n WHERE n.user_id = m.user_id AND n.room_id = ?)
        LIMIT ${INVITE_BATCH}`,
        [oldRoomId, roomId],
      );
      const content = { membership: 'invite' };
      for (const { user_id: target } of missing) {
        await changeMembership(server, tx, { roomId, sender, target, content });
      }
      return missing.length;
    });
  } while (invited === INVITE_BATCH);
}

/** Where the new room is not public, members on other servers could not follow without this. */
async function inviteRemoteMembers(
  server: Homeserver,
  sender: string,
  oldRoomId: string,
  roomId: string,
): Promise<void> {
  const { db } = server;
  if ((await requireRoom(db, roomId)).joinRule === 'public') return;
  const members = await joinedUserIds(db, oldRoomId);
  async function inviteFrom(name: string): Promise<void> {
    for (const target of members.filter((userId) => serverNameOf(userId) === name)) {
      if (await membershipOf(db, roomId, target)) continue;
      try {
        await inviteRemoteUser(server, {
          roomId,
          sender,
          target,
          content: { membership: 'invite' },
        });
      } catch (error) {
        if (!(error instanceof MatrixError)) throw error;
        if (error.status >= 429) return;
      }
    }
  }
  await Promise.all((await serversIn(db, oldRoomId)).map(inviteFrom));
}

/** Asking twice makes one replacement; the second request finishes any invitations left over. */
export const upgradeRoute = route({
  method: 'POST',
  path: '/rooms/:roomId/upgrade',
  auth: 'user',
  rate: 'createRoom',
  body: Type.Object({
    new_version: Type.String(),
    additional_creators: Type.Optional(Type.Array(UserId)),
  }),
  async handle({ server, session: { userId: sender }, params: { roomId }, body }) {
    const version = requireRoomVersion(body.new_version);
    const replacementId = await server.db.write(async (tx) => {
      const old = await requireRoom(tx, roomId);
      await requireJoined(tx, roomId, sender);
      const oldLevels = await powerLevelsOf(tx, roomId);
      if (!oldLevels.maySetState(sender, 'm.room.tombstone')) {
        throw forbidden('Your power level is too low to upgrade this room.');
      }
      const existing = await replacementOf(tx, roomId);
      if (existing?.version === version) return existing.roomId;
      if (existing) throw forbidden('This room has been replaced. Upgrade its replacement.');
      const additionalCreators = body.additional_creators ?? [];
      return upgradeRoom({ server, tx, sender, old, oldLevels, version, additionalCreators });
    });
    await inviteMembers(server, sender, roomId, replacementId);
    await inviteRemoteMembers(server, sender, roomId, replacementId);
    return { replacement_room: replacementId };
  },
});

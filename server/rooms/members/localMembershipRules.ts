import { serverNameOf } from '@/protocol/ids';
import { forbidden, MatrixError, notFound } from '@/protocol/MatrixError';
import { findAccount } from '@/server/accounts/users';
import type { Homeserver } from '@/server/Homeserver';
import type { Proposal } from '@/server/rooms/events/localRules';
import { currentStateEvent } from '@/server/rooms/state/readState';
import type { Sql } from '@/server/storage/sql';

async function checkInvitee(
  server: Homeserver,
  sql: Sql,
  roomId: string,
  userId: string,
): Promise<void> {
  if (serverNameOf(userId) === server.settings.serverName) {
    if (!(await findAccount(sql, userId))) throw notFound(`There is no account ${userId}.`);
    return;
  }
  const create = await currentStateEvent(sql, roomId, 'm.room.create');
  throw forbidden(
    create?.content['m.federate'] === false
      ? 'This room is only for people on its own server.'
      : 'This server does not exchange invitations with other servers.',
  );
}

export async function checkLocalMembership(
  server: Homeserver,
  sql: Sql,
  { draft, room }: Proposal,
): Promise<void> {
  const { sender, stateKey: target = '', content } = draft;
  const { membership } = content;
  const leaves = membership === 'leave' && sender === target;
  const joinsAsAnyoneMay = membership === 'join' && room.guestAccess === 'can_join';
  if (!leaves && !joinsAsAnyoneMay && (await findAccount(sql, sender))?.isGuest) {
    const message = membership === 'join' ? 'Guests may not join this room.' : 'Guests may not do that.';
    throw new MatrixError(403, 'M_GUEST_ACCESS_FORBIDDEN', message);
  }
  if (membership === 'invite') await checkInvitee(server, sql, room.roomId, target);
}

import { Type } from 'typebox';
import { forbidden } from '@/protocol/MatrixError';
import { setMembership } from '@/server/federation/membership/setMembership';
import type { Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import { markErased } from '@/server/rooms/events/erasure';
import { changeMembership, type MembershipDraft } from '@/server/rooms/members/changeMembership';
import { isCurrent } from '@/server/rooms/members/roomServers';
import { findRoom } from '@/server/rooms/roomRecords';
import type { Sql, Transaction } from '@/server/storage/sql';
import { Device, User } from './entities';
import { accountDeactivated, profileStored } from './hooks';
import { confirmIdentity } from './interactiveAuth';
import { deleteDevices } from './sessions';

async function departures(sql: Sql, userId: string): Promise<MembershipDraft[]> {
  const rooms = await sql.all<{ room_id: string }>(
    `SELECT room_id FROM memberships
     WHERE user_id = ? AND membership IN ('join', 'invite', 'knock')`,
    [userId],
  );
  const leave = { sender: userId, target: userId, content: { membership: 'leave' } };
  return rooms.map(({ room_id: roomId }) => ({ ...leave, roomId }));
}

/** The row stays, so that nobody else can take the name and with it the old messages. */
async function deactivate(server: Homeserver, tx: Transaction, userId: string): Promise<void> {
  for (const draft of await departures(tx, userId)) {
    if (isCurrent(await findRoom(tx, draft.roomId))) await changeMembership(server, tx, draft);
  }
  const devices = await tx.repository(Device).findBy({ userId });
  await deleteDevices(
    server,
    tx,
    userId,
    devices.map(({ deviceId }) => deviceId),
  );
  await tx
    .repository(User)
    .update({ userId }, { passwordHash: null, profile: '{}', isDeactivated: 1 });
  for (const table of ['account_data', 'backup_keys', 'backups']) {
    await tx.run(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  }
  await profileStored.run(server, tx, { userId });
  await accountDeactivated.run(server, tx, { userId });
}

export async function deactivateAccount(
  server: Homeserver,
  userId: string,
  { erase = false } = {},
): Promise<void> {
  await server.db.write(async (tx) => {
    await deactivate(server, tx, userId);
    if (erase) await markErased(tx, userId);
  });
  // What remains are invites and knocks in rooms that only other servers hold.
  const elsewhere = await departures(server.db, userId);
  await Promise.allSettled(elsewhere.map((draft) => setMembership(server, draft)));
}

export const deactivateRoute = route({
  method: 'POST',
  path: '/account/deactivate',
  auth: 'user',
  body: Type.Object({ auth: Type.Optional(Type.Unknown()), erase: Type.Optional(Type.Boolean()) }),
  async handle({ server, session, body }) {
    if (session.userId === session.service?.senderId)
      throw forbidden('A bridge cannot deactivate itself.');
    if (!session.service)
      await confirmIdentity(server, session, body.auth, 'deactivate your account for good');
    await deactivateAccount(server, session.userId, body);
    return { id_server_unbind_result: 'success' };
  },
});

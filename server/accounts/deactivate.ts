import { Type } from 'typebox';
import { MatrixError } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import { changeMembership } from '@/server/rooms/members/changeMembership';
import type { Transaction } from '@/server/storage/sql';
import { Device, User } from './entities';
import { accountDeactivated, profileStored } from './hooks';
import { confirmIdentity } from './interactiveAuth';
import { deleteDevices } from './sessions';

async function leaveAllRooms(server: Homeserver, tx: Transaction, userId: string): Promise<void> {
  const rooms = await tx.all<{ room_id: string }>(
    `SELECT room_id FROM memberships
     WHERE user_id = ? AND membership IN ('join', 'invite', 'knock')`,
    [userId],
  );
  for (const { room_id: roomId } of rooms) {
    const content = { membership: 'leave' };
    try {
      await changeMembership(server, tx, { roomId, sender: userId, target: userId, content });
    } catch (error) {
      // An invite to a room that only other servers hold cannot be declined from here.
      if (!(error instanceof MatrixError)) throw error;
    }
  }
}

/** The row stays, so that nobody else can take the name and with it the old messages. */
async function deactivate(server: Homeserver, tx: Transaction, userId: string): Promise<void> {
  await leaveAllRooms(server, tx, userId);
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

export const deactivateRoute = route({
  method: 'POST',
  path: '/account/deactivate',
  auth: 'user',
  body: Type.Object({ auth: Type.Optional(Type.Unknown()) }),
  async handle({ server, session, body }) {
    await confirmIdentity(server, session, body.auth, 'deactivate your account for good');
    await server.db.write((tx) => deactivate(server, tx, session.userId));
    return { id_server_unbind_result: 'success' };
  },
});

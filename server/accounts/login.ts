import { Type } from 'typebox';
import { forbidden, MatrixError } from '@/protocol/MatrixError';
import { route } from '@/server/http/route';
import { Device } from './entities';
import { claimedUserId, isCorrectPassword, PasswordClaim } from './passwords';
import { deleteDevices, NewDevice, openSession } from './sessions';

export const loginRoutes = [
  route({
    method: 'GET',
    path: '/login',
    auth: 'none',
    handle: () => ({ flows: [{ type: 'm.login.password' }] }),
  }),
  route({
    method: 'POST',
    path: '/login',
    auth: 'none',
    rate: 'login',
    body: Type.Object({
      type: Type.String(),
      ...PasswordClaim.properties,
      ...NewDevice.properties,
    }),
    async handle({ server, body, request }) {
      if (body.type !== 'm.login.password') {
        throw new MatrixError(400, 'M_UNKNOWN', 'This server does not offer that kind of login.');
      }
      const userId = claimedUserId(server, body);
      if (!(await isCorrectPassword(server, userId, body.password, request.ip))) {
        throw forbidden('Incorrect username or password.');
      }
      return server.db.write((tx) => openSession(server, tx, userId, body));
    },
  }),
  route({
    method: 'POST',
    path: '/logout',
    auth: 'guest',
    handle: ({ server, session }) =>
      server.db.write((tx) => deleteDevices(server, tx, session.userId, [session.deviceId])),
  }),
  route({
    method: 'POST',
    path: '/logout/all',
    auth: 'guest',
    handle: ({ server, session: { userId } }) =>
      server.db.write(async (tx) => {
        const devices = await tx.repository(Device).findBy({ userId });
        // A dehydrated device has no token, and exists to receive keys while all are signed out.
        const signedIn = devices
          .filter(({ tokenHash }) => tokenHash)
          .map(({ deviceId }) => deviceId);
        await deleteDevices(server, tx, userId, signedIn);
      }),
  }),
  route({
    method: 'GET',
    path: '/account/whoami',
    auth: 'guest',
    handle: ({ session }) => ({
      user_id: session.userId,
      device_id: session.deviceId,
      is_guest: session.isGuest,
    }),
  }),
];

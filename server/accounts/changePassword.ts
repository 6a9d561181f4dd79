import { Type } from 'typebox';
import { forbidden } from '@/protocol/MatrixError';
import { route } from '@/server/http/route';
import { acknowledgeReset } from '@/server/mail/addresses/passwordReset';
import { User } from './entities';
import { confirmIdentity } from './interactiveAuth';
import { hashPassword, hasPassword, Password, pinPassword } from './passwords';
import { signOutEverywhere } from './sessions';

export const changePasswordRoute = route({
  method: 'POST',
  path: '/account/password',
  auth: 'optional',
  rate: 'login',
  body: Type.Object({
    new_password: Password,
    logout_devices: Type.Optional(Type.Boolean()),
    auth: Type.Optional(Type.Unknown()),
  }),
  async handle({ server, session, body, request }) {
    const { auth, new_password: password } = body;
    if (!session) return acknowledgeReset(server, { auth, password, ip: request.ip });
    const { userId, deviceId } = session;
    if (!(await hasPassword(server.db, userId))) {
      throw forbidden('This account has no password to change.');
    }
    const requireSamePassword = await pinPassword(server.db, userId);
    await confirmIdentity(server, session, auth, 'change your password');
    const passwordHash = await hashPassword(password);
    await server.db.write(async (tx) => {
      await requireSamePassword(tx);
      await tx.repository(User).update({ userId }, { passwordHash });
      if (body.logout_devices !== false) await signOutEverywhere(server, tx, userId, deviceId);
    });
  },
});

import { Type } from 'typebox';
import { forbidden } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import { provePasswordReset, spendPasswordReset } from '@/server/mail/addresses/passwordReset';
import type { Transaction } from '@/server/storage/sql';
import { User } from './entities';
import { confirmIdentity } from './interactiveAuth';
import { hashPassword, hasPassword, Password } from './passwords';
import { signOutEverywhere, type Session } from './sessions';

/** Checks the proof, and gives the step that names its account in the transaction. */
async function authorise(
  server: Homeserver,
  session: Session | undefined,
  auth: unknown,
): Promise<(tx: Transaction) => Promise<string>> {
  if (!session) {
    await provePasswordReset(server, auth);
    return (tx) => spendPasswordReset(server, tx, auth);
  }
  if (!(await hasPassword(server.db, session.userId))) {
    throw forbidden('This account has no password to change.');
  }
  await confirmIdentity(server, session, auth, 'change your password');
  return async () => session.userId;
}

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
  async handle({ server, session, body }) {
    const identify = await authorise(server, session, body.auth);
    const passwordHash = await hashPassword(body.new_password);
    await server.db.write(async (tx) => {
      const userId = await identify(tx);
      await tx.repository(User).update({ userId }, { passwordHash });
      if (body.logout_devices === false) return;
      await signOutEverywhere(server, tx, userId, session?.deviceId);
    });
  },
});

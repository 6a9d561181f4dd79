import { asObject } from '@/protocol/json';
import { MatrixError } from '@/protocol/MatrixError';
import { requireStage } from '@/server/accounts/interactiveAuth';
import { hasPassword } from '@/server/accounts/passwords';
import type { Homeserver } from '@/server/Homeserver';
import { validate } from '@/server/http/validate';
import type { Sql, Transaction } from '@/server/storage/sql';
import { ownerOfAddress } from './addresses';
import {
  confirmedAddress,
  requestTokenRoute,
  spendValidation,
  ValidationClaim,
} from './validation';

/** An account that signs in through an identity provider gets no way around that provider. */
async function resettableAccount(sql: Sql, address: string): Promise<string | undefined> {
  const userId = await ownerOfAddress(sql, address);
  return userId && (await hasPassword(sql, userId)) ? userId : undefined;
}

export const requestResetRoute = requestTokenRoute(
  '/account/password/email/requestToken',
  'reset',
  async (_server, sql, address) => {
    const userId = await resettableAccount(sql, address);
    return userId && `Someone has asked to choose a new password for your account, ${userId}.`;
  },
);

export function provePasswordReset(server: Homeserver, auth: unknown): Promise<void> {
  return requireStage(
    {
      type: 'm.login.email.identity',
      async objection({ threepid_creds: offered }) {
        const claim = validate(ValidationClaim, offered);
        const address = await confirmedAddress(server, server.db, 'reset', claim);
        return address ? undefined : 'Open the link in the email first.';
      },
    },
    auth,
  );
}

/** Resolves to the account whose password may now be set. */
export async function spendPasswordReset(
  server: Homeserver,
  tx: Transaction,
  auth: unknown,
): Promise<string> {
  const claim = validate(ValidationClaim, asObject(auth).threepid_creds);
  const userId = await resettableAccount(tx, await spendValidation(server, tx, 'reset', claim));
  if (!userId) throw new MatrixError(400, 'M_THREEPID_NOT_FOUND', 'No account has this address.');
  return userId;
}

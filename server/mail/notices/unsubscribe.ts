import { Type } from 'typebox';
import { EMAIL_NOTICES } from '@/protocol/email';
import { notFound } from '@/protocol/MatrixError';
import { setAccountData } from '@/server/accountData/accountData';
import { showPage } from '@/server/accounts/pages';
import type { Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import type { EmailAddress } from '@/server/mail/addresses/addresses';

const page = {
  path: '/_parley/email/unsubscribe',
  under: 'root',
  auth: 'none',
  query: Type.Object({ token: Type.String() }),
} as const;

export function unsubscribeUrl(server: Homeserver, address: EmailAddress): string {
  return `${server.publicUrl()}${page.path}?token=${address.unsubscribe_token}`;
}

async function subscriber({ db }: Homeserver, token: string): Promise<string> {
  const row = await db.get<{ user_id: string }>(
    'SELECT user_id FROM email_addresses WHERE unsubscribe_token = ?',
    [token],
  );
  if (!row) throw notFound('No account has this address any more, so it gets no notices.');
  return row.user_id;
}

/** A mail program's own button posts to the same address, as RFC 8058 has it. */
export const unsubscribePages = [
  route({
    ...page,
    method: 'GET',
    handle: ({ server, query: { token }, reply }) =>
      showPage(reply, async () => ({
        title: 'Stop these emails?',
        message: `${await subscriber(server, token)} will get no email about missed messages or invites.`,
        button: { label: 'Unsubscribe', postTo: `?token=${token}` },
      })),
  }),
  route({
    ...page,
    method: 'POST',
    stream: true,
    handle: ({ server, query, reply }) =>
      showPage(reply, async () => {
        const userId = await subscriber(server, query.token);
        await server.db.write((tx) =>
          setAccountData(server, tx, { userId, type: EMAIL_NOTICES }, { enabled: false }),
        );
        return {
          title: 'Unsubscribed',
          message: 'You can turn notices back on in Settings, under Email addresses.',
        };
      }),
  }),
];

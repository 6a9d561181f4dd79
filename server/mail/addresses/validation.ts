import { Type, type Static } from 'typebox';
import { NOT_MAILED } from '@/protocol/email';
import { MatrixError, notFound } from '@/protocol/MatrixError';
import { showPage } from '@/server/accounts/pages';
import { hashToken } from '@/server/accounts/sessions';
import { Tickets } from '@/server/accounts/tickets';
import type { Homeserver } from '@/server/Homeserver';
import { limitRate } from '@/server/http/rateLimits';
import { route, type Route } from '@/server/http/route';
import type { Letter } from '@/server/mail/delivery/letter';
import { queueMail } from '@/server/mail/delivery/mailQueue';
import type { Sql, Transaction } from '@/server/storage/sql';
import { requireEmail } from './addresses';

const LIFETIME_MS = 60 * 60_000;
const PAGE = '/_parley/email/confirm';
const ClientSecret = Type.String({ pattern: '^[0-9a-zA-Z.=_-]{1,255}$' });

export const ValidationClaim = Type.Object({ sid: Type.String(), client_secret: ClientSecret });

const PURPOSES = {
  add: { title: 'Confirm your email address', wish: 'add this address to an account' },
  reset: { title: 'Reset your password', wish: 'choose a new password for your account' },
};

type Purpose = keyof typeof PURPOSES;

interface Validation {
  purpose: Purpose;
  address: string;
  clientSecretHash: string;
  confirmed: boolean;
}

/** The client holds the first kind of ticket, as `sid`; only the mailbox gets the second. */
const validations = new Tickets<Validation>('validation', LIFETIME_MS);
const links = new Tickets<{ sid: string }>('validation link', LIFETIME_MS);

/** The address, if its link has been confirmed for this client and purpose. */
export async function confirmedAddress(
  server: Homeserver,
  sql: Sql,
  purpose: Purpose,
  { sid, client_secret }: Static<typeof ValidationClaim>,
): Promise<string | undefined> {
  const found = await validations.find(server, sql, sid);
  const isTheirs =
    found?.purpose === purpose && found.clientSecretHash === hashToken(client_secret);
  return isTheirs && found.confirmed ? found.address : undefined;
}

export async function spendValidation(
  server: Homeserver,
  tx: Transaction,
  purpose: Purpose,
  claim: Static<typeof ValidationClaim>,
): Promise<string> {
  const address = await confirmedAddress(server, tx, purpose, claim);
  if (address && (await validations.spend(server, tx, claim.sid))) return address;
  throw new MatrixError(400, 'M_THREEPID_AUTH_FAILED', 'Open the link in the email first.');
}

/**
 * The reply is the same whether or not a mail goes out, so it tells nobody who has an account.
 *
 * @param introduce Gives the mail's first paragraph, or nothing if no mail is to be sent.
 */
export function requestTokenRoute(
  path: string,
  purpose: Purpose,
  introduce: (server: Homeserver, sql: Sql, address: string) => Promise<string | undefined>,
): Route {
  const { title } = PURPOSES[purpose];
  return route({
    method: 'POST',
    path,
    auth: 'none',
    rate: 'mail',
    body: Type.Object({ client_secret: ClientSecret, email: Type.String() }),
    async handle({ server, body }) {
      const address = requireEmail(body.email);
      await limitRate(server, 'mailTo', `${purpose} ${address}`);
      const clientSecretHash = hashToken(body.client_secret);
      return server.db.write(async (tx) => {
        const validation = { purpose, address, clientSecretHash, confirmed: false };
        const sid = await validations.issue(server, tx, validation);
        const token = await links.issue(server, tx, { sid });
        const introduction = await introduce(server, tx, address);
        const letter: Omit<Letter, 'paragraphs'> = {
          to: address,
          subject: title,
          action: { label: title, url: `${server.publicUrl()}${PAGE}?token=${token}` },
          footer: 'The link works for an hour. If this was not you, ignore this email.',
        };
        if (introduction) await queueMail(server, tx, { ...letter, paragraphs: [introduction] });
        return { sid, ...(!server.settings.smtpUrl && { [NOT_MAILED]: true }) };
      });
    },
  });
}

async function followLink(
  server: Homeserver,
  token: string,
): Promise<{ sid: string; validation: Validation }> {
  const { sid = '' } = (await links.find(server, server.db, token)) ?? {};
  const validation = await validations.find(server, server.db, sid);
  if (!validation) throw notFound('This link has been used or has expired. Ask for a new one.');
  return { sid, validation };
}

const page = {
  path: PAGE,
  under: 'root',
  auth: 'none',
  query: Type.Object({ token: Type.String() }),
} as const;

export const validationPages = [
  route({
    ...page,
    method: 'GET',
    handle: ({ server, query: { token }, reply }) =>
      showPage(reply, async () => {
        const { purpose, address } = (await followLink(server, token)).validation;
        return {
          title: PURPOSES[purpose].title,
          message: `Confirm only if you, as ${address}, have just asked to ${PURPOSES[purpose].wish}.`,
          button: { label: 'Confirm', postTo: `?token=${token}` },
        };
      }),
  }),
  route({
    ...page,
    method: 'POST',
    stream: true,
    handle: ({ server, query, reply }) =>
      showPage(reply, async () => {
        const { sid, validation } = await followLink(server, query.token);
        await server.db.write((tx) =>
          validations.update(tx, sid, { ...validation, confirmed: true }),
        );
        return { title: 'Confirmed', message: 'Go back to the app to finish.' };
      }),
  }),
];

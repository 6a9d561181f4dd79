import { LRUCache } from 'lru-cache';
import { Type, type Static } from 'typebox';
import { MAX_EVENT_BYTES } from '@/protocol/pdu';
import { receiveEvents } from '@/server/federation/events/receiveEvents';
import { federationRoute } from '@/server/federation/transport/federationRoute';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { MAX_BATCH } from './batches';
import { receiveEdu } from './edus';

const MAX_EDUS = 100;

const TransactionBody = Type.Object({
  pdus: Type.Optional(Type.Array(Type.Unknown(), { maxItems: MAX_BATCH })),
  edus: Type.Optional(Type.Array(Type.Unknown(), { maxItems: MAX_EDUS })),
});

/** Only saves work: everything in a transaction may safely be received twice. */
const repliesOf = perServer(
  () => new LRUCache<string, Promise<object>>({ max: 5000, ttl: 60 * 60_000 }),
);

async function receiveTransaction(
  server: Homeserver,
  origin: string,
  { pdus = [], edus = [] }: Static<typeof TransactionBody>,
): Promise<object> {
  const results = await receiveEvents(server, origin, pdus);
  for (const edu of edus) await receiveEdu(server, origin, edu);
  return { pdus: results };
}

export const transactionRoute = federationRoute({
  method: 'PUT',
  path: '/v1/send/:txnId',
  body: TransactionBody,
  maxBodyBytes: (MAX_BATCH + MAX_EDUS) * MAX_EVENT_BYTES * 2,
  checksParts: true,
  handle({ server, origin, params, body }) {
    const replies = repliesOf(server);
    const key = `${origin} ${params.txnId}`;
    const reply = replies.get(key) ?? receiveTransaction(server, origin, body);
    replies.set(key, reply);
    reply.catch(() => replies.delete(key));
    return reply;
  },
});

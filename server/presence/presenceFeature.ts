import { Type } from 'typebox';
import { asArray } from '@/protocol/json';
import { forbidden } from '@/protocol/MatrixError';
import { accountDeactivated } from '@/server/accounts/hooks';
import { requireSelf } from '@/server/accounts/sessions';
import type { Feature } from '@/server/Feature';
import { onEdu } from '@/server/federation/transactions/edus';
import { ignoreRefusal } from '@/server/federation/transport/federationRequest';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import { validate } from '@/server/http/validate';
import { Routine } from '@/server/Routine';
import { isInAnyRoom, requireUserOf } from '@/server/profiles/remoteUsers';
import { ANYONE } from '@/server/sync/RecentChanges';
import type { SyncSection } from '@/server/sync/SyncSection';
import { lastWrittenOf, setPresence } from './ownPresence';
import {
  createPresence,
  describePresence,
  expirePresence,
  isVisible,
  presenceOf,
  PresenceState,
  StatusMessage,
  storePresence,
  type Presence,
} from './presence';

const PATH = '/presence/:userId/status';
const EXPIRY_INTERVAL_MS = 60_000;
const MAX_PER_SYNC = 500;

const Status = Type.Object({ presence: PresenceState, status_msg: StatusMessage });
const RemoteStatus = Type.Object({
  ...Status.properties,
  user_id: Type.String(),
  last_active_ago: Type.Optional(Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER })),
});

const expiryOf = perServer(
  (server) => new Routine(server, EXPIRY_INTERVAL_MS, () => expirePresence(server)),
);

async function receiveStatus(server: Homeserver, origin: string, update: unknown): Promise<void> {
  const { user_id, presence, status_msg = null, last_active_ago } = validate(RemoteStatus, update);
  if (!(await isInAnyRoom(server.db, requireUserOf(origin, user_id)))) return;
  const active_ts = last_active_ago === undefined ? null : server.now() - last_active_ago;
  await server.db.write((tx) =>
    storePresence(server, tx, { user_id, state: presence, status_msg, active_ts }),
  );
}

const presenceSync: SyncSection = async (
  { server, session: { userId }, since, changes, willReply },
  response,
) => {
  if (!willReply || (since && !changes.since(since.position, 'presence', ANYONE))) return false;
  const changed = await server.db.all<Presence>(
    `SELECT * FROM presence AS p WHERE position > ? AND ${isVisible('p.user_id')}
     ${since ? '' : 'AND expires_ts IS NOT NULL'} ORDER BY position DESC LIMIT ${MAX_PER_SYNC}`,
    [since?.position ?? 0, userId, userId],
  );
  const events = changed.map((change) => ({
    type: 'm.presence',
    sender: change.user_id,
    content: describePresence(server, change),
  }));
  if (events.length > 0) response.presence = { events };
  return false;
};

export const presenceFeature: Feature = {
  migrations: [createPresence],
  sync: presenceSync,
  routes: [
    route({
      method: 'PUT',
      path: PATH,
      auth: 'guest',
      rate: 'profile',
      body: Status,
      handle({ server, session, params: { userId }, body }) {
        requireSelf(session, userId);
        return setPresence(server, userId, body.presence, body.status_msg ?? null);
      },
    }),
    route({
      method: 'GET',
      path: PATH,
      auth: 'guest',
      async handle({ server, session, params: { userId } }) {
        const select = `SELECT 1 FROM (SELECT ? AS user_id) AS p WHERE ${isVisible('p.user_id')}`;
        if (!(await server.db.get(select, [userId, session.userId, session.userId]))) {
          throw forbidden('You share no room with this user.');
        }
        return describePresence(server, await presenceOf(server.db, userId));
      },
    }),
  ],
  start(server) {
    // It hears the other nodes from the moment that it is made.
    lastWrittenOf(server);
    expiryOf(server).start();
    accountDeactivated.on(server, async (tx, { userId }) => {
      await tx.run('DELETE FROM presence WHERE user_id = ?', [userId]);
    });
    onEdu(server, 'm.presence', async (origin, { push }) => {
      await Promise.all(
        asArray(push).map((update) => receiveStatus(server, origin, update).catch(ignoreRefusal)),
      );
    });
  },
  stop: (server) => expiryOf(server).stop(),
};

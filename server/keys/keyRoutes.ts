import { Type } from 'typebox';
import { isUserId, serverNameOf } from '@/protocol/ids';
import type { JsonObject } from '@/protocol/json';
import { forbidden, invalidParam, MatrixError } from '@/protocol/MatrixError';
import { confirmIdentity } from '@/server/accounts/interactiveAuth';
import type { Homeserver } from '@/server/Homeserver';
import { route } from '@/server/http/route';
import { AnyObject } from '@/server/http/schemas';
import { parseToken } from '@/server/storage/stream';
import { IdentityUpload, readIdentity, replacesIdentity, storeIdentity } from './crossSigning';
import { uploadKeys } from './deviceKeys';
import { deviceListChanges } from './keyChanges';
import { storeSignature } from './keySignatures';
import { claimKey, countOneTimeKeys } from './oneTimeKeys';
import { queryKeys } from './queryKeys';
import { KeyUpload, mapOf } from './schemas';

const MAX_SIGNATURES = 500;

/** Splits a request by user into what this server can answer, and the servers that it cannot reach. */
function splitByServer<Value>(
  server: Homeserver,
  byUser: Record<string, Value>,
): { local: Record<string, Value>; failures: JsonObject } {
  const local: Record<string, Value> = {};
  const failures = new Map<string, JsonObject>();
  for (const [userId, value] of Object.entries(byUser)) {
    if (!isUserId(userId)) throw invalidParam('Keys are asked for by user ID.');
    if (serverNameOf(userId) === server.settings.serverName) local[userId] = value;
    else failures.set(serverNameOf(userId), { status: 503, message: 'Cannot reach this server.' });
  }
  return { local, failures: Object.fromEntries(failures) };
}

export const keyRoutes = [
  route({
    method: 'POST',
    path: '/keys/upload',
    auth: 'guest',
    rate: 'write',
    body: KeyUpload,
    handle: ({ server, session, body }) =>
      server.db.write(async (tx) => {
        await uploadKeys(server, tx, session, body);
        return { one_time_key_counts: await countOneTimeKeys(tx, session) };
      }),
  }),

  route({
    method: 'POST',
    path: '/keys/query',
    auth: 'guest',
    body: Type.Object({ device_keys: mapOf(Type.Array(Type.String())) }),
    async handle({ server, session, body }) {
      const { local, failures } = splitByServer(server, body.device_keys);
      return { ...(await queryKeys(server.db, session.userId, local)), failures };
    },
  }),

  route({
    method: 'POST',
    path: '/keys/claim',
    auth: 'guest',
    rate: 'write',
    body: Type.Object({ one_time_keys: mapOf(mapOf(Type.String())) }),
    handle({ server, body }) {
      const { local, failures } = splitByServer(server, body.one_time_keys);
      return server.db.write(async (tx) => {
        const claimed: Record<string, JsonObject> = {};
        for (const [userId, devices] of Object.entries(local)) {
          for (const [deviceId, algorithm] of Object.entries(devices)) {
            const key = await claimKey(tx, { userId, deviceId }, algorithm);
            if (key) (claimed[userId] ??= Object.create(null))[deviceId] = key;
          }
        }
        return { one_time_keys: claimed, failures };
      });
    },
  }),

  route({
    method: 'GET',
    path: '/keys/changes',
    auth: 'guest',
    query: Type.Object({ from: Type.String(), to: Type.String() }),
    handle: ({ server, session, query }) =>
      deviceListChanges(
        server.db,
        session.userId,
        parseToken(query.from).position,
        parseToken(query.to).position,
      ),
  }),

  route({
    method: 'POST',
    path: '/keys/device_signing/upload',
    auth: 'user',
    rate: 'write',
    maxBodyBytes: 65_536,
    body: IdentityUpload,
    async handle({ server, session, body }) {
      const replaces = replacesIdentity(await readIdentity(server.db, session.userId), body);
      if (replaces)
        await confirmIdentity(server, session, body.auth, 'replace your encryption identity');
      await server.db.write(async (tx) => {
        if (!replaces && replacesIdentity(await readIdentity(tx, session.userId), body)) {
          throw forbidden('Another device has just published an identity.');
        }
        await storeIdentity(server, tx, session.userId, body);
      });
    },
  }),

  route({
    method: 'POST',
    path: '/keys/signatures/upload',
    auth: 'user',
    rate: 'write',
    body: mapOf(mapOf(AnyObject)),
    async handle({ server, session, body }) {
      const uploads = Object.entries(body).flatMap(([userId, keys]) =>
        Object.entries(keys).map(([target, signed]) => ({
          signerId: session.userId,
          userId,
          target,
          signed,
        })),
      );
      if (uploads.length > MAX_SIGNATURES)
        throw invalidParam(`Send at most ${MAX_SIGNATURES} signatures at a time.`);
      const failures: Record<string, JsonObject> = Object.create(null);
      for (const upload of uploads) {
        try {
          await server.db.write((tx) => storeSignature(server, tx, upload));
        } catch (error) {
          if (!(error instanceof MatrixError)) throw error;
          (failures[upload.userId] ??= Object.create(null))[upload.target] = error.toJSON();
        }
      }
      return { failures };
    },
  }),
];

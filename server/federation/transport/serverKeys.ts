import { LRUCache } from 'lru-cache';
import { asObject, asString, type JsonObject } from '@/protocol/json';
import { MatrixError } from '@/protocol/MatrixError';
import { signableJson } from '@/protocol/signing';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { signerOf, verifySignature } from '@/server/rooms/signingKey';
import { badReply, federationRequest } from './federationRequest';

const MAX_VALIDITY_MS = 7 * 24 * 60 * 60_000;
const MAX_KEYS = 100;
/** However many events cite an unknown key, its server is asked at most once in this time. */
const ASK_AGAIN_MS = 5000;

interface ServerKey {
  keyId: string;
  publicKey: string;
  validUntil: number;
}

function readKeys(name: string, document: JsonObject, latest: number): ServerKey[] {
  const list = (keys: unknown, end: (key: JsonObject) => unknown): ServerKey[] =>
    Object.entries(asObject(keys)).flatMap(([keyId, key]) => {
      const publicKey = asString(asObject(key).key);
      const until = end(asObject(key));
      const isUsable = /^ed25519:[!-~]+$/.test(keyId) && publicKey && Number.isSafeInteger(until);
      return isUsable ? { keyId, publicKey, validUntil: Math.min(Number(until), latest) } : [];
    });
  const current = list(document.verify_keys, () => document.valid_until_ts);
  const signatures = asObject(asObject(document.signatures)[name]);
  const text = signableJson(document);
  const isSelfSigned = current.some(({ keyId, publicKey }) =>
    verifySignature(text, asString(signatures[keyId]) ?? '', publicKey),
  );
  if (document.server_name !== name || !isSelfSigned) throw badReply(name, 'sent unsigned keys');
  return [...current, ...list(document.old_verify_keys, (key) => key.expired_ts)];
}

async function fetchKeys(server: Homeserver, name: string): Promise<void> {
  const call = { path: '/_matrix/key/v2/server', timeoutMs: 10_000, maxBytes: 65_536 };
  const document = await federationRequest(server, name, call);
  const keys = readKeys(name, document, server.now() + MAX_VALIDITY_MS).slice(0, MAX_KEYS);
  await server.db.write(async (tx) => {
    for (const { keyId, publicKey, validUntil } of keys) {
      await tx.run(
        `INSERT INTO server_keys (server_name, key_id, public_key, valid_until, document)
        VALUES (?, ?, ?, ?, ?) ON CONFLICT (server_name, key_id) DO UPDATE SET
          public_key = excluded.public_key, valid_until = excluded.valid_until,
          document = excluded.document`,
        [name, keyId, publicKey, validUntil, JSON.stringify(document)],
      );
    }
  });
}

const fetchesOf = perServer(
  (server) =>
    new LRUCache<string, boolean>({
      max: 20_000,
      ttl: ASK_AGAIN_MS,
      async fetchMethod(name) {
        await fetchKeys(server, name).catch((error: unknown) => {
          if (!(error instanceof MatrixError)) throw error;
        });
        return true;
      },
    }),
);

/** Asks a server itself for its keys. If it does not answer, those known already stand. */
export async function refreshKeys(server: Homeserver, name: string): Promise<void> {
  await fetchesOf(server).fetch(name);
}

async function knownKeys(server: Homeserver, name: string, at: number): Promise<ServerKey[]> {
  if (name === server.settings.serverName) {
    return [{ ...signerOf(server), validUntil: at }];
  }
  return server.db.all<ServerKey>(
    `SELECT key_id AS "keyId", public_key AS "publicKey", valid_until AS "validUntil"
    FROM server_keys WHERE server_name = ? AND valid_until >= ?`,
    [name, at],
  );
}

/** Those of a server's keys that are among `keyIds` and were valid at the time `at`. */
export async function findKeys(
  server: Homeserver,
  name: string,
  keyIds: string[],
  at: number,
): Promise<ServerKey[]> {
  const find = async (): Promise<ServerKey[]> =>
    (await knownKeys(server, name, at)).filter(({ keyId }) => keyIds.includes(keyId));
  const known = await find();
  if (known.length > 0 || keyIds.length === 0 || name === server.settings.serverName) return known;
  await refreshKeys(server, name);
  return find();
}

/** @param signatures By key ID. Those by unknown keys are skipped, and all others must hold. */
export async function isSignedBy(
  server: Homeserver,
  name: string,
  { text, signatures, at }: { text: string; signatures: JsonObject; at: number },
): Promise<boolean> {
  const keys = await findKeys(server, name, Object.keys(signatures), at);
  const holds = ({ keyId, publicKey }: ServerKey): boolean =>
    verifySignature(text, asString(signatures[keyId]) ?? '', publicKey);
  return keys.length > 0 && keys.every(holds);
}

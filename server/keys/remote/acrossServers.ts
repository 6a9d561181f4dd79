import { Compile } from 'typebox/compile';
import type { JsonObject } from '@/protocol/json';
import type { Homeserver } from '@/server/Homeserver';
import { readIdentity, storeCrossSigningKey } from '@/server/keys/crossSigning';
import { claimKeys } from '@/server/keys/oneTimeKeys';
import { queryKeys, readIdentities } from '@/server/keys/queryKeys';
import { CrossSigningKey } from '@/server/keys/schemas';
import { askServers } from './askServers';
import { splitByServer, type ByUser } from './byServer';

const crossSigningKey = Compile(CrossSigningKey);

/** Someone here may sign a remote user's master key, and that signature ends when the key does. */
async function rememberMasterKey(server: Homeserver, key: CrossSigningKey): Promise<void> {
  const { master } = await readIdentity(server.db, key.user_id);
  if (JSON.stringify(master) === JSON.stringify(key)) return;
  await server.db.write(async (tx) => {
    const { master: stored } = await readIdentity(tx, key.user_id);
    if (JSON.stringify(stored?.keys) !== JSON.stringify(key.keys)) {
      await tx.run('DELETE FROM user_signatures WHERE user_id = ?', [key.user_id]);
    }
    await storeCrossSigningKey(tx, 'master', key);
  });
}

/** Remote devices are asked for each time, so that a lost update cannot leave a stale list here. */
export async function queryEverywhere(
  server: Homeserver,
  viewerId: string,
  wanted: ByUser<string[]>,
  timeoutMs?: number,
): Promise<JsonObject> {
  const { local, remote } = splitByServer(server, wanted);
  const { answers, failures } = await askServers(server, remote, {
    path: '/v1/user/keys/query',
    field: 'device_keys',
    sections: ['device_keys', 'master_keys', 'self_signing_keys'],
    timeoutMs,
  });
  const masters = Object.entries(answers.master_keys).flatMap(([userId, key]) =>
    crossSigningKey.Check(key) && key.user_id === userId ? [key] : [],
  );
  await Promise.all(masters.map((key) => rememberMasterKey(server, key)));
  const signed = await readIdentities(
    server.db,
    viewerId,
    masters.map((key) => key.user_id),
  );
  const own = await queryKeys(server.db, viewerId, local);
  return {
    device_keys: { ...answers.device_keys, ...own.device_keys },
    master_keys: { ...signed.master_keys, ...own.master_keys },
    self_signing_keys: { ...answers.self_signing_keys, ...own.self_signing_keys },
    user_signing_keys: own.user_signing_keys,
    failures,
  };
}

export async function claimEverywhere(
  server: Homeserver,
  wanted: ByUser<Record<string, string>>,
  timeoutMs?: number,
): Promise<JsonObject> {
  const { local, remote } = splitByServer(server, wanted);
  const { answers, failures } = await askServers(server, remote, {
    path: '/v1/user/keys/claim',
    field: 'one_time_keys',
    sections: ['one_time_keys'],
    timeoutMs,
  });
  const own = await server.db.write((tx) => claimKeys(tx, local));
  return { one_time_keys: { ...answers.one_time_keys, ...own }, failures };
}

import { decodeBase64, encodeBase64 } from '@/protocol/base64';
import { asObject, asString, type JsonObject } from '@/protocol/json';
import { path } from '@/services/http/path';
import type { SessionCore } from '@/services/session/types';
import {
  decryptSecret,
  describeKey,
  encryptSecret,
  keyFromInput,
  SECRET_STORAGE_ALGORITHM,
} from './formats/secretCipher';
import { getIfPresent } from './getIfPresent';
import { SecurityError } from './SecurityError';
import { SECRET_NAMES, type SecretName, type Secrets } from './types';
import type { RecoveryKey } from './Vault';

export const DEFAULT_KEY = 'm.secret_storage.default_key';

const descriptionType = (keyId: string): string => `m.secret_storage.key.${keyId}`;

/** From the server: deciding on a copy that sync has yet to update could overwrite a secret. */
export function fetchAccountData(core: SessionCore, type: string): Promise<JsonObject | undefined> {
  return getIfPresent(core.http, path`/user/${core.account.userId}/account_data/${type}`);
}

async function fetchCiphertexts(core: SessionCore, name: SecretName): Promise<JsonObject> {
  return asObject((await fetchAccountData(core, name))?.encrypted);
}

export async function readSecrets(core: SessionCore, { id, key }: RecoveryKey): Promise<Secrets> {
  const secrets: Secrets = {};
  await Promise.all(
    SECRET_NAMES.map(async (name) => {
      const secret = await decryptSecret(
        decodeBase64(key),
        name,
        asObject((await fetchCiphertexts(core, name))[id]),
      );
      if (secret) secrets[name] = secret;
    }),
  );
  return secrets;
}

/** With `alongside`, other keys go on opening their copies. */
export async function writeSecrets(
  core: SessionCore,
  { id, key }: RecoveryKey,
  secrets: Secrets,
  alongside = true,
): Promise<void> {
  await Promise.all(
    SECRET_NAMES.map(async (name) => {
      const secret = secrets[name];
      if (!secret) return;
      const others = alongside ? await fetchCiphertexts(core, name) : {};
      const ours = await encryptSecret(decodeBase64(key), name, secret);
      await core.accountData.set(name, { encrypted: { ...others, [id]: ours } });
    }),
  );
}

/** At every step the default key, old or new, opens everything; so this may be cut short and repeated. */
export async function publishRecoveryKey(
  core: SessionCore,
  recovery: RecoveryKey,
  secrets: Secrets,
): Promise<void> {
  const replaces = await fetchAccountData(core, DEFAULT_KEY);
  await core.accountData.set(
    descriptionType(recovery.id),
    await describeKey(decodeBase64(recovery.key)),
  );
  await writeSecrets(core, recovery, secrets, replaces !== undefined);
  await core.accountData.set(DEFAULT_KEY, { key: recovery.id });
  if (replaces) await writeSecrets(core, recovery, secrets, false);
}

export async function recoveryKeyFromInput(core: SessionCore, input: string): Promise<RecoveryKey> {
  const id = asString((await fetchAccountData(core, DEFAULT_KEY))?.key);
  const description = id && (await fetchAccountData(core, descriptionType(id)));
  if (!description || description.algorithm !== SECRET_STORAGE_ALGORITHM)
    throw new SecurityError('noRecovery');
  return { id, key: encodeBase64(await keyFromInput(input, description)), stage: 'saved' };
}

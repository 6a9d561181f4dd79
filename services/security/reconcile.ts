import { asString } from '@/protocol/json';
import type { Identity } from '@/services/crypto/types';
import { AuthChallenge, hasStatus } from '@/services/http/errors';
import { createBackupVersion, opensBackup, type BackupVersion } from './backup/backupVersion';
import type { KeyBackup } from './backup/KeyBackup';
import {
  describeIdentity,
  fetchUserKeys,
  hasIdentitySeeds,
  IDENTITY_SECRETS,
  matchingSeeds,
  newIdentitySeeds,
  publishSignature,
} from './crossSigning';
import { randomId, randomKey } from './randomKey';
import {
  DEFAULT_KEY,
  fetchAccountData,
  publishRecoveryKey,
  readSecrets,
  writeSecrets,
} from './secretStorage';
import {
  SECRET_NAMES,
  SECRETS,
  type SecretName,
  type Secrets,
  type SecurityContext,
} from './types';
import type { RecoveryKey } from './Vault';

export const newRecoveryKey = (): RecoveryKey => ({
  id: randomId(),
  key: randomKey(),
  stage: 'publishing',
});

/** Keeps those of `offered` that belong to the account's present identity and backup. */
export async function adoptSecrets(
  context: SecurityContext,
  backup: KeyBackup,
  offered: Secrets,
): Promise<Secrets> {
  const { identity } = await context.crypto.devices.user(context.core.account.userId);
  const adopted = await matchingSeeds(context, offered, identity);
  const { [SECRETS.backup]: backupKey, [SECRETS.dehydration]: dehydrationKey } = offered;
  const current = backupKey && (await backup.check());
  if (current && (await opensBackup(context, backupKey, current.publicKey)))
    adopted[SECRETS.backup] = backupKey;
  if (dehydrationKey) adopted[SECRETS.dehydration] = dehydrationKey;
  await context.vault.update(adopted);
  return adopted;
}

async function foundIdentity(context: SecurityContext): Promise<Identity | undefined> {
  const { core, vault } = context;
  if (!hasIdentitySeeds(vault.contents)) await vault.update(newIdentitySeeds());
  try {
    await core.http.request('POST', '/keys/device_signing/upload', {
      body: await describeIdentity(context, vault.contents),
    });
  } catch (error) {
    // Another device was first.
    if (!(error instanceof AuthChallenge) && !hasStatus(error, 403)) throw error;
  }
  return (await fetchUserKeys(context, core.account.userId)).identity;
}

/** Resolves to whether this device now belongs to the identity. */
async function admitDevice(
  context: SecurityContext,
  identity: Identity,
  seeds: Secrets,
): Promise<boolean> {
  const { crypto } = context;
  const { userId, deviceId, ed25519, signed } = await crypto.account.device();
  if (seeds[SECRETS.master] && !identity.verified)
    await crypto.devices.markIdentityVerified(userId, identity.masterKey);
  const isSigned = async (): Promise<boolean> =>
    (await crypto.devices.user(userId)).devices.some(
      (device) => device.ed25519 === ed25519 && device.crossSigned,
    );
  const seed = seeds[SECRETS.selfSigning];
  if (seed && !(await isSigned())) await publishSignature(context, seed, userId, deviceId, signed);
  return (identity.verified || !!seeds[SECRETS.master]) && isSigned();
}

async function ensureBackup(
  context: SecurityContext,
  backup: KeyBackup,
  seeds: Secrets,
): Promise<BackupVersion | undefined> {
  const current = await backup.check();
  const master = seeds[SECRETS.master];
  // Its key could be put nowhere for the next device to find, without the recovery key.
  if (current || !master || !context.vault.contents.recovery) return current;
  if ((await fetchAccountData(context.core, 'm.key_backup'))?.enabled === false) return undefined;
  await createBackupVersion(context, master);
  return backup.check();
}

/** Puts into secret storage whatever it lacks of `held`. */
async function storeSecrets(
  { core, vault }: SecurityContext,
  held: Secrets,
  stored: Secrets,
): Promise<void> {
  const { recovery } = vault.contents;
  if (!recovery) return;
  if (!vault.contents[SECRETS.dehydration] && recovery.stage === 'publishing') {
    await vault.update({ [SECRETS.dehydration]: randomKey() });
  }
  const secrets = { ...held, [SECRETS.dehydration]: vault.contents[SECRETS.dehydration] };
  if (recovery.stage === 'publishing') {
    await publishRecoveryKey(core, recovery, secrets);
    await vault.update({ recovery: { ...recovery, stage: 'unsaved' } });
  } else {
    const differing = SECRET_NAMES.filter(
      (name) => secrets[name] && secrets[name] !== stored[name],
    );
    if (differing.length === 0) return;
    // They may have gone because another device has just retired this key.
    if ((await fetchAccountData(core, DEFAULT_KEY))?.key !== recovery.id) return;
    await writeSecrets(
      core,
      recovery,
      Object.fromEntries(differing.map((name) => [name, secrets[name]])),
    );
  }
}

/**
 * Takes the account and this device as far as they can go without the user: an identity, a signed
 * device, a backup and a recovery key. Each key is on the device before the server hears of it, and
 * each step looks before it acts, so this can be cut short anywhere and run again. It replaces
 * nothing that the account already has. Resolves to the secrets that other devices could supply.
 */
export async function reconcile(
  context: SecurityContext,
  backup: KeyBackup,
): Promise<SecretName[]> {
  const { core, crypto, vault } = context;
  await crypto.account.published();
  let { identity } = await fetchUserKeys(context, core.account.userId);
  const defaultKey = await fetchAccountData(core, DEFAULT_KEY);
  const defaultKeyId = asString(defaultKey?.key);

  let stored: Secrets = {};
  const { recovery } = vault.contents;
  if (recovery && recovery.stage !== 'publishing') {
    if (recovery.id !== defaultKeyId) await vault.update({ recovery: undefined });
    else await adoptSecrets(context, backup, (stored = await readSecrets(core, recovery)));
  }
  if (!identity && (!defaultKeyId || vault.contents.recovery)) {
    if (hasIdentitySeeds(stored))
      await vault.update(Object.fromEntries(IDENTITY_SECRETS.map((name) => [name, stored[name]])));
    identity = await foundIdentity(context);
  }

  const seeds = await matchingSeeds(context, vault.contents, identity);
  const holdsIdentity = hasIdentitySeeds(seeds);
  const isAdmitted = !!identity && (await admitDevice(context, identity, seeds));
  if (holdsIdentity && !defaultKey && !vault.contents.recovery)
    await vault.update({ recovery: newRecoveryKey() });

  const current = await ensureBackup(context, backup, seeds);
  if (holdsIdentity)
    await storeSecrets(context, { ...seeds, [SECRETS.backup]: current?.privateKey }, stored);
  const hasRecovery = !!defaultKeyId || !!vault.contents.recovery;
  await vault.update({ standing: { isAdmitted, hasRecovery, holdsIdentity } });

  const missing: SecretName[] = IDENTITY_SECRETS.filter((name) => !seeds[name]);
  if (current && !current.privateKey) missing.push(SECRETS.backup);
  if (missing.length > 0) missing.push(SECRETS.dehydration);
  return identity?.verified ? missing : [];
}

import type { CryptoService } from '@/services/crypto/CryptoService';
import type { SessionCore } from '@/services/session/types';
import type { Vault } from './Vault';

/** The standard's names for the secrets that a user's devices share. */
export const SECRETS = {
  master: 'm.cross_signing.master',
  selfSigning: 'm.cross_signing.self_signing',
  userSigning: 'm.cross_signing.user_signing',
  backup: 'm.megolm_backup.v1',
  dehydration: 'org.matrix.msc3814',
} as const;

export type SecretName = (typeof SECRETS)[keyof typeof SECRETS];
export type Secrets = Partial<Record<SecretName, string>>;

export const SECRET_NAMES = Object.values(SECRETS);

export interface SecurityContext {
  core: SessionCore;
  crypto: CryptoService;
  vault: Vault;
}

export interface SecurityState {
  /** `locked`: the account has an identity that this device has not been admitted to. */
  phase: 'guest' | 'checking' | 'locked' | 'ready';
  /** The account has a recovery key. */
  hasRecovery: boolean;
  /** Known to the device that made it, and to those on which it was typed. */
  recoveryKey?: string;
  /** This device made the recovery key, and the user has not yet said that it is kept somewhere. */
  mustSaveKey: boolean;
  /** This device has all that a new recovery key must open. */
  holdsIdentity: boolean;
}

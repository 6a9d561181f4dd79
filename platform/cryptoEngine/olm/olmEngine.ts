import type { CryptoEngine } from '@/platform/cryptoEngine/types';
import * as accounts from './accounts';
import * as groupSessions from './groupSessions';
import * as publicKey from './publicKey';
import * as sas from './sas';
import * as sessions from './sessions';

/** The one implementation, which every host runs once it has initialised Olm. */
export function olmEngine(pickleKey: string): CryptoEngine {
  return {
    createAccount: async () => accounts.createAccount(pickleKey),
    signWithAccount: async (...args) => accounts.signWithAccount(pickleKey, ...args),
    generateKeys: async (...args) => accounts.generateKeys(pickleKey, ...args),
    forgetOldFallbackKey: async (...args) => accounts.forgetOldFallbackKey(pickleKey, ...args),
    exportAccount: async (...args) => accounts.exportAccount(pickleKey, ...args),
    importAccount: async (...args) => accounts.importAccount(pickleKey, ...args),
    encryptOlm: async (...args) => sessions.encryptOlm(pickleKey, ...args),
    decryptOlm: async (...args) => sessions.decryptOlm(pickleKey, ...args),
    createGroupSession: async () => groupSessions.createGroupSession(pickleKey),
    describeGroupSession: async (...args) => groupSessions.describeGroupSession(pickleKey, ...args),
    encryptGroup: async (...args) => groupSessions.encryptGroup(pickleKey, ...args),
    importGroupSessions: async (...args) => groupSessions.importGroupSessions(pickleKey, ...args),
    exportGroupSessions: async (...args) => groupSessions.exportGroupSessions(pickleKey, ...args),
    decryptGroup: async (...args) => groupSessions.decryptGroup(pickleKey, ...args),
    verifySignatures: async (...args) => publicKey.verifySignatures(...args),
    signWithSeed: async (...args) => publicKey.signWithSeed(...args),
    pkPublicKey: async (...args) => publicKey.pkPublicKey(...args),
    pkEncrypt: async (...args) => publicKey.pkEncrypt(...args),
    pkDecrypt: async (...args) => publicKey.pkDecrypt(...args),
    createSas: async () => sas.createSas(),
    sasBytes: async (...args) => sas.sasBytes(...args),
    sasMacs: async (...args) => sas.sasMacs(...args),
    releaseSas: async (...args) => sas.releaseSas(...args),
  };
}

import Olm from '@matrix-org/olm';
import type {
  GeneratedKeys,
  IdentityKeys,
  OlmAccount,
  Pickle,
} from '@/platform/cryptoEngine/types';
import { decodeBase64 } from '@/protocol/base64';
import { bounded, withObject, withUnpickled } from './objects';

function describe(account: Olm.Account, pickleKey: string): OlmAccount {
  const identityKeys = JSON.parse(account.identity_keys()) as IdentityKeys;
  return { account: account.pickle(pickleKey), identityKeys };
}

function curveKeys(json: string): Record<string, string> {
  return (JSON.parse(json) as { curve25519: Record<string, string> }).curve25519;
}

export function createAccount(pickleKey: string): OlmAccount {
  return withObject(new Olm.Account(), (account) => {
    account.create();
    return describe(account, pickleKey);
  });
}

export function signWithAccount(pickleKey: string, pickle: Pickle, messages: string[]): string[] {
  return withUnpickled(new Olm.Account(), pickleKey, pickle, (account) =>
    messages.map((message) => account.sign(bounded(message))),
  );
}

export function generateKeys(
  pickleKey: string,
  pickle: Pickle,
  count: number,
  fallbackKey: boolean,
): GeneratedKeys {
  return withUnpickled(new Olm.Account(), pickleKey, pickle, (account) => {
    account.generate_one_time_keys(count);
    if (fallbackKey) account.generate_fallback_key();
    const oneTimeKeys = curveKeys(account.one_time_keys());
    const fallbackKeys = curveKeys(account.unpublished_fallback_key());
    account.mark_keys_as_published();
    return { account: account.pickle(pickleKey), oneTimeKeys, fallbackKeys };
  });
}

export function forgetOldFallbackKey(pickleKey: string, pickle: Pickle): Pickle {
  return withUnpickled(new Olm.Account(), pickleKey, pickle, (account) => {
    account.forget_old_fallback_key();
    return account.pickle(pickleKey);
  });
}

export function exportAccount(pickleKey: string, pickle: Pickle, key: string): string {
  return withUnpickled(new Olm.Account(), pickleKey, pickle, (account) =>
    account.pickle(decodeBase64(key)),
  );
}

export function importAccount(pickleKey: string, exported: string, key: string): OlmAccount {
  return withObject(new Olm.Account(), (account) => {
    account.unpickle(decodeBase64(key), bounded(exported));
    return describe(account, pickleKey);
  });
}

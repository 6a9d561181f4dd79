import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStore } from './types';

/** Browsers have no keychain. The nearest thing is a key that scripts can use but not read. */
interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const store = createStore('parley-secrets', 'secrets');

export const secrets: SecretStore = {
  async get(name) {
    const sealed = await get<Sealed>(name, store);
    if (!sealed) return undefined;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, sealed.key, sealed.data),
    );
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const data = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      key,
      new TextEncoder().encode(value),
    );
    await set(name, { key, iv, data } satisfies Sealed, store);
  },
  remove: (name) => del(name, store),
};

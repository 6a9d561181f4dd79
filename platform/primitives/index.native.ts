import { getRandomValues } from 'expo-crypto';
import { createCipheriv, createHash, createHmac, pbkdf2 } from 'react-native-quick-crypto';
import { counterAt } from './counter';
import type { Primitives } from './types';

export const primitives: Primitives = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  // CTR has no padding, so `update` returns every byte.
  aesCtr: async (key, iv, data, offset = 0) =>
    new Uint8Array(createCipheriv('aes-256-ctr', key, counterAt(iv, offset)).update(data)),

  createSha256() {
    const hash = createHash('sha256');
    return {
      update: (chunk) => void hash.update(chunk),
      digest: () => new Uint8Array(hash.digest()),
    };
  },

  hmacSha256: async (key, data) => new Uint8Array(createHmac('sha256', key).update(data).digest()),

  pbkdf2Sha512: (password, salt, iterations, length) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterations, length, 'sha512', (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    }),
};

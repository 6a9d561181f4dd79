import { sha256 } from '@noble/hashes/sha2.js';
import { counterAt } from './counter';
import type { Bytes, Primitives } from './types';

/** For browsers and Node. */
export const primitives: Primitives = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),

  async aesCtr(key, iv, data, offset = 0) {
    const cipher = { name: 'AES-CTR', counter: counterAt(iv, offset), length: 64 };
    const imported = await crypto.subtle.importKey('raw', key, 'AES-CTR', false, ['encrypt']);
    return new Uint8Array(await crypto.subtle.encrypt(cipher, imported, data));
  },

  // WebCrypto can only hash a whole buffer.
  createSha256() {
    const hash = sha256.create();
    return { update: (chunk) => void hash.update(chunk), digest: () => hash.digest() as Bytes };
  },

  async hmacSha256(key, data) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const imported = await crypto.subtle.importKey('raw', key, algorithm, false, ['sign']);
    return new Uint8Array(await crypto.subtle.sign('HMAC', imported, data));
  },

  async pbkdf2Sha512(password, salt, iterations, length) {
    const imported = await crypto.subtle.importKey('raw', password, 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-512', salt, iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, imported, length * 8));
  },
};

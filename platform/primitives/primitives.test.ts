import * as node from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { primitives as web } from './index';
import { primitives as phone } from './index.native';

// The phone's library implements Node's interface, so Node stands in for it.
vi.mock('react-native-quick-crypto', () => import('node:crypto'));
vi.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

const hex = (bytes) => Buffer.from(bytes).toString('hex');

describe.each([
  ['web', web],
  ['phone', phone],
])('primitives on %s', (_, primitives) => {
  const key = primitives.randomBytes(32);
  const data = primitives.randomBytes(10_000);

  it('encrypts in chunks as in one piece, across a carry in the counter', async () => {
    const iv = Uint8Array.from([...primitives.randomBytes(8), 0, 0, 0, 0, 255, 255, 255, 250]);
    const head = await primitives.aesCtr(key, iv, data.subarray(0, 4096));
    const tail = await primitives.aesCtr(key, iv, data.subarray(4096), 4096);
    expect(hex(head) + hex(tail)).toBe(
      hex(node.createCipheriv('aes-256-ctr', key, iv).update(data)),
    );
  });

  it('refuses an offset inside a block', async () => {
    await expect(primitives.aesCtr(key, new Uint8Array(16), data, 5)).rejects.toThrow(RangeError);
  });

  it('hashes a stream', () => {
    const hash = primitives.createSha256();
    hash.update(data.subarray(0, 77));
    hash.update(data.subarray(77));
    expect(hex(hash.digest())).toBe(node.createHash('sha256').update(data).digest('hex'));
  });

  it('computes HMAC and PBKDF2', async () => {
    expect(hex(await primitives.hmacSha256(key, data))).toBe(
      node.createHmac('sha256', key).update(data).digest('hex'),
    );
    expect(hex(await primitives.pbkdf2Sha512(key, data, 10, 64))).toBe(
      hex(node.pbkdf2Sync(key, data, 10, 64, 'sha512')),
    );
  });
});

import type { Bytes } from './types';

const BLOCK_BYTES = 16;

/** The counter block for the byte at `offset`. Matrix counts in the IV's last 64 bits. */
export function counterAt(iv: Bytes, offset: number): Bytes {
  if (offset % BLOCK_BYTES !== 0) throw new RangeError('An AES offset must be a multiple of 16');
  const counter = Uint8Array.from(iv);
  const view = new DataView(counter.buffer);
  view.setBigUint64(8, view.getBigUint64(8) + BigInt(offset / BLOCK_BYTES));
  return counter;
}

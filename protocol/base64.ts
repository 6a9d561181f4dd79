import { base64nopad, base64urlnopad } from '@scure/base';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

/** The standard's "unpadded Base64". */
export function encodeBase64(bytes: Uint8Array): string {
  return base64nopad.encode(bytes);
}

export function encodeBase64Url(bytes: Uint8Array): string {
  return base64urlnopad.encode(bytes);
}

/**
 * Takes either alphabet, padded or not. Spare bits in the last character are cleared first,
 * since Matrix software sets them (the standard's own test key does) and strict decoders refuse.
 */
export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const plain = text
    .replace(/={1,2}$/, '')
    .replaceAll('-', '+')
    .replaceAll('_', '/');
  const spareBits = (plain.length * 6) % 8;
  const last = ALPHABET[(ALPHABET.indexOf(plain.slice(-1)) >> spareBits) << spareBits];
  const cleared = spareBits > 0 && last ? plain.slice(0, -1) + last : plain;
  return base64nopad.decode(cleared) as Uint8Array<ArrayBuffer>;
}

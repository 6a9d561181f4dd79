import { verify } from 'node:crypto';
import { decodeBase64, encodeBase64Url } from '@/protocol/base64';
import type { VerifySignature } from '@/protocol/signing';

/** A malformed key or signature counts as a wrong one. */
export const verifySignature: VerifySignature = (text, signature, publicKey) => {
  try {
    const key = { kty: 'OKP', crv: 'Ed25519', x: encodeBase64Url(decodeBase64(publicKey)) };
    return verify(null, Buffer.from(text), { key, format: 'jwk' }, decodeBase64(signature));
  } catch {
    return false;
  }
};

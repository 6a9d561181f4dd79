import Olm from '@matrix-org/olm';
import type { Failure, PkMessage, SignatureCheck } from '@/platform/cryptoEngine/types';
import { decodeBase64 } from '@/protocol/base64';
import { attempt, bounded, withObject } from './objects';

export function verifySignatures(checks: SignatureCheck[]): boolean[] {
  return withObject(new Olm.Utility(), (utility) =>
    checks.map(
      ({ key, message, signature }) =>
        !attempt(() => utility.ed25519_verify(bounded(key), bounded(message), bounded(signature))),
    ),
  );
}

export function signWithSeed(
  seed: string,
  messages: string[],
): { publicKey: string; signatures: string[] } {
  return withObject(new Olm.PkSigning(), (signing) => ({
    publicKey: signing.init_with_seed(decodeBase64(bounded(seed))),
    signatures: messages.map((message) => signing.sign(message)),
  }));
}

export function pkPublicKey(privateKey: string): string {
  return withObject(new Olm.PkDecryption(), (decryption) =>
    decryption.init_with_private_key(decodeBase64(bounded(privateKey))),
  );
}

export function pkEncrypt(publicKey: string, plaintexts: string[]): PkMessage[] {
  return withObject(new Olm.PkEncryption(), (encryption) => {
    encryption.set_recipient_key(bounded(publicKey));
    return plaintexts.map((plaintext) => encryption.encrypt(plaintext));
  });
}

export function pkDecrypt(
  privateKey: string,
  messages: PkMessage[],
): ({ plaintext: string } | Failure)[] {
  return withObject(new Olm.PkDecryption(), (decryption) => {
    decryption.init_with_private_key(decodeBase64(bounded(privateKey)));
    return messages.map(({ ephemeral, mac, ciphertext }) =>
      attempt(() => ({
        plaintext: decryption.decrypt(bounded(ephemeral), bounded(mac), ciphertext),
      })),
    );
  });
}

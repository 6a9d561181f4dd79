/** Olm state, encrypted under the engine's pickle key. Safe to store. */
export type Pickle = string;

/** One item of a batch that failed, with Olm's code, such as `BAD_MESSAGE_MAC`. */
export interface Failure {
  error: string;
}

export function isFailure(result: object): result is Failure {
  return 'error' in result;
}

export interface IdentityKeys {
  curve25519: string;
  ed25519: string;
}

export interface OlmAccount {
  account: Pickle;
  identityKeys: IdentityKeys;
}

/** Public keys by key ID. The account already counts them as published. */
export interface GeneratedKeys {
  account: Pickle;
  oneTimeKeys: Record<string, string>;
  fallbackKeys: Record<string, string>;
}

export interface OlmMessage {
  type: 0 | 1;
  body: string;
}

export interface OlmSession {
  sessionId: string;
  pickle: Pickle;
}

export interface OlmEncryptRequest {
  /** An existing session, or the keys from which to start one. */
  session: Pickle | { identityKey: string; oneTimeKey: string };
  plaintext: string;
}

export interface OlmEncrypted {
  session: OlmSession;
  message: OlmMessage;
}

export interface OlmDecryptRequest {
  senderKey: string;
  message: OlmMessage;
}

export interface OlmDecrypted {
  /** The session after this message. Later messages of the batch continue from it. */
  session: OlmSession;
  plaintext: string;
}

export interface OutboundGroupSession {
  sessionId: string;
  pickle: Pickle;
  /** Opens the next message and all after it. */
  sessionKey: string;
  messageIndex: number;
}

export interface InboundGroupSession {
  sessionId: string;
  pickle: Pickle;
  firstKnownIndex: number;
}

export interface GroupKey {
  key: string;
  /** `shared` keys come signed, in `m.room_key`. `exported` keys come by every other route. */
  format: 'shared' | 'exported';
}

export interface GroupDecrypted {
  plaintext: string;
  messageIndex: number;
}

export interface SignatureCheck {
  key: string;
  message: string;
  signature: string;
}

export interface PkMessage {
  ciphertext: string;
  mac: string;
  ephemeral: string;
}

/**
 * Olm and Megolm. State goes in and comes out as pickles, so a call has no effect until its result
 * is stored, and a call that a dying host cut short is simply made again. Only SAS keeps state in
 * the host. Every value is plain JSON; keys and seeds are unpadded Base64.
 */
export interface CryptoEngine {
  createAccount(): Promise<OlmAccount>;
  signWithAccount(account: Pickle, messages: string[]): Promise<string[]>;
  /** A new fallback key keeps the one before it usable, and drops any older one. */
  generateKeys(account: Pickle, oneTimeKeys: number, fallbackKey: boolean): Promise<GeneratedKeys>;
  forgetOldFallbackKey(account: Pickle): Promise<Pickle>;
  /** Pickles an account under another key, as a dehydrated device's `device_pickle`. */
  exportAccount(account: Pickle, key: string): Promise<string>;
  importAccount(exported: string, key: string): Promise<OlmAccount>;

  encryptOlm(account: Pickle, requests: OlmEncryptRequest[]): Promise<(OlmEncrypted | Failure)[]>;
  /** `sessions` holds the known sessions by sender key. Messages are taken in order. */
  decryptOlm(
    account: Pickle,
    sessions: Record<string, OlmSession[]>,
    requests: OlmDecryptRequest[],
  ): Promise<{ account: Pickle; results: (OlmDecrypted | Failure)[] }>;

  createGroupSession(): Promise<OutboundGroupSession>;
  describeGroupSession(session: Pickle): Promise<OutboundGroupSession>;
  encryptGroup(
    session: Pickle,
    plaintext: string,
  ): Promise<{ session: Pickle; ciphertext: string }>;
  importGroupSessions(keys: GroupKey[]): Promise<(InboundGroupSession | Failure)[]>;
  /** Exports from `index`, or from the first known index. */
  exportGroupSessions(requests: { session: Pickle; index?: number }[]): Promise<string[]>;
  decryptGroup(
    batches: { session: Pickle; ciphertexts: string[] }[],
  ): Promise<(GroupDecrypted | Failure)[][]>;

  /** Ed25519. Malformed keys and signatures count as false. */
  verifySignatures(checks: SignatureCheck[]): Promise<boolean[]>;
  signWithSeed(
    seed: string,
    messages: string[],
  ): Promise<{ publicKey: string; signatures: string[] }>;

  /** The key backup's algorithm, `m.megolm_backup.v1.curve25519-aes-sha2`. */
  pkPublicKey(privateKey: string): Promise<string>;
  pkEncrypt(publicKey: string, plaintexts: string[]): Promise<PkMessage[]>;
  pkDecrypt(
    privateKey: string,
    messages: PkMessage[],
  ): Promise<({ plaintext: string } | Failure)[]>;

  /** The public key also names the exchange. Calls on it reject once its host has restarted. */
  createSas(): Promise<string>;
  sasBytes(ourKey: string, theirKey: string, info: string, length: number): Promise<number[]>;
  /** `hkdf-hmac-sha256.v2` */
  sasMacs(
    ourKey: string,
    theirKey: string,
    inputs: { input: string; info: string }[],
  ): Promise<string[]>;
  releaseSas(ourKey: string): Promise<void>;
}

export type CreateCryptoEngine = (pickleKey: string) => CryptoEngine;

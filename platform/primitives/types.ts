export type Bytes = Uint8Array<ArrayBuffer>;

export interface Sha256Stream {
  update(chunk: Uint8Array): void;
  digest(): Bytes;
}

/** Symmetric cryptography at the platform's own speed: pure JavaScript is too slow on Hermes. */
export interface Primitives {
  randomBytes(length: number): Bytes;
  /** AES-256-CTR, which is its own inverse. `offset` is where `data` lies in the whole stream. */
  aesCtr(key: Bytes, iv: Bytes, data: Bytes, offset?: number): Promise<Bytes>;
  createSha256(): Sha256Stream;
  hmacSha256(key: Bytes, data: Bytes): Promise<Bytes>;
  pbkdf2Sha512(password: Bytes, salt: Bytes, iterations: number, length: number): Promise<Bytes>;
}

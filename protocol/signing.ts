import { encodeBase64, encodeBase64Url } from './base64';
import { canonicalJson } from './canonicalJson';
import type { BasicEvent } from './events';
import { asObject, type JsonObject } from './json';
import type { Pdu, Signatures, UnsignedPdu } from './pdu';
import { redactEvent } from './redaction';
import type { RoomVersion } from './roomVersions';

export type Sha256 = (text: string) => Uint8Array;

/** An Ed25519 key and its owner. `sign` answers in unpadded Base64. */
export interface Signer {
  name: string;
  keyId: string;
  sign(text: string): string;
}

/** Checks an Ed25519 signature. Key and signature are in Base64. */
export type VerifySignature = (text: string, signature: string, publicKey: string) => boolean;

export interface SignedEvent {
  eventId: string;
  pdu: Pdu;
}

const UNSIGNED_KEYS = ['signatures', 'unsigned'];
const UNHASHED_KEYS = [...UNSIGNED_KEYS, 'hashes'];

/** A copy with one key set. V8 makes a new shape for each object that gains a key after a spread. */
function withKey<Value extends object, Key extends string, Added>(
  value: Value,
  key: Key,
  added: Added,
): Value & Record<Key, Added> {
  const copy = { [key]: added, ...value } as Record<Key, Added>;
  copy[key] = added;
  return copy as Value & Record<Key, Added>;
}

/** The text that a signature on `value` covers. */
export function signableJson(value: object): string {
  return canonicalJson(value, true, UNSIGNED_KEYS);
}

/** A copy of `value` with one more signature. */
export function withSignature<Value extends object>(
  value: Value,
  name: string,
  keyId: string,
  signature: string,
): Value & { signatures: Signatures } {
  const existing = asObject((value as JsonObject).signatures) as Signatures;
  const own = withKey(existing[name] ?? {}, keyId, signature);
  return withKey(value, 'signatures', withKey(existing, name, own));
}

export function signJson<Value extends object>(
  value: Value,
  signer: Signer,
): Value & { signatures: Signatures } {
  return withSignature(value, signer.name, signer.keyId, signer.sign(signableJson(value)));
}

/** The hash of the whole event, by which a receiver knows that its content was not changed. */
export function contentHash(event: BasicEvent, sha256: Sha256, wholeNumbers?: boolean): string {
  return encodeBase64(sha256(canonicalJson(event, wholeNumbers, UNHASHED_KEYS)));
}

/** What an event's ID and its signatures cover: only the parts that outlive a redaction. */
export function eventReferenceJson(event: BasicEvent, version: RoomVersion): string {
  return canonicalJson(redactEvent(event, version), version.wholeNumbers, UNSIGNED_KEYS);
}

export function eventIdOf(
  event: UnsignedPdu,
  version: RoomVersion,
  sha256: Sha256,
  referenceJson = eventReferenceJson(event, version),
): string {
  const encode = version.eventIds === 'base64' ? encodeBase64 : encodeBase64Url;
  return event.event_id ?? `$${encode(sha256(referenceJson))}`;
}

export function hashAndSignEvent(
  event: UnsignedPdu,
  version: RoomVersion,
  signer: Signer,
  sha256: Sha256,
): SignedEvent {
  const hashed = withKey(event, 'hashes', { sha256: contentHash(event, sha256) });
  const reference = eventReferenceJson(hashed, version);
  return {
    eventId: eventIdOf(event, version, sha256, reference),
    pdu: withSignature(hashed, signer.name, signer.keyId, signer.sign(reference)),
  };
}

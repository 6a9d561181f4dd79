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

const withoutSignatures = (value: object): object => ({
  ...value,
  signatures: undefined,
  unsigned: undefined,
});

/** The text that a signature on `value` covers. */
export function signableJson(value: object): string {
  return canonicalJson(withoutSignatures(value));
}

/** A copy of `value` with one more signature. */
export function withSignature<Value extends object>(
  value: Value,
  name: string,
  keyId: string,
  signature: string,
): Value & { signatures: Signatures } {
  const existing = asObject((value as JsonObject).signatures) as Signatures;
  return {
    ...value,
    signatures: { ...existing, [name]: { ...existing[name], [keyId]: signature } },
  };
}

export function signJson<Value extends object>(
  value: Value,
  signer: Signer,
): Value & { signatures: Signatures } {
  return withSignature(value, signer.name, signer.keyId, signer.sign(signableJson(value)));
}

/** The hash of the whole event, by which a receiver knows that its content was not changed. */
export function contentHash(event: BasicEvent, sha256: Sha256, wholeNumbers?: boolean): string {
  return encodeBase64(
    sha256(canonicalJson(withoutSignatures({ ...event, hashes: undefined }), wholeNumbers)),
  );
}

/** What an event's ID and its signatures cover: only the parts that outlive a redaction. */
export function eventReferenceJson(event: BasicEvent, version: RoomVersion): string {
  return canonicalJson(withoutSignatures(redactEvent(event, version)), version.wholeNumbers);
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
  const hashed = { ...event, hashes: { sha256: contentHash(event, sha256) } };
  const reference = eventReferenceJson(hashed, version);
  return {
    eventId: eventIdOf(event, version, sha256, reference),
    pdu: withSignature(hashed, signer.name, signer.keyId, signer.sign(reference)),
  };
}

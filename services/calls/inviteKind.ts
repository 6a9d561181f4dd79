import { asObject, asString, type JsonObject } from '@/protocol/json';
import type { CallKind } from './types';

/** @param content That of an `m.call.invite`, which says what it is only in its offer. */
export function inviteKind(content: JsonObject): CallKind {
  return asString(asObject(content.offer).sdp)?.includes('m=video') ? 'video' : 'voice';
}

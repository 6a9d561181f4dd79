import type { JsonObject } from './json';

/**
 * Beside a call's ciphertext, as a server would otherwise take it for a message: `start` on what
 * begins a call, and `signal` on all that follows.
 */
export const CALL_MARK = 'chat.parley.call';

/** Whether an event belongs to a call or a conference, in plain text or by its mark. */
export function isOfCall({ type, content }: { type: string; content: JsonObject }): boolean {
  if (type === 'm.room.encrypted') return CALL_MARK in content;
  return type.startsWith('m.call.') || type.startsWith('chat.parley.conference.');
}

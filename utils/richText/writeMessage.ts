import { renderMarkdown, type Mention } from './markdown';

export interface WrittenMessage {
  msgtype: 'm.text' | 'm.emote';
  body: string;
  html?: string;
  mentions: { userIds: string[]; room: boolean };
}

const EMOTE_COMMAND = /^\/me\s+/i;
const MAX_EVENT_BYTES = 65_536;
/** IDs, hashes, signatures and the encryption's own fields. */
const ENVELOPE_BYTES = 2_500;

/** @param picked People chosen while typing; each stands in the text as `@name`. */
export function writeMessage(typed: string, picked: Mention[] = []): WrittenMessage {
  const text = typed.replace(/\r\n?/g, '\n').trim();
  const body = text.replace(EMOTE_COMMAND, '');
  const { html, userIds, mentionsRoom } = renderMarkdown(body, picked);
  return {
    msgtype: body === text ? 'm.text' : 'm.emote',
    body,
    html,
    mentions: { userIds: [...new Set(userIds)], room: mentionsRoom },
  };
}

/** An edit carries its text twice, and ciphertext is sent as Base64. */
export function fitsInEvent(
  message: WrittenMessage,
  { isEdit, encrypted }: { isEdit: boolean; encrypted: boolean },
): boolean {
  const bytes = new TextEncoder().encode(JSON.stringify(message)).length;
  return bytes * (isEdit ? 2 : 1) * (encrypted ? 4 / 3 : 1) + ENVELOPE_BYTES <= MAX_EVENT_BYTES;
}

import { asObject, asString, type JsonObject } from '@/protocol/json';

/** A message's plain text, without the quotation that older clients put before a reply. */
export function plainTextOf(content: JsonObject): string {
  const body = asString(content.body) ?? '';
  const isReply = 'm.in_reply_to' in asObject(content['m.relates_to']);
  // A fallback opens with its sender's ID, which tells it from a quotation that was typed.
  return isReply ? body.replace(/^> (?:\* )?<@.*\n(?:>.*\n)*\n?/, '') : body;
}

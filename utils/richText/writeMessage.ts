import type { JsonObject } from '@/protocol/json';
import { renderMarkdown, type Mention } from './markdown';
import { HTML_FORMAT } from './types';

export interface MessageOptions {
  /** People picked while typing; each stands in the text as `@name`. */
  mentions?: Mention[];
  replyTo?: { eventId: string; sender: string; threadId?: string };
  ownUserId?: string;
}

const EMOTE_COMMAND = /^\/me\s+/i;

function replyRelation({ eventId, threadId }: NonNullable<MessageOptions['replyTo']>): JsonObject {
  return {
    'm.in_reply_to': { event_id: eventId },
    ...(threadId && { rel_type: 'm.thread', event_id: threadId, is_falling_back: false }),
  };
}

/** The content of the `m.room.message` for what was typed. */
export function writeMessage(typed: string, options: MessageOptions = {}): JsonObject {
  const { mentions = [], replyTo, ownUserId } = options;
  const text = typed.replace(/\r\n?/g, '\n').trim();
  const body = text.replace(EMOTE_COMMAND, '');
  const { html, userIds, mentionsRoom } = renderMarkdown(body, mentions);
  const notified = [...new Set(replyTo ? [replyTo.sender, ...userIds] : userIds)].filter(
    (userId) => userId !== ownUserId,
  );
  return {
    msgtype: body === text ? 'm.text' : 'm.emote',
    body,
    ...(html && { format: HTML_FORMAT, formatted_body: html }),
    'm.mentions': {
      ...(notified.length > 0 && { user_ids: notified }),
      ...(mentionsRoom && { room: true }),
    },
    ...(replyTo && { 'm.relates_to': replyRelation(replyTo) }),
  };
}

import { isEventId, isRoomAlias, isRoomId, isServerName, isUserId } from '@/protocol/ids';

export interface RoomLink {
  kind: 'room';
  /** An ID or an alias. */
  room: string;
  eventId?: string;
  via: string[];
}

export type Link = RoomLink | { kind: 'user'; userId: string };

const LONGEST_LINK = 4096;
const SIGILS: Record<string, string> = { r: '#', roomid: '!', u: '@' };

const MATRIX_TO = /^(?:https?:\/\/)?(?:www\.)?matrix\.to\/?#\/([^?]*)(?:\?(.*))?$/i;
const MATRIX_URI =
  /^matrix:(?:\/\/[^/]*\/)?(r|roomid|u)\/([^/?#]+)(?:\/e\/([^/?#]+))?(?:\?([^#]*))?/i;
const PERMALINK =
  /^(?:https?:\/\/[^?#]+\/app\/|parley:\/{2,3}(?:app\/)?)room\/([^/?#]+)\/?(?:\?([^#]*))?/i;

function decode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function valuesOf(query: string | undefined, name: string): string[] {
  const pairs = (query ?? '').split(/&(?:amp;)?/).filter((pair) => pair.startsWith(`${name}=`));
  return pairs.map((pair) => decode(pair.slice(name.length + 1)));
}

function linkTo(id: string, eventId?: string, query?: string): Link | undefined {
  if (isUserId(id)) return { kind: 'user', userId: id };
  if (!isRoomId(id) && !isRoomAlias(id)) return undefined;
  return {
    kind: 'room',
    room: id,
    eventId: isEventId(eventId) ? eventId : undefined,
    via: valuesOf(query, 'via').filter(isServerName),
  };
}

function parseWord(word: string): Link | undefined {
  const matrixTo = MATRIX_TO.exec(word);
  if (matrixTo) {
    const [id = '', ...event] = decode(matrixTo[1] ?? '')
      .replace(/\/$/, '')
      .split('/$');
    return linkTo(id, `$${event.join('/$')}`, matrixTo[2]);
  }
  const [, type, id = '', event = '', uriQuery] = MATRIX_URI.exec(word) ?? [];
  if (type) return linkTo(SIGILS[type.toLowerCase()] + decode(id), `$${decode(event)}`, uriQuery);
  const [, room, query] = PERMALINK.exec(word) ?? [];
  if (room) return linkTo(decode(room), valuesOf(query, 'event')[0], query);
  // Without a server name, a room ID is a hash; "!help" is not one.
  return word.includes(':') || word.length === 44 ? linkTo(word) : undefined;
}

/** Reads an ID, an alias, or a matrix.to, `matrix:` or Parley link, with any text or brackets around it. */
export function parseLink(text: string): Link | undefined {
  if (text.length > LONGEST_LINK) return undefined;
  for (const word of text
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .split(/[\s<>"“”`]+|\]\(/)) {
    const link = parseWord(word.replace(/^[(['‘]+/, '').replace(/[)'’.,;!?]{1,8}$/, ''));
    if (link) return link;
  }
  return undefined;
}

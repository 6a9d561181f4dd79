import { CONTENT_KINDS, type ContentKind, type Searchable } from './document';
import { stemsOf } from './particles';
import type { SearchQuery, Term } from './query';
import { tokenise } from './tokenise';

/** Above this many rooms or senders, checking the rows is cheaper than merging their tokens. */
const MAX_FACETS = 50;

/*
 * Rooms, senders and kinds are indexed as tokens too, so that the index itself narrows a search.
 * Each is one private-use character, which no text yields. Two IDs may share one, so whoever
 * runs a match still checks the row.
 */
const EVERY_DOCUMENT = '\uE000';

function hashed(plane: number, id: string): string {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % 65_521;
  return String.fromCodePoint(plane + hash);
}

const roomToken = (roomId: string): string => hashed(0xf0000, roomId);
const senderToken = (userId: string): string => hashed(0x100000, userId);
const kindToken = (kind: ContentKind): string =>
  String.fromCharCode(0xe001 + CONTENT_KINDS.indexOf(kind));

/** Everything that an index holds of one event, in order of position. */
export function indexTokens(document: Searchable & { roomId: string; sender: string }): string[] {
  const words = tokenise(document.text).map((token) => token.text);
  return [
    ...words,
    // Set apart, so that no phrase runs from one stem into the next.
    ...words.flatMap(stemsOf).flatMap((stem) => [EVERY_DOCUMENT, stem]),
    EVERY_DOCUMENT,
    roomToken(document.roomId),
    senderToken(document.sender),
    ...document.kinds.map(kindToken),
  ];
}

/** A document matches with one term of every `required` group, and none of the `excluded`. */
export interface Match {
  required: Term[][];
  excluded: Term[];
}

export function matchOf(query: SearchQuery): Match {
  const exact = (token: string): Term => ({ tokens: [token], prefix: false });
  const facets = [
    query.rooms.map(roomToken),
    query.senders.map(senderToken),
    query.kinds.map(kindToken),
  ].filter((tokens) => tokens.length > 0 && tokens.length <= MAX_FACETS);
  const required = [
    ...query.include.map((term) => [term]),
    ...facets.map((tokens) => tokens.map(exact)),
  ];
  return {
    required: required.length > 0 ? required : [[exact(EVERY_DOCUMENT)]],
    excluded: query.exclude,
  };
}

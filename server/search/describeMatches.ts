import type { ClientEvent } from '@/protocol/events';
import { asObject, asString } from '@/protocol/json';
import { searchableOf } from '@/protocol/search/document';
import { highlightRanges } from '@/protocol/search/highlight';
import type { Term } from '@/protocol/search/query';
import type { ResultContext, SearchResult } from '@/protocol/search/reply';
import { toClientEvents } from '@/server/rooms/events/clientEvents';
import { findEvents, type StoredEvent } from '@/server/rooms/events/storedEvents';
import type { RoomView } from '@/server/rooms/RoomView';
import { memberEventsAt } from '@/server/rooms/state/readState';
import { readContext } from '@/server/rooms/timeline/eventContext';
import type { Sql } from '@/server/storage/sql';
import type { Criteria } from './criteria';
import type { VisibleMatch } from './visibleMatches';

const DEFAULT_CONTEXT = 5;
const MAX_CONTEXT = 20;

async function profilesOf(
  sql: Sql,
  event: StoredEvent,
  shown: StoredEvent[],
): Promise<ResultContext['profile_info']> {
  const members = await memberEventsAt(
    sql,
    event.roomId,
    event.position,
    new Set(shown.map((each) => each.sender)),
  );
  return Object.fromEntries(
    members.map(({ stateKey, content }) => [
      stateKey,
      { displayname: asString(content.displayname), avatar_url: asString(content.avatar_url) },
    ]),
  );
}

async function describe(
  sql: Sql,
  view: RoomView,
  event: StoredEvent,
  wanted: Criteria['event_context'],
): Promise<SearchResult[]> {
  if (!wanted) return (await toClientEvents(sql, view, [event])).map((result) => ({ result }));
  const { before, after, start, end } = await readContext(sql, view, event, {
    before: Math.min(wanted.before_limit ?? DEFAULT_CONTEXT, MAX_CONTEXT),
    after: Math.min(wanted.after_limit ?? DEFAULT_CONTEXT, MAX_CONTEXT),
  });
  const shown = [event, ...before, ...after];
  const [result, ...beside] = await toClientEvents(sql, view, shown);
  const context: ResultContext = {
    start,
    end,
    events_before: beside.slice(0, before.length),
    events_after: beside.slice(before.length),
    profile_info: wanted.include_profile ? await profilesOf(sql, event, shown) : undefined,
  };
  return result ? [{ result, context }] : [];
}

/** The matched words as they were written, and the share of the text that they make up. */
function weigh(event: ClientEvent, terms: Term[]): { words: string[]; rank: number } {
  const edit = asObject(event.unsigned?.['m.relations'])['m.replace'] as ClientEvent | undefined;
  const text = searchableOf(event, edit)?.text ?? '';
  const words = highlightRanges(text, terms).map(({ start, end }) => text.slice(start, end));
  return { words, rank: words.join('').length / (text.length || 1) };
}

export async function describeMatches(
  sql: Sql,
  matches: VisibleMatch[],
  terms: Term[],
  criteria: Criteria,
): Promise<{ results: SearchResult[]; highlights: string[] }> {
  const stored = await findEvents(
    sql,
    matches.map((match) => match.eventId),
  );
  const results: Required<Pick<SearchResult, 'rank' | 'result'>>[] = [];
  const highlights = new Set<string>();
  for (const { eventId, view } of matches) {
    const event = stored.find((each) => each.eventId === eventId);
    for (const described of event ? await describe(sql, view, event, criteria.event_context) : []) {
      const { words, rank } = weigh(described.result, terms);
      for (const word of words) highlights.add(word.toLowerCase());
      results.push({ ...described, rank });
    }
  }
  // Ranking all matches would cost as much as the history is long, so each page is ranked alone.
  if (criteria.order_by !== 'recent') results.sort((a, b) => b.rank - a.rank);
  return { results, highlights: [...highlights] };
}

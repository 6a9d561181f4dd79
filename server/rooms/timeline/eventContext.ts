import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import type { RoomView } from '@/server/rooms/RoomView';
import type { Sql } from '@/server/storage/sql';
import { formatToken } from '@/server/storage/stream';
import type { EventFilter } from './eventFilter';
import { readTimeline } from './readTimeline';

export interface EventContext {
  /** Newest first. */
  before: StoredEvent[];
  after: StoredEvent[];
  /** Tokens from which to page on, backwards and forwards. */
  start: string;
  end: string;
}

export async function readContext(
  sql: Sql,
  view: RoomView,
  { position }: StoredEvent,
  { before, after, filter }: { before: number; after: number; filter?: EventFilter },
): Promise<EventContext> {
  const older = await readTimeline(sql, view, {
    dir: 'b',
    from: position - 1,
    limit: before,
    filter,
  });
  const newer = await readTimeline(sql, view, { dir: 'f', from: position, limit: after, filter });
  return {
    before: older.events,
    after: newer.events,
    start: formatToken(older.end),
    end: formatToken(newer.end),
  };
}

import type { ClientEvent } from '@/protocol/events';

export interface ResultContext {
  start?: string;
  end?: string;
  /** Nearest first. */
  events_before?: ClientEvent[];
  events_after?: ClientEvent[];
  profile_info?: Record<string, { displayname?: string; avatar_url?: string }>;
}

export interface SearchResult {
  rank?: number;
  result: ClientEvent;
  context?: ResultContext;
}

export interface ResultGroup {
  order: number;
  results: string[];
}

export interface RoomEventResults {
  count?: number;
  highlights?: string[];
  results?: SearchResult[];
  state?: Record<string, ClientEvent[]>;
  groups?: Record<string, Record<string, ResultGroup>>;
  next_batch?: string;
}

export interface SearchReply {
  search_categories: { room_events?: RoomEventResults };
}

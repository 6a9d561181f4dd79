import type { Transaction } from '@/database/Database';
import type { BasicEvent } from '@/protocol/events';
import type { JsonObject } from '@/protocol/json';
import type { SyncResponse } from '@/protocol/syncResponse';
import type { RoomEvent } from '@/services/events/types';
import type { Unsubscribe } from '@/utils/Emitter';
import type { Observable } from '@/utils/Observable';

export type SyncWriter = (tx: Transaction) => void | Promise<void>;

/**
 * Prepares for a response, outside any transaction and before its room events are decrypted.
 * What it returns runs in the one transaction that stores the token; tell the world from
 * `tx.afterCommit`. If either throws, nothing is stored and the response is fetched again.
 */
export type SyncParticipant = (
  response: SyncResponse,
  context: { isInitial: boolean },
) => SyncWriter | undefined | Promise<SyncWriter | undefined>;

export interface SyncStatus {
  /** `offline` after a failed attempt, until one succeeds. */
  connection: 'connecting' | 'online' | 'offline';
  /** Whether a sync has ever been stored, so that an empty list means no rooms. */
  hasSynced: boolean;
}

export interface Sync {
  readonly status: Observable<SyncStatus>;
  /** Participants prepare and write in the order added, all ahead of the rooms. */
  addParticipant(participant: SyncParticipant): void;
  /** Committed timeline events of every sync but the first. */
  onLiveEvents(listener: (events: RoomEvent[]) => void): Unsubscribe;
  /** Cuts short a wait between failed attempts. */
  retryNow(): void;
  /** Resolves once everything that the server had at this moment is stored. */
  catchUp(): Promise<void>;
}

export interface AccountData {
  get(type: string): JsonObject | undefined;
  watch(type: string): Observable<JsonObject | undefined>;
  /** Saves to the server, then to the device. */
  set(type: string, content: BasicEvent['content']): Promise<void>;
}

import type { Database } from '@/database/Database';
import type { Network, NetworkState } from '@/platform/network/types';
import type { SecretStore } from '@/platform/secrets/types';
import type { Sqlite } from '@/platform/sqlite/types';
import type { Events } from '@/services/events/types';
import type { Http } from '@/services/http/types';
import type { ConnectSocket, Realtime } from '@/services/realtime/types';
import type { Members, Receipts, Rooms, Typing } from '@/services/rooms/types';
import type { Outbox } from '@/services/sending/types';
import type { AccountData, Sync } from '@/services/sync/types';
import type { History, Timelines } from '@/services/timeline/types';
import type { Clock } from '@/utils/clock';
import type { Observable } from '@/utils/Observable';

export interface Account {
  userId: string;
  homeserverUrl: string;
  deviceId: string;
  isGuest: boolean;
}

export interface Credentials extends Account {
  accessToken: string;
}

/** All that the client takes from the device. */
export interface Environment {
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  clock: Clock;
  sqlite: Sqlite;
  secrets: SecretStore;
  /** Plain storage, for what is not secret. */
  preferences: SecretStore;
  network: Network;
  connectSocket: ConnectSocket;
  /** What a new device is called on the server. */
  deviceName: string;
  /** Where this app is served, if it runs in a browser. */
  webAppUrl?: string;
  randomBytes(length: number): Uint8Array;
  /** Gets failures of background work, which has no caller to throw to. */
  reportError(error: unknown): void;
}

/** `expired` is the standard's soft logout: data and keys wait for the same user to sign in again. */
export type SessionStatus = 'active' | 'expired' | 'signedOut' | 'closed';

export interface Lifecycle {
  /** Reads from the device, before the session is handed out. Must work offline. */
  load?(): Promise<void>;
  /** Begins background work, once everything has loaded. */
  start?(): void;
  /** Ends it. The database is still open. */
  stop?(): void | Promise<void>;
  /** At sign-out, after `stop`: removes whatever is kept outside the database. */
  wipe?(): Promise<void>;
}

/** One signed-in account. Features are built on this, and screens get a `Session`. */
export interface SessionCore {
  readonly account: Account;
  /** Unique to this account and device, and safe in a file name. */
  readonly storageId: string;
  /** 32 random bytes as hex, kept in secure storage until sign-out, for encrypting at rest. */
  readonly storageKey: string;
  readonly env: Environment;
  readonly status: Observable<SessionStatus>;
  /** Aborts when the session begins to close. */
  readonly signal: AbortSignal;
  readonly network: Observable<NetworkState>;
  readonly http: Http;
  readonly db: Database;
  readonly sync: Sync;
  readonly accountData: AccountData;
  readonly events: Events;
  readonly rooms: Rooms;
  readonly members: Members;
  readonly typing: Typing;
  readonly receipts: Receipts;
  readonly timelines: Timelines;
  readonly history: History;
  readonly outbox: Outbox;
  readonly realtime: Realtime;
  /** Has a feature loaded, started and stopped with the session. */
  use<Feature extends Lifecycle>(feature: Feature): Feature;
  /** Lets work run unawaited. Its failure is reported, unless the link is down or the session over. */
  background(work: Promise<unknown>): void;
  /** Ignores a revoked token until the function returned is called, while the token is being replaced. */
  holdSignOut(): () => void;
  /** Stops all work and keeps all data. */
  close(): Promise<void>;
  /** Ends the session on the server if it can be reached, and wipes the account from the device. */
  signOut(): Promise<void>;
}

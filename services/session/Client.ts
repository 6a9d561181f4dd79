import type { Database } from '@/database/Database';
import type { NetworkState } from '@/platform/network/types';
import { EventStore } from '@/services/events/EventStore';
import { isTransient } from '@/services/http/errors';
import { HttpClient } from '@/services/http/HttpClient';
import { RealtimeLink } from '@/services/realtime/RealtimeLink';
import { MemberStore } from '@/services/rooms/MemberStore';
import { ReceiptStore } from '@/services/rooms/ReceiptStore';
import { RoomStore } from '@/services/rooms/RoomStore';
import { TypingStore } from '@/services/rooms/TypingStore';
import { SendQueue } from '@/services/sending/SendQueue';
import { AccountDataStore } from '@/services/sync/AccountDataStore';
import { SyncLoop } from '@/services/sync/SyncLoop';
import { HistoryStore } from '@/services/timeline/HistoryStore';
import { TimelineRegistry } from '@/services/timeline/TimelineRegistry';
import { ObservableValue } from '@/utils/Observable';
import type {
  Account,
  Credentials,
  Environment,
  Lifecycle,
  SessionCore,
  SessionStatus,
} from './types';

const LOGOUT_TIMEOUT_MS = 5000;

export interface ClientStorage {
  db: Database;
  storageId: string;
  storageKey: string;
  /** Drops the token, and keeps the rest. */
  expire(): Promise<void>;
  /** Removes the closed database, the account and its secrets. */
  erase(): Promise<void>;
}

/** Wires one account's parts together. They reach one another through it, never at construction. */
export class Client implements SessionCore {
  readonly account: Account;
  readonly storageId: string;
  readonly storageKey: string;
  readonly db: Database;
  readonly http: HttpClient;
  readonly outbox: SendQueue;
  readonly realtime: RealtimeLink;
  readonly status = new ObservableValue<SessionStatus>('active');
  readonly network = new ObservableValue<NetworkState>({ connected: true, metered: false });
  readonly sync: SyncLoop = new SyncLoop(this);
  readonly accountData: AccountDataStore = new AccountDataStore(this);
  readonly events: EventStore = new EventStore(this);
  readonly rooms: RoomStore = new RoomStore(this);
  readonly members: MemberStore = new MemberStore(this);
  readonly typing: TypingStore = new TypingStore(this);
  readonly receipts: ReceiptStore = new ReceiptStore(this);
  readonly timelines: TimelineRegistry = new TimelineRegistry(this);
  readonly history: HistoryStore = new HistoryStore(this);

  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private readonly parts: Lifecycle[];
  private holds = 0;
  private ending?: Promise<void>;

  constructor(
    readonly env: Environment,
    { accessToken, ...account }: Credentials,
    private readonly storage: ClientStorage,
  ) {
    this.account = account;
    this.db = storage.db;
    this.storageId = storage.storageId;
    this.storageKey = storage.storageKey;
    this.http = new HttpClient(env, account.homeserverUrl, {
      accessToken,
      signal: this.signal,
      onUnauthorised: (isSoft) => {
        if (this.holds === 0) this.end(isSoft ? 'expired' : 'signedOut').catch(env.reportError);
      },
    });
    this.outbox = new SendQueue(this);
    this.realtime = new RealtimeLink(this, accessToken);
    this.parts = [
      this.accountData,
      this.rooms,
      this.outbox,
      this.timelines,
      this.typing,
      this.receipts,
      this.realtime,
      this.sync,
    ];
  }

  use<Feature extends Lifecycle>(feature: Feature): Feature {
    this.parts.push(feature);
    return feature;
  }

  async open(): Promise<void> {
    // The first sync needs this, and reports it if it fails. It travels while the database is read.
    this.http.serverInfo().catch(() => undefined);
    for (const part of this.parts) await part.load?.();
    const unwatch = this.env.network.watch((state) => {
      const { connected, metered } = this.network.get();
      if (state.connected !== connected || state.metered !== metered) this.network.set(state);
    });
    this.signal.addEventListener('abort', unwatch);
    for (const part of this.parts) part.start?.();
  }

  background(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      if (!this.signal.aborted && !isTransient(error)) this.env.reportError(error);
    });
  }

  holdSignOut(): () => void {
    this.holds++;
    return () => void this.holds--;
  }

  close(): Promise<void> {
    return this.end('closed');
  }

  async signOut(): Promise<void> {
    const logout = this.http.request('POST', '/logout', {
      timeoutMs: LOGOUT_TIMEOUT_MS,
      noRetry: true,
    });
    await logout.catch(() => undefined);
    await this.end('signedOut');
  }

  private end(status: SessionStatus): Promise<void> {
    this.ending ??= this.shutDown(status).finally(() => this.status.set(status));
    return this.ending;
  }

  private async shutDown(status: SessionStatus): Promise<void> {
    this.controller.abort();
    await this.onEveryPart('stop');
    if (status === 'signedOut') await this.onEveryPart('wipe');
    await this.db.close();
    if (status === 'signedOut') await this.storage.erase();
    if (status === 'expired') await this.storage.expire();
  }

  /** One part's failure must not leave the others running, or the account on the device. */
  private async onEveryPart(step: 'stop' | 'wipe'): Promise<void> {
    await Promise.all(
      this.parts.map((part) => (async () => part[step]?.())().catch(this.env.reportError)),
    );
  }
}

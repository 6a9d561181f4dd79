import { perServer } from '@/server/Homeserver';
import type { Database } from '@/server/storage/Database';
import { migration } from '@/server/storage/migration';

/** How many stream positions are remembered: at least this, and at most twice this. */
const SPAN = 20_000;

/** The subject of the kinds that are not told apart by room or user. */
export const ANYONE = '';

/** For each kind of change, whom it concerns and where it is stored. */
const SOURCES = {
  events: 'room_id AS subject, position FROM events WHERE',
  // Worded so that it is found by position, and not through the index of all redactions.
  redactions: "room_id, position FROM events WHERE COALESCE(redacts, '') <> '' AND",
  state: 'room_id, position FROM state_changes WHERE',
  receipts: 'room_id, position FROM receipts WHERE',
  ownReceipts: 'user_id, position FROM receipts WHERE',
  memberships: 'user_id, position FROM memberships WHERE',
  accountData: 'user_id, position FROM account_data WHERE',
  inbox: 'user_id, position FROM to_device_messages WHERE',
  keyStock: 'user_id, position FROM key_stock_changes WHERE',
  signatures: 'signer_id, position FROM user_signatures WHERE',
  deviceKeys: `'${ANYONE}', position FROM key_changes WHERE`,
  presence: `'${ANYONE}', position FROM presence WHERE`,
};
export type ChangeKind = keyof typeof SOURCES;

const KINDS = Object.keys(SOURCES) as ChangeKind[];
const SELECT_CHANGES = KINDS.map(
  (kind, index) => `SELECT ${index} AS kind, ${SOURCES[kind]} position > ?`,
).join(' UNION ALL ');

export const indexChanges = migration('Sync1790000000620', () => [
  'CREATE INDEX memberships_changes ON memberships (user_id, position)',
  'CREATE INDEX memberships_in_stream ON memberships (position)',
  'CREATE INDEX state_changes_in_stream ON state_changes (position)',
  'CREATE INDEX account_data_in_stream ON account_data (position)',
  'CREATE INDEX to_device_messages_in_stream ON to_device_messages (position)',
  'CREATE INDEX user_signatures_in_stream ON user_signatures (position)',
]);

/**
 * Who and what changed lately, so that a sync asks the database only about those. It follows the
 * stream's own tables, once for all of a node's polls, so it is exact whichever node wrote.
 */
export class RecentChanges {
  /** Every change after `horizon`, up to `upTo`, is known. */
  private horizon = Number.MIN_SAFE_INTEGER;
  private upTo = Number.MIN_SAFE_INTEGER;
  private readonly newest = Object.fromEntries(KINDS.map((kind) => [kind, new Map()])) as Record<
    ChangeKind,
    Map<string, number>
  >;
  /** The room of each event and receipt, by position. */
  private readonly rooms = new Map<number, string>();
  private reading: Promise<void> | undefined;

  constructor(
    private readonly db: Pick<Database, 'all' | 'position'>,
    private readonly span = SPAN,
  ) {}

  /** Resolves to the newest committed position. The other methods then answer up to there. */
  async catchUp(): Promise<number> {
    const position = await this.db.position();
    while (this.upTo < position) {
      await (this.reading ??= this.read(position).finally(() => (this.reading = undefined)));
    }
    return this.upTo;
  }

  async reaches(position: number): Promise<boolean> {
    return position <= this.upTo || position <= (await this.catchUp());
  }

  /** No change of this kind to `subject` lies after the position that this gives. */
  lastChange(kind: ChangeKind, subject: string): number {
    return this.newest[kind].get(subject) ?? this.horizon;
  }

  /** The same for all that a user's view of a room is read from. */
  lastChangeOfView(userId: string, roomId: string): number {
    return Math.max(this.lastChange('state', roomId), this.lastChange('accountData', userId));
  }

  /** False only if it is certain that there was no such change after `position`. */
  since(position: number, kind: ChangeKind, subject: string): boolean {
    return this.lastChange(kind, subject) > position;
  }

  /** Those of `among` with events or receipts after `position`; undefined if that is too long ago. */
  activeRooms(position: number, among: ReadonlyMap<string, unknown>): string[] | undefined {
    if (position < this.horizon) return undefined;
    if (among.size < this.upTo - position) {
      return [...among.keys()].filter(
        (id) => this.since(position, 'events', id) || this.since(position, 'receipts', id),
      );
    }
    const active = new Set<string>();
    for (let at = position + 1; at <= this.upTo; at++) {
      const roomId = this.rooms.get(at);
      if (roomId && among.has(roomId)) active.add(roomId);
    }
    return [...active];
  }

  private async read(upTo: number): Promise<void> {
    if (upTo - this.upTo > this.span) this.forget(upTo);
    else {
      // With no upper bound, since a row that changed again has only its newer position.
      const changes = await this.db.all<{ kind: number; subject: string; position: number }>(
        SELECT_CHANGES,
        KINDS.map(() => this.upTo),
      );
      for (const { kind, subject, position } of changes) {
        this.note(KINDS[kind] as ChangeKind, subject, position);
      }
      if (upTo - this.horizon > 2 * this.span) this.forget(upTo - this.span);
    }
    this.upTo = upTo;
  }

  private note(kind: ChangeKind, subject: string, position: number): void {
    if (position > this.lastChange(kind, subject)) this.newest[kind].set(subject, position);
    if (kind === 'events' || kind === 'receipts') this.rooms.set(position, subject);
  }

  private forget(horizon: number): void {
    this.horizon = horizon;
    for (const newest of Object.values(this.newest)) {
      for (const [subject, position] of newest) if (position <= horizon) newest.delete(subject);
    }
    for (const position of this.rooms.keys()) if (position <= horizon) this.rooms.delete(position);
  }
}

export const recentChangesOf = perServer((server) => new RecentChanges(server.db));

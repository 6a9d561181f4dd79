import { SEARCH_KEYS } from '@/protocol/search/document';
import { TOKENISER_VERSION } from '@/protocol/search/tokenise';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { findEvents, selectEvents } from '@/server/rooms/events/storedEvents';
import { eventStored } from '@/server/rooms/hooks';
import type { Sql, Transaction } from '@/server/storage/sql';
import { indexEvents } from './indexEvents';
import { searchIndexOf } from './searchIndex';

const BATCH = 500;
const GATHER_MS = 1000;

/** Every event from `lowest` to `highest` is indexed; `first` and `last` bound all that exist. */
interface Progress {
  lowest: number;
  highest: number;
  first: number;
  last: number;
}

async function readProgress(sql: Sql): Promise<Progress> {
  const progress = await sql.get<Progress>(
    `SELECT lowest, highest, COALESCE((SELECT MIN(position) FROM events), lowest) AS first,
       COALESCE((SELECT MAX(position) FROM events), highest) AS last FROM search_progress`,
  );
  if (!progress) throw new Error('The search index has lost its progress row.');
  return progress;
}

/** New events first, then those that backfill has put below the stream's start. */
async function indexBatch(tx: Transaction): Promise<void> {
  const { lowest, highest, first, last } = await readProgress(tx);
  const upwards = highest < last;
  const positions = await tx.all<{ position: number }>(
    upwards
      ? 'SELECT position FROM events WHERE position > ? ORDER BY position LIMIT ?'
      : 'SELECT position FROM events WHERE position < ? ORDER BY position DESC LIMIT ?',
    [upwards ? highest : lowest, BATCH],
  );
  const reached = positions.at(-1)?.position ?? first;
  const events = await selectEvents(
    tx,
    `WHERE e.position BETWEEN ? AND ? AND e.status = 'timeline' AND e.type IN (?) ORDER BY e.position`,
    [upwards ? highest + 1 : reached, upwards ? reached : lowest - 1, Object.keys(SEARCH_KEYS)],
  );
  await indexEvents(tx, events);
  await tx.run(`UPDATE search_progress SET ${upwards ? 'highest' : 'lowest'} = ?`, [reached]);
}

/**
 * Follows the event stream in batches, so a send costs no indexing, and a search first waits for
 * whatever was sent before it. Only a deletion touches the index in its own transaction.
 */
class Indexer {
  private timer?: NodeJS.Timeout;
  private background: Promise<void> = Promise.resolve();
  // At start too, in case the last run ended between a deletion and its scrub.
  private logHoldsErasedText = true;

  constructor(private readonly server: Homeserver) {}

  async start(): Promise<void> {
    await this.server.db.write(async (tx) => {
      const outdated = await tx.run(
        'UPDATE search_progress SET tokeniser = ?, lowest = 1, highest = 0 WHERE tokeniser <> ?',
        [TOKENISER_VERSION, TOKENISER_VERSION],
      );
      if (outdated) await searchIndexOf(tx).clearIndex(tx);
    });
    eventStored.on(this.server, async (tx, { erased }) => {
      if (erased.length > 0) {
        const ids = erased.map(
          (event) => (event.relType === 'm.replace' && event.relatesTo) || event.eventId,
        );
        await indexEvents(tx, await findEvents(tx, ids));
        tx.afterCommit(() => (this.logHoldsErasedText = true));
      }
      this.schedule();
    });
    this.schedule();
  }

  async stop(): Promise<void> {
    clearTimeout(this.timer);
    await this.background;
  }

  /** Resolves once all that is committed now can be found. */
  async catchUp(): Promise<void> {
    const { db, stopping } = this.server;
    const goal = await readProgress(db);
    let done = goal;
    while ((done.highest < goal.last || done.lowest > goal.first) && !stopping.aborted) {
      await db.write(indexBatch);
      done = await readProgress(db);
    }
  }

  private schedule(): void {
    if (this.timer || this.server.stopping.aborted) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.background = this.background
        .then(() => this.tidy())
        // The whole error would carry the statement's parameters, which are users' words.
        .catch(({ stack }: Error) => this.server.log.error({ stack }, 'Indexing failed'));
    }, GATHER_MS);
  }

  private async tidy(): Promise<void> {
    if (this.logHoldsErasedText) {
      this.logHoldsErasedText = false;
      await this.server.db.scrub();
    }
    await this.catchUp();
  }
}

export const indexerOf = perServer((server) => new Indexer(server));

import { SEARCH_KEYS } from '@/protocol/search/document';
import { TOKENISER_VERSION } from '@/protocol/search/tokenise';
import { selectEvents } from '@/server/rooms/events/storedEvents';
import type { Database } from '@/server/storage/Database';
import type { Sql, Transaction } from '@/server/storage/sql';
import { indexEvents } from './indexEvents';
import { searchIndexOf } from './searchIndex';

const BATCH = 500;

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

/** Starts afresh if another tokeniser made the index. */
export async function dropOutdatedIndex(tx: Transaction): Promise<void> {
  const outdated = await tx.run(
    'UPDATE search_progress SET tokeniser = ?, lowest = 1, highest = 0 WHERE tokeniser <> ?',
    [TOKENISER_VERSION, TOKENISER_VERSION],
  );
  if (outdated) await searchIndexOf(tx).clearIndex(tx);
}

/** Resolves once all that is committed now can be found. */
export async function completeIndex(db: Database, stopping?: AbortSignal): Promise<void> {
  const goal = await readProgress(db);
  let done = goal;
  while ((done.highest < goal.last || done.lowest > goal.first) && !stopping?.aborted) {
    await db.write(indexBatch);
    done = await readProgress(db);
  }
}

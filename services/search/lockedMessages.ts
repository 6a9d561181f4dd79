import type { SessionCore } from '@/services/session/types';
import { sleep } from '@/utils/clock';
import { ObservableValue, type Observable } from '@/utils/Observable';

const RECOUNT_MS = 500;

/** For each room, how many stored messages no search can reach for want of their keys. */
export function watchLockedMessages(core: SessionCore): Observable<ReadonlyMap<string, number>> {
  const counts = new ObservableValue<ReadonlyMap<string, number>>(new Map());
  let scheduled = false;

  async function count(): Promise<void> {
    const rows = await core.db.all<{ roomId: string; count: number }>(
      'SELECT room_id AS roomId, COUNT(*) AS count FROM events WHERE undecrypted = 1 GROUP BY room_id',
    );
    counts.set(new Map(rows.map((row) => [row.roomId, row.count])));
  }

  async function countSoon(): Promise<void> {
    scheduled = true;
    await sleep(core.env.clock, RECOUNT_MS, core.signal);
    scheduled = false;
    await count();
  }

  core.events.observe({
    onEvents(tx, { stored, changed, erased }) {
      const matters =
        changed.length > 0 ||
        [...stored, ...erased].some((event) => event.decryption?.ok === false);
      tx.afterCommit(() => {
        if (matters && counts.isObserved && !scheduled) core.background(countSoon());
      });
    },
  });
  return {
    get: counts.get,
    subscribe(listener) {
      core.background(count());
      return counts.subscribe(listener);
    },
  };
}

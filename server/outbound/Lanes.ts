import { MatrixError } from '@/protocol/MatrixError';
import { Broadcast } from '@/server/cluster/Broadcast';
import { queueDutyOf } from '@/server/cluster/QueueDuty';
import type { Homeserver } from '@/server/Homeserver';
import type { Transaction } from '@/server/storage/sql';

const FIRST_RETRY_MS = 1000;

interface Lane {
  /** It was woken since its last step began. */
  hasNews: boolean;
  /** Ends the present wait between tries, if there is one. */
  retryNow?: () => void;
  done?: Promise<void>;
}

interface Work {
  /** For the log. No two may share one. */
  name: string;
  longestWaitMs: number;
  /** The keys that may have work left from before this node came on duty. */
  waiting?(): Promise<string[]>;
  /** Resolves to whether more may be waiting. If it throws, it runs again after a growing wait. */
  step(key: string): Promise<boolean>;
}

/**
 * Works off queues, one step at a time in each, so that a stuck one delays no other. Any node may
 * add to them, and the one on duty does the work.
 */
export class Lanes {
  private readonly lanes = new Map<string, Lane>();
  private readonly woken: Broadcast<string>;
  private readonly hurried: Broadcast<string>;

  constructor(
    private readonly server: Homeserver,
    private readonly work: Work,
  ) {
    this.woken = new Broadcast(`wake ${work.name}`);
    this.hurried = new Broadcast(`hurry ${work.name}`);
  }

  start(): Promise<void> {
    this.woken.on(this.server, (key) => this.wake(key));
    this.hurried.on(this.server, (key) => this.lanes.get(key)?.retryNow?.());
    return queueDutyOf(this.server).whenOurs(async () => {
      for (const key of (await this.work.waiting?.()) ?? []) this.wake(key);
    });
  }

  wakeOnCommit(tx: Transaction, key: string): void {
    this.woken.sendOnCommit(this.server, tx, key);
  }

  /** Does nothing on a node that is not on duty. */
  wake(key: string): void {
    if (!queueDutyOf(this.server).isOurs) return;
    const lane = this.lanes.get(key) ?? { hasNews: true };
    this.lanes.set(key, lane);
    lane.hasNews = true;
    lane.done ??= this.drain(key, lane);
  }

  /** For when there is a sign that the other end is up again. */
  retryNow(key: string): void {
    if (queueDutyOf(this.server).isOurs) this.lanes.get(key)?.retryNow?.();
    else this.hurried.send(this.server, key);
  }

  async stop(): Promise<void> {
    const lanes = [...this.lanes.values()];
    for (const lane of lanes) lane.retryNow?.();
    await Promise.all(lanes.flatMap((lane) => lane.done ?? []));
  }

  private async drain(key: string, lane: Lane): Promise<void> {
    const { stopping, log } = this.server;
    let delay = FIRST_RETRY_MS;
    while (lane.hasNews && queueDutyOf(this.server).isOurs) {
      lane.hasNews = false;
      try {
        if (await this.work.step(key)) lane.hasNews = true;
        delay = FIRST_RETRY_MS;
      } catch (error) {
        const level = error instanceof MatrixError ? 'info' : 'error';
        log[level]({ key, reason: (error as Error).message }, `${this.work.name} failed`);
        lane.hasNews = true;
        if (!stopping.aborted) await pause(lane, delay);
        delay = Math.min(delay * 2, this.work.longestWaitMs);
      }
    }
    this.lanes.delete(key);
  }
}

function pause(lane: Lane, delay: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => lane.retryNow?.(), delay);
    lane.retryNow = () => {
      clearTimeout(timer);
      lane.retryNow = undefined;
      resolve();
    };
  });
}

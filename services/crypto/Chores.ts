import { isTransient } from '@/services/http/errors';
import type { SessionCore } from '@/services/session/types';

const FIRST_RETRY_MS = 5_000;
const LAST_RETRY_MS = 3_600_000;

interface Chore {
  work(): Promise<void>;
  due: boolean;
  running: boolean;
  failures: number;
  cancelRetry?(): void;
}

/**
 * Background work that finds what it has to do in the database, so none is lost with the app.
 * Each chore runs after the first sync and whenever it is prompted, never twice at once, and
 * again after a failure.
 */
export class Chores {
  private readonly chores: Chore[] = [];
  private readonly timers = new Set<() => void>();
  private hasSynced = false;

  constructor(private readonly core: SessionCore) {
    core.signal.addEventListener('abort', () => this.timers.forEach((cancel) => cancel()));
  }

  /** Returns the function that prompts it. */
  add(work: () => Promise<void>): () => void {
    const chore = { work, due: true, running: false, failures: 0 };
    this.chores.push(chore);
    return () => this.prompt(chore);
  }

  /** Calls back later, unless it is cancelled or the session has closed by then. */
  later(ms: number, callback: () => void): () => void {
    const cancel = (): void => {
      stop();
      this.timers.delete(cancel);
    };
    const stop = this.core.env.clock.after(ms, () => {
      cancel();
      callback();
    });
    if (this.core.signal.aborted) stop();
    else this.timers.add(cancel);
    return cancel;
  }

  afterSync(): void {
    this.hasSynced = true;
    for (const chore of this.chores) this.begin(chore);
  }

  private prompt(chore: Chore): void {
    chore.due = true;
    this.begin(chore);
  }

  private begin(chore: Chore): void {
    const { account, signal } = this.core;
    if (!chore.due || chore.running || !this.hasSynced || signal.aborted || account.isGuest) return;
    this.core.background(this.run(chore));
  }

  private async run(chore: Chore): Promise<void> {
    chore.running = true;
    chore.due = false;
    chore.cancelRetry?.();
    try {
      await chore.work();
      chore.failures = 0;
    } catch (error) {
      // The next sync shows that the link is back. A refusal only waits out its pause.
      chore.due ||= isTransient(error);
      const pause = Math.min(FIRST_RETRY_MS * 2 ** chore.failures++, LAST_RETRY_MS);
      chore.cancelRetry = this.later(pause, () => this.prompt(chore));
      throw error;
    } finally {
      chore.running = false;
    }
    this.begin(chore);
  }
}

import type { SessionCore } from '@/services/session/types';

const RETRY_MS = 5_000;

interface Chore {
  work(): Promise<void>;
  due: boolean;
  running: boolean;
}

/**
 * Background work that finds what it has to do in the database, so none is lost with the app.
 * Each chore runs after the first sync and whenever it is prompted, never twice at once, and
 * again after a failure.
 */
export class Chores {
  private readonly chores: Chore[] = [];
  private online = false;

  constructor(private readonly core: SessionCore) {}

  /** Returns the function that prompts it. */
  add(work: () => Promise<void>): () => void {
    const chore = { work, due: true, running: false };
    this.chores.push(chore);
    return () => {
      chore.due = true;
      this.begin(chore);
    };
  }

  /** Calls back later, unless the session has closed by then. */
  later(ms: number, callback: () => void): void {
    const { signal, env } = this.core;
    if (signal.aborted) return;
    const cancel = env.clock.after(ms, () => {
      signal.removeEventListener('abort', cancel);
      callback();
    });
    signal.addEventListener('abort', cancel);
  }

  afterSync(): void {
    this.online = true;
    for (const chore of this.chores) this.begin(chore);
  }

  private begin(chore: Chore): void {
    const { account, signal } = this.core;
    if (!chore.due || chore.running || !this.online || signal.aborted || account.isGuest) return;
    this.core.background(this.run(chore));
  }

  private async run(chore: Chore): Promise<void> {
    chore.running = true;
    chore.due = false;
    try {
      await chore.work();
    } catch (error) {
      chore.due = true;
      this.later(
        RETRY_MS,
        () => this.core.sync.status.get().connection === 'online' && this.begin(chore),
      );
      throw error;
    } finally {
      chore.running = false;
    }
    this.begin(chore);
  }
}

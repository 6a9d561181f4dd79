import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Transaction } from './sql';
import { readPosition } from './stream';
import type { SqliteConnection } from './SqliteConnection';
import { MatrixError } from '@/protocol/MatrixError';

const MAX_GROUP = 256;
const MAX_WAITING = 20_000;

interface Job {
  work(tx: Transaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs write jobs one at a time and commits them in groups, so that one flush to disk serves all
 * who were waiting. A savepoint around each job keeps its failure from touching the others.
 */
export class Writer {
  private readonly waiting: Job[] = [];
  private readonly chores: (() => Promise<void>)[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly connection: SqliteConnection,
    private readonly reader: SqliteConnection,
    private readonly onHookError: (error: unknown) => void,
  ) {}

  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.waiting.length >= MAX_WAITING) {
        throw new MatrixError(503, 'M_LIMIT_EXCEEDED', 'The server is too busy. Try again soon.', {
          retry_after_ms: 1000,
        });
      }
      this.waiting.push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  /** Runs `work` with no transaction open on either connection. */
  betweenGroups(work: () => Promise<unknown>): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.chores.push(() => {
        this.reader.releaseSnapshot();
        return work().then(resolve, reject);
      });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    while (this.draining) await this.draining;
  }

  private async drain(): Promise<void> {
    do {
      // Requests that have already arrived get the chance to join the group.
      await nextTurn();
      await this.commitGroup(this.waiting.splice(0, MAX_GROUP));
      for (const chore of this.chores.splice(0)) await chore();
    } while (this.waiting.length + this.chores.length > 0);
    this.draining = undefined;
  }

  private async commitGroup(group: Job[]): Promise<void> {
    const outcomes: (() => void)[] = [];
    try {
      await this.connection.run('BEGIN IMMEDIATE');
      for (const job of group) outcomes.push(await this.attempt(job));
      this.reader.releaseSnapshot();
      await this.connection.run('COMMIT');
    } catch (error) {
      if (this.connection.inTransaction) await this.connection.run('ROLLBACK');
      for (const job of group) job.reject(error);
      return;
    }
    for (const announce of outcomes) announce();
  }

  /** Resolves to the function that tells the job's outcome, once the group has committed. */
  private async attempt(job: Job): Promise<() => void> {
    const hooks: (() => void)[] = [];
    await this.connection.run('SAVEPOINT job');
    try {
      const result = await job.work(this.transaction(hooks));
      await this.connection.run('RELEASE job');
      return () => {
        for (const hook of hooks) this.runHook(hook);
        job.resolve(result);
      };
    } catch (error) {
      if (!this.connection.inTransaction) throw error;
      await this.connection.run('ROLLBACK TO job');
      await this.connection.run('RELEASE job');
      return () => job.reject(error);
    }
  }

  private runHook(hook: () => void): void {
    try {
      hook();
    } catch (error) {
      this.onHookError(error);
    }
  }

  private transaction(hooks: (() => void)[]): Transaction {
    const { connection } = this;
    return {
      all: (sql, params) => connection.all(sql, params),
      get: (sql, params) => connection.get(sql, params),
      run: (sql, params) => connection.run(sql, params),
      repository: (entity) => connection.repository(entity),
      afterCommit: (hook) => hooks.push(hook),
      async nextPosition(count = 1) {
        await connection.run('UPDATE stream SET position = position + ?', [count]);
        return readPosition(connection);
      },
    };
  }
}

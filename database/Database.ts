import type { SqlConnection, SqlValue } from '@/platform/sqlite/types';
import { SerialQueue } from '@/utils/SerialQueue';
import { BufferedConnection } from './BufferedConnection';
import { migrate } from './migrate';

export interface Reader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  get<Row>(sql: string, params?: SqlValue[]): Promise<Row | undefined>;
}

export interface Transaction extends Reader {
  /** Not awaited: writes are sent together before the next read, and a failure fails the commit. */
  run(sql: string, params?: SqlValue[]): void;
  /** Runs after the commit and before any other job; never after a rollback. */
  afterCommit(hook: () => void): void;
}

/**
 * One account's database. It has one connection, so every write waits its turn in one queue.
 * `all` and `get` do not wait, and may see the rows of a write that is under way.
 */
export class Database implements Reader {
  private readonly queue = new SerialQueue();

  private constructor(
    private readonly connection: BufferedConnection,
    private readonly onHookError: (error: unknown) => void,
  ) {}

  static async open(sql: SqlConnection, onHookError: (error: unknown) => void): Promise<Database> {
    try {
      // Deleted messages must leave the disk, not only the tables.
      await sql.query('PRAGMA secure_delete = ON', []);
      await migrate(sql);
    } catch (error) {
      await sql.close();
      throw error;
    }
    return new Database(new BufferedConnection(sql), onHookError);
  }

  async all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return (await this.connection.query(sql, params)).rows as Row[];
  }

  async get<Row>(sql: string, params?: SqlValue[]): Promise<Row | undefined> {
    return (await this.all<Row>(sql, params))[0];
  }

  /** Several reads of one committed state. Never await `read` or `write` inside either. */
  read<Result>(job: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.queue.run(() => job(this));
  }

  /** A read that the user is waiting to see. It goes ahead of every job that has not begun. */
  readUrgently<Result>(job: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.queue.run(() => job(this), { urgent: true });
  }

  /** One transaction. Nothing inside may wait on the network. */
  write<Result>(job: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.queue.run(async () => {
      const hooks: (() => void)[] = [];
      const result = await this.connection.transaction(async () =>
        job({
          all: (sql, params) => this.all(sql, params),
          get: (sql, params) => this.get(sql, params),
          run: (sql, params = []) => this.connection.hold(sql, params),
          afterCommit: (hook) => hooks.push(hook),
        }),
      );
      for (const hook of hooks) {
        try {
          hook();
        } catch (error) {
          this.onHookError(error);
        }
      }
      return result;
    });
  }

  close(): Promise<void> {
    return this.queue.run(() => this.connection.close());
  }
}

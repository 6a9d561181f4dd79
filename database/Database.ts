import { DataSource, type EntityManager } from 'typeorm';
import type { SqlConnection, SqlValue } from '@/platform/sqlite/types';
import { SerialQueue } from '@/utils/SerialQueue';
import { BufferedConnection } from './BufferedConnection';
import { expoDriver } from './expoDriver';
import { migrate } from './migrate';
import { entities, migrations } from './schema';

export interface Reader {
  readonly manager: EntityManager;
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
 * `all`, `get` and `manager` do not wait, and may see the rows of a write that is under way.
 */
export class Database implements Reader {
  private readonly queue = new SerialQueue();

  private constructor(
    private readonly connection: BufferedConnection,
    private readonly source: DataSource,
    private readonly onHookError: (error: unknown) => void,
  ) {}

  static async open(sql: SqlConnection, onHookError: (error: unknown) => void): Promise<Database> {
    const connection = new BufferedConnection(sql);
    // Deleted messages must leave the disk, not only the tables.
    await connection.query('PRAGMA secure_delete = ON', []);
    const source = new DataSource({
      type: 'expo',
      database: 'account',
      driver: expoDriver(connection),
      entities,
      migrations,
    });
    await source.initialize();
    try {
      await migrate(source);
    } catch (error) {
      await source.destroy();
      throw error;
    }
    return new Database(connection, source, onHookError);
  }

  get manager(): EntityManager {
    return this.source.manager;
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
      const result = await this.source.transaction(async (manager) => {
        try {
          const value = await job({
            manager,
            all: (sql, params) => this.all(sql, params),
            get: (sql, params) => this.get(sql, params),
            run: (sql, params = []) => this.connection.hold(sql, params),
            afterCommit: (hook) => hooks.push(hook),
          });
          await this.connection.flush();
          return value;
        } finally {
          this.connection.discard();
        }
      });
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
    return this.queue.run(() => this.source.destroy());
  }
}

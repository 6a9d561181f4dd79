import type { EntityTarget, ObjectLiteral, Repository } from 'typeorm';
import { migrate, migration, type Schema } from './migration';
import type { Sql, SqlParam, Transaction } from './sql';
import { SqliteConnection } from './SqliteConnection';
import { readPosition } from './stream';
import { Writer } from './Writer';

const createStorage = migration('Storage1790000000000', () => [
  'CREATE TABLE stream (position BIGINT NOT NULL)',
  'INSERT INTO stream (position) VALUES (0)',
  'CREATE TABLE server_values (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
]);

/** Reads see only what has been committed. Every write goes through `write`. */
export class Database implements Sql {
  private constructor(
    private readonly reading: SqliteConnection,
    private readonly writing: SqliteConnection,
    private readonly writer: Writer,
  ) {}

  static async open(
    file: string,
    { entities, migrations }: Schema,
    onHookError: (error: unknown) => void,
  ): Promise<Database> {
    const schema = { entities, migrations: [createStorage, ...migrations] };
    const writing = await SqliteConnection.open(file, schema, 'write');
    try {
      await migrate(writing.dataSource);
    } catch (error) {
      await writing.dataSource.destroy();
      throw error;
    }
    const reading = await SqliteConnection.open(file, schema, 'read');
    return new Database(reading, writing, new Writer(writing, reading, onHookError));
  }

  all<Row>(sql: string, params?: readonly SqlParam[]): Promise<Row[]> {
    return this.reading.holdSnapshot().all(sql, params);
  }

  get<Row>(sql: string, params?: readonly SqlParam[]): Promise<Row | undefined> {
    return this.reading.holdSnapshot().get(sql, params);
  }

  repository<Entity extends ObjectLiteral>(entity: EntityTarget<Entity>): Repository<Entity> {
    return this.reading.repository(entity);
  }

  /** The newest committed stream position. */
  position(): Promise<number> {
    return readPosition(this);
  }

  /**
   * Resolves once the job is durable. Every other writer waits while it runs, so it must await
   * nothing but `tx`: no network, no password hashing, and never another `write`.
   */
  write<Result>(job: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.writer.write(job);
  }

  /** Empties the write-ahead log, which still holds the text of rows that were deleted. */
  async scrub(): Promise<void> {
    await this.writer.betweenGroups(() => this.writing.get('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  async close(): Promise<void> {
    await this.writer.idle();
    await this.reading.dataSource.destroy();
    await this.writing.dataSource.destroy();
  }
}

import 'reflect-metadata';
import type Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { DataSource, type EntityTarget, type ObjectLiteral, type Repository } from 'typeorm';
import type { Schema } from './migration';
import type { SqlParam, WritableSql } from './sql';

function bind(param: SqlParam): string | number | null {
  return typeof param === 'object' && param !== null ? JSON.stringify(param) : (param ?? null);
}

/** One SQLite connection, shared by TypeORM and by prepared statements. */
export class SqliteConnection implements WritableSql {
  private readonly statements = new LRUCache<string, Sqlite.Statement>({ max: 500 });

  private constructor(
    readonly dataSource: DataSource,
    private readonly handle: Sqlite.Database,
  ) {}

  static async open(
    file: string,
    schema: Schema,
    access: 'read' | 'write',
  ): Promise<SqliteConnection> {
    const dataSource = await new DataSource({
      type: 'better-sqlite3',
      database: file,
      readonly: access === 'read',
      enableWAL: access === 'write',
      ...schema,
    }).initialize();
    const handle = (await dataSource.createQueryRunner().connect()) as Sqlite.Database;
    handle.pragma('synchronous = FULL');
    // Savepoints journal to temporary files, and deleted text must not linger in free pages.
    handle.pragma('temp_store = MEMORY');
    handle.pragma('secure_delete = ON');
    return new SqliteConnection(dataSource, handle);
  }

  /** False also after an error, such as a full disk, that made SQLite abandon the transaction. */
  get inTransaction(): boolean {
    return this.handle.inTransaction;
  }

  async all<Row>(sql: string, params: readonly SqlParam[] = []): Promise<Row[]> {
    return this.prepare(sql).all(params.map(bind)) as Row[];
  }

  async get<Row>(sql: string, params: readonly SqlParam[] = []): Promise<Row | undefined> {
    return this.prepare(sql).get(params.map(bind)) as Row | undefined;
  }

  async run(sql: string, params: readonly SqlParam[] = []): Promise<number> {
    return this.prepare(sql).run(params.map(bind)).changes;
  }

  repository<Entity extends ObjectLiteral>(entity: EntityTarget<Entity>): Repository<Entity> {
    return this.dataSource.getRepository(entity);
  }

  private prepare(sql: string): Sqlite.Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      const withLists = sql.replaceAll('IN (?)', 'IN (SELECT value FROM json_each(?))');
      statement = this.handle.prepare(withLists);
      this.statements.set(sql, statement);
    }
    return statement;
  }
}

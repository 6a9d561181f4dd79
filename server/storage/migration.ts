import type { DataSource, EntitySchema, MigrationInterface, QueryRunner } from 'typeorm';
import { StartupError } from '@/server/StartupError';

export type Migration = new () => MigrationInterface;
export type EntityDefinition = EntitySchema | (new () => object);

export interface Schema {
  entities: EntityDefinition[];
  migrations: Migration[];
}

/** The few pieces of a table's definition that differ between databases. */
export interface Dialect {
  name: 'sqlite';
  /** The type of a 64-bit integer primary key that orders the table on disk. */
  rowKey: string;
  /** Follows `CREATE TABLE (…)` to store small rows in primary-key order. */
  clustered: string;
}

const SQLITE: Dialect = {
  name: 'sqlite',
  rowKey: 'INTEGER PRIMARY KEY',
  clustered: 'WITHOUT ROWID',
};

/** `name` ends in the 13-digit time by which TypeORM orders migrations. */
export function migration(name: string, statements: (dialect: Dialect) => string[]): Migration {
  return class implements MigrationInterface {
    name = name;

    async up(runner: QueryRunner): Promise<void> {
      for (const statement of statements(SQLITE)) await runner.query(statement);
    }

    down(): Promise<void> {
      return Promise.reject(new Error('Migrations only run forwards. Restore a backup instead.'));
    }
  };
}

export async function migrate(dataSource: DataSource): Promise<void> {
  if (await dataSource.createQueryRunner().hasTable('migrations')) {
    const known = new Set(dataSource.migrations.map(({ name }) => name));
    const applied = await dataSource.query<{ name: string }[]>('SELECT name FROM migrations');
    const unknown = applied.find(({ name }) => !known.has(name));
    if (unknown) {
      throw new StartupError(
        `The database was written by a newer release (${unknown.name}). Upgrade Parley, or restore a backup.`,
      );
    }
  }
  await dataSource.runMigrations({ transaction: 'all' });
}

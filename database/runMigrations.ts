import { DataSource } from 'typeorm';
import type { SqlConnection, SqlValue } from '@/platform/sqlite/types';
import { migrations } from './schema';

/** The part of expo-sqlite's API that TypeORM's Expo driver calls, over any platform's SQLite. */
function expoDriver(connection: SqlConnection): object {
  const database = {
    runAsync: (sql: string) => connection.query(sql, []),
    prepareAsync: async (sql: string) => ({
      finalizeAsync: async () => undefined,
      async executeAsync(params: SqlValue[] = []) {
        const { rows, ...counts } = await connection.query(sql, params);
        return { ...counts, getAllAsync: async () => rows };
      },
    }),
  };
  return { openDatabaseAsync: async () => database };
}

/** Runs the pending migrations in one transaction, and leaves the connection open. */
export async function runMigrations(connection: SqlConnection): Promise<void> {
  const driver = expoDriver(connection);
  const source = new DataSource({ type: 'expo', database: 'account', driver, migrations });
  await (await source.initialize()).runMigrations();
}

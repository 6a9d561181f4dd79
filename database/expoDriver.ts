import type { SqlValue } from '@/platform/sqlite/types';
import type { BufferedConnection } from './BufferedConnection';

/** The part of expo-sqlite's API that TypeORM's Expo driver calls, over any platform's SQLite. */
export function expoDriver(connection: BufferedConnection): object {
  const database = {
    runAsync: (sql: string) => connection.query(sql, []),
    closeAsync: () => connection.close(),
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

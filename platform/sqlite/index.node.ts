import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { SqlConnection, Sqlite, SqlResult, SqlValue } from './types';

function connect(path: string): SqlConnection {
  const database = new BetterSqlite(path);
  database.pragma('journal_mode = WAL');
  const statements = new LRUCache<string, BetterSqlite.Statement>({
    max: 200,
    memoMethod: (sql) => database.prepare(sql),
  });
  // Every number is bound as a float, as on iOS. Android and the web bind whole ones as integers.
  function execute(sql: string, params: SqlValue[]): SqlResult {
    const statement = statements.memo(sql);
    if (statement.reader) return { rows: statement.all(params), changes: 0, lastInsertRowId: 0 };
    const { changes, lastInsertRowid } = statement.run(params);
    return { rows: [], changes, lastInsertRowId: Number(lastInsertRowid) };
  }
  return {
    query: async (sql, params) => execute(sql, params),
    batch: async (batch) => batch.forEach(({ sql, params }) => execute(sql, params)),
    close: async () => void database.close(),
  };
}

export function sqliteIn(directory: string): Sqlite {
  return {
    open: async (name) => connect(join(directory, name)),
    async remove(name) {
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(join(directory, name + suffix), { force: true });
      }
    },
  };
}

/** Keeps nothing once closed. Use `sqliteIn` for files. */
export const sqlite: Sqlite = {
  open: async () => connect(':memory:'),
  remove: async () => undefined,
};

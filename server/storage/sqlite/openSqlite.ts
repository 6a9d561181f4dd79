import type { Engine } from '@/server/storage/Engine';
import { NO_HINTS } from '@/server/storage/hints';
import { migrate, type Schema } from '@/server/storage/migration';
import { readPosition } from '@/server/storage/stream';
import { SqliteConnection } from './SqliteConnection';

export async function openSqlite(file: string, schema: Schema): Promise<Engine> {
  const writing = await SqliteConnection.open(file, schema, 'write');
  try {
    await migrate(writing.dataSource);
  } catch (error) {
    await writing.dataSource.destroy();
    throw error;
  }
  const reading = await SqliteConnection.open(file, schema, 'read');
  const { dialect } = writing;
  const control = async (statement: string): Promise<void> => void (await writing.run(statement));

  return {
    reader: {
      dialect,
      all: (sql, params) => reading.holdSnapshot().all(sql, params),
      get: (sql, params) => reading.holdSnapshot().get(sql, params),
      repository: (entity) => reading.repository(entity),
    },
    writer: {
      dialect,
      maxGroup: 256,
      all: (sql, params) => writing.all(sql, params),
      get: (sql, params) => writing.get(sql, params),
      run: (sql, params) => writing.run(sql, params),
      repository: (entity) => writing.repository(entity),
      begin: () => control('BEGIN IMMEDIATE'),
      beginJob: () => control('SAVEPOINT job'),
      keepJob: () => control('RELEASE job'),
      async undoJob() {
        if (!writing.inTransaction) return false;
        await control('ROLLBACK TO job');
        await control('RELEASE job');
        return true;
      },
      commit() {
        reading.releaseSnapshot();
        return control('COMMIT');
      },
      async rollBack() {
        if (writing.inTransaction) await control('ROLLBACK');
      },
    },
    hints: NO_HINTS,
    position: () => readPosition(reading.holdSnapshot()),
    async scrub() {
      reading.releaseSnapshot();
      await writing.get('PRAGMA wal_checkpoint(TRUNCATE)');
    },
    async close() {
      await reading.dataSource.destroy();
      await writing.dataSource.destroy();
    },
  };
}

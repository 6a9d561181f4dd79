import path from 'node:path';
import { migrate } from '@/database/migrate';
import { sqliteIn } from '@/platform/sqlite/index.node';

/** A migrated, empty database. A browser copies it for a new account, and so needs no TypeORM. */
export async function buildBlankDatabase(file: string): Promise<void> {
  const connection = await sqliteIn(path.dirname(file)).open(path.basename(file), '');
  await migrate(connection);
  // OPFS charges by the write more than by the byte, so large pages commit sooner.
  for (const sql of ['PRAGMA journal_mode = DELETE', 'PRAGMA page_size = 32768', 'VACUUM'])
    await connection.query(sql, []);
  await connection.close();
}

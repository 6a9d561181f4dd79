import type { SqlConnection } from '@/platform/sqlite/types';
import { NewerDatabaseError } from './NewerDatabaseError';
import { migrations } from './schema';

/** From the table in which TypeORM records them. */
async function appliedMigrations(connection: SqlConnection): Promise<string[]> {
  const table = await connection.query("SELECT 1 FROM sqlite_schema WHERE name = 'migrations'", []);
  if (table.rows.length === 0) return [];
  const { rows } = await connection.query('SELECT name FROM migrations', []);
  return (rows as { name: string }[]).map(({ name }) => name);
}

/** Brings a database up to date. TypeORM, a sixth of the app's script, loads only if it is not. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const known = migrations.map((Migration) => new Migration().name);
  const applied = await appliedMigrations(connection);
  if (applied.some((name) => !known.includes(name))) throw new NewerDatabaseError();
  if (applied.length < known.length)
    await (await import('./runMigrations')).runMigrations(connection);
}

import { MigrationExecutor, type DataSource } from 'typeorm';
import { NewerDatabaseError } from './NewerDatabaseError';

export async function migrate(source: DataSource): Promise<void> {
  const known = source.migrations.map(({ name }) => name);
  const applied = await new MigrationExecutor(source).getExecutedMigrations();
  if (applied.some(({ name }) => !known.includes(name))) throw new NewerDatabaseError();
  if (applied.length < known.length) await source.runMigrations();
}

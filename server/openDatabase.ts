import { join } from 'node:path';
import { FEATURES } from './features';
import type { Settings } from './settings';
import { Database } from './storage/Database';

export function sqliteFile({ dataDir }: Pick<Settings, 'dataDir'>): string {
  return join(dataDir, 'parley.db');
}

/** The database that the settings name, migrated for every feature. */
export function openDatabase(
  settings: Pick<Settings, 'dataDir' | 'databaseUrl'>,
  onError: (error: unknown) => void,
): Promise<Database> {
  return Database.open(
    settings.databaseUrl ? { url: settings.databaseUrl } : sqliteFile(settings),
    {
      entities: FEATURES.flatMap((feature) => feature.entities ?? []),
      migrations: FEATURES.flatMap((feature) => feature.migrations ?? []),
    },
    onError,
  );
}

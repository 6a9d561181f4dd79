import { sqlMigration } from '@/database/sqlMigration';
import { FTS_SCHEMA } from '@/protocol/search/ftsIndex';

export const createSearch = sqlMigration('CreateSearch1790000004000', [
  ...FTS_SCHEMA,
  'CREATE TABLE search_queue (id INTEGER PRIMARY KEY, room_id TEXT NOT NULL, event_id TEXT NOT NULL)',
  'CREATE TABLE search_gaps (room_id TEXT PRIMARY KEY, until_ts INTEGER NOT NULL)',
]);

import { sqlMigration } from '@/database/sqlMigration';

export const createRooms = sqlMigration('CreateRooms1790000000000', [
  'CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
  'CREATE TABLE account_data (type TEXT PRIMARY KEY, json TEXT NOT NULL)',
  'CREATE TABLE rooms (room_id TEXT PRIMARY KEY, json TEXT NOT NULL)',
  `CREATE TABLE room_state (
    room_id TEXT NOT NULL, type TEXT NOT NULL, state_key TEXT NOT NULL, json TEXT NOT NULL,
    PRIMARY KEY (room_id, type, state_key))`,
  `CREATE TABLE members (
    room_id TEXT NOT NULL, user_id TEXT NOT NULL, membership TEXT NOT NULL,
    display_name TEXT, avatar_url TEXT, reason TEXT,
    PRIMARY KEY (room_id, user_id)) WITHOUT ROWID`,
  'CREATE INDEX members_by_name ON members (room_id, display_name)',
  `CREATE TABLE receipts (
    room_id TEXT NOT NULL, user_id TEXT NOT NULL, event_id TEXT NOT NULL, ts INTEGER NOT NULL,
    PRIMARY KEY (room_id, user_id)) WITHOUT ROWID`,
  'CREATE INDEX receipts_by_event ON receipts (room_id, event_id)',
  `CREATE TABLE fragments (
    id INTEGER PRIMARY KEY AUTOINCREMENT, room_id TEXT NOT NULL, live INTEGER NOT NULL,
    first INTEGER NOT NULL, last INTEGER NOT NULL, older_token TEXT, newer_token TEXT)`,
  'CREATE INDEX fragments_by_room ON fragments (room_id, live)',
  `CREATE TABLE events (
    id INTEGER PRIMARY KEY, room_id TEXT NOT NULL, event_id TEXT NOT NULL,
    fragment_id INTEGER, position INTEGER, ts INTEGER NOT NULL,
    relates_to TEXT, session_id TEXT, undecrypted INTEGER NOT NULL,
    json TEXT NOT NULL, decryption TEXT,
    UNIQUE (room_id, event_id))`,
  'CREATE INDEX events_in_order ON events (fragment_id, position)',
  'CREATE INDEX events_by_target ON events (room_id, relates_to) WHERE relates_to IS NOT NULL',
  'CREATE INDEX events_by_session ON events (session_id) WHERE session_id IS NOT NULL',
  'CREATE INDEX events_undecrypted ON events (room_id) WHERE undecrypted = 1',
  `CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT, txn_id TEXT NOT NULL UNIQUE, room_id TEXT NOT NULL,
    message TEXT NOT NULL)`,
]);

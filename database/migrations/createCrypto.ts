import { sqlMigration } from '@/database/sqlMigration';

export const createCrypto = sqlMigration('CreateCrypto1790000001000', [
  // `changes` counts reported changes since the last query; it is null for users not followed.
  `CREATE TABLE key_owners (
    user_id TEXT PRIMARY KEY, changes INTEGER, identity TEXT,
    pinned_key TEXT, verified_key TEXT, was_verified INTEGER NOT NULL DEFAULT 0)`,
  'CREATE INDEX key_owners_outdated ON key_owners (user_id) WHERE changes > 0',
  // Unlisted devices are kept: their keys may never change, and their messages are still shown.
  `CREATE TABLE devices (
    user_id TEXT NOT NULL, device_id TEXT NOT NULL, curve25519 TEXT NOT NULL,
    ed25519 TEXT NOT NULL, json TEXT NOT NULL, listed INTEGER NOT NULL, signed_by TEXT,
    compared INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, device_id))`,
  'CREATE INDEX devices_by_key ON devices (curve25519)',
  // A higher `id` has received a message more recently.
  `CREATE TABLE olm_sessions (
    id INTEGER PRIMARY KEY, curve25519 TEXT NOT NULL, session_id TEXT NOT NULL,
    pickle TEXT NOT NULL, UNIQUE (curve25519, session_id))`,
  'CREATE TABLE olm_received (fingerprint TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TABLE olm_repairs (
    user_id TEXT NOT NULL, curve25519 TEXT NOT NULL, due INTEGER NOT NULL,
    repaired_at INTEGER NOT NULL, PRIMARY KEY (user_id, curve25519))`,
  `CREATE TABLE room_keys (
    session_id TEXT NOT NULL, room_id TEXT NOT NULL, pickle TEXT NOT NULL,
    first_index INTEGER NOT NULL, source TEXT NOT NULL, from_user TEXT,
    sender_key TEXT NOT NULL, signing_key TEXT NOT NULL, chain TEXT NOT NULL,
    shared_history INTEGER NOT NULL, backup_version TEXT NOT NULL,
    PRIMARY KEY (session_id, room_id))`,
  'CREATE INDEX room_keys_by_room ON room_keys (room_id, session_id)',
  'CREATE INDEX room_keys_by_backup ON room_keys (backup_version)',
  `CREATE TABLE message_indexes (
    session_id TEXT NOT NULL, message_index INTEGER NOT NULL, event_id TEXT NOT NULL,
    PRIMARY KEY (session_id, message_index)) WITHOUT ROWID`,
  // `subject` is a session ID, or a device's key for a notice that covers all of its sessions.
  `CREATE TABLE withheld_keys (
    subject TEXT NOT NULL, sender TEXT NOT NULL, code TEXT NOT NULL,
    PRIMARY KEY (subject, sender)) WITHOUT ROWID`,
  `CREATE TABLE outbound_sessions (
    room_id TEXT PRIMARY KEY, session_id TEXT NOT NULL, pickle TEXT NOT NULL,
    created_at INTEGER NOT NULL, messages INTEGER NOT NULL, shared_history INTEGER NOT NULL)`,
  // `pickle` is the outbound session at the first message that the device may read.
  `CREATE TABLE key_shares (
    session_id TEXT NOT NULL, user_id TEXT NOT NULL, curve25519 TEXT NOT NULL,
    room_id TEXT NOT NULL, pickle TEXT NOT NULL, shared_history INTEGER NOT NULL,
    state TEXT NOT NULL, created_at INTEGER NOT NULL,
    PRIMARY KEY (session_id, user_id, curve25519))`,
  'CREATE INDEX key_shares_by_device ON key_shares (curve25519)',
  'CREATE INDEX key_shares_by_state ON key_shares (state, created_at)',
  `CREATE TABLE key_requests (
    session_id TEXT NOT NULL, room_id TEXT NOT NULL, request_id TEXT NOT NULL,
    sender_key TEXT, state TEXT NOT NULL, PRIMARY KEY (session_id, room_id))`,
  'CREATE INDEX key_requests_by_state ON key_requests (state)',
  `CREATE TABLE incoming_key_requests (
    device_id TEXT NOT NULL, request_id TEXT NOT NULL, room_id TEXT NOT NULL,
    session_id TEXT NOT NULL, PRIMARY KEY (device_id, request_id))`,
  `CREATE TABLE key_bundles (
    room_id TEXT NOT NULL, sender TEXT NOT NULL, file TEXT NOT NULL,
    PRIMARY KEY (room_id, sender))`,
  'CREATE TABLE inviters (room_id TEXT PRIMARY KEY, user_id TEXT NOT NULL)',
]);

import { asObject, type JsonObject } from '@/protocol/json';
import type { Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';
import type { Sql, Transaction } from '@/server/storage/sql';

/** The room ID under which data that belongs to no room is stored. */
export const GLOBAL = '';

export async function getAccountData(
  sql: Sql,
  userId: string,
  type: string,
  roomId = GLOBAL,
): Promise<JsonObject | undefined> {
  const row = await sql.get<{ content: string }>(
    'SELECT content FROM account_data WHERE user_id = ? AND room_id = ? AND type = ?',
    [userId, roomId, type],
  );
  return row && (JSON.parse(row.content) as JsonObject);
}

export async function setAccountData(
  server: Homeserver,
  tx: Transaction,
  { userId, type, roomId = GLOBAL }: { userId: string; type: string; roomId?: string },
  content: object,
): Promise<void> {
  await tx.run(
    `INSERT INTO account_data (user_id, room_id, type, content, position) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (user_id, room_id, type)
     DO UPDATE SET content = excluded.content, position = excluded.position`,
    [userId, roomId, type, JSON.stringify(content), await tx.nextPosition()],
  );
  server.notifier.notifyAfterCommit(tx, topics.user(userId));
}

export async function ignoredUsers(sql: Sql, userId: string): Promise<Set<string>> {
  const list = await getAccountData(sql, userId, 'm.ignored_user_list');
  return new Set(Object.keys(asObject(list?.ignored_users)).filter((other) => other !== userId));
}

import type { BasicEvent } from '@/protocol/events';
import type { JsonObject } from '@/protocol/json';
import { GLOBAL } from '@/server/accountData/accountData';
import { PUSH_RULES, withDefaults } from '@/server/push/userRules';
import type { RoomsLook } from './RoomsLook';

interface Row {
  room_id: string;
  type: string;
  content: string;
}

const SELECT = 'SELECT room_id, type, content FROM account_data WHERE user_id = ?';

function toEvent(userId: string, row: Row): BasicEvent {
  const content = JSON.parse(row.content) as JsonObject;
  const isRuleset = row.type === PUSH_RULES && row.room_id === GLOBAL;
  return {
    type: row.type,
    content: isRuleset ? { global: withDefaults(userId, content) } : content,
  };
}

/** By room ID, with the rest under `GLOBAL`. */
export async function accountDataChanges({
  server: { db },
  session: { userId },
  since,
  changes,
}: RoomsLook): Promise<Map<string, BasicEvent[]>> {
  const byRoom = new Map<string, BasicEvent[]>();
  if (since && !changes.since(since.position, 'accountData', userId)) return byRoom;
  const rows = await db.all<Row>(`${SELECT} AND position > ?`, [userId, since?.position ?? 0]);
  if (!since && !rows.some((row) => row.type === PUSH_RULES)) {
    rows.push({ room_id: GLOBAL, type: PUSH_RULES, content: '{}' });
  }
  for (const row of rows) {
    const events = byRoom.get(row.room_id) ?? [];
    events.push(toEvent(userId, row));
    byRoom.set(row.room_id, events);
  }
  return byRoom;
}

export async function roomAccountData(look: RoomsLook, roomId: string): Promise<BasicEvent[]> {
  const { userId } = look.session;
  const rows = await look.server.db.all<Row>(`${SELECT} AND room_id = ?`, [userId, roomId]);
  return rows.map((row) => toEvent(userId, row));
}

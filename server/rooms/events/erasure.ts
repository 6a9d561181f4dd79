import type { RoomView } from '@/server/rooms/RoomView';
import type { Sql, Transaction } from '@/server/storage/sql';

interface Authored {
  sender: string;
  position?: number | null;
}

export async function markErased(tx: Transaction, userId: string): Promise<void> {
  await tx.run(
    'INSERT INTO erased_users (user_id, position) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [userId, await tx.nextPosition()],
  );
}

/** Those among the senders who were erased before the viewer first joined the room. */
export async function erasedSenders(
  sql: Sql,
  { firstJoin }: Pick<RoomView, 'firstJoin'>,
  events: Authored[],
): Promise<Set<string>> {
  const earlier = events.filter(({ position }) => (position ?? 0) < firstJoin);
  if (earlier.length === 0) return new Set();
  const rows = await sql.all<{ user_id: string }>(
    'SELECT user_id FROM erased_users WHERE user_id IN (?) AND position < ?',
    [[...new Set(earlier.map(({ sender }) => sender))], firstJoin],
  );
  return new Set(rows.map((row) => row.user_id));
}

/** What erasure takes: messages and the sender's own profile, but not the settings that a room needs. */
export function isPersonal(sender: string, stateKey: string | undefined): boolean {
  return stateKey === undefined || stateKey === sender;
}

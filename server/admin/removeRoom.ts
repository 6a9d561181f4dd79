import { redactEvent } from '@/protocol/redaction';
import { setMembership } from '@/server/federation/membership/setMembership';
import type { Homeserver } from '@/server/Homeserver';
import { findEvents } from '@/server/rooms/events/storedEvents';
import { loadGraphEvents } from '@/server/rooms/graph/graphEvents';
import { requireRoom, type Room } from '@/server/rooms/roomRecords';
import { indexEvents } from '@/server/search/indexEvents';
import type { Transaction } from '@/server/storage/sql';

/** Small enough that other people's writes get their turn in between. */
const BATCH = 200;

async function bar(tx: Transaction, roomId: string): Promise<void> {
  await tx.run('INSERT INTO removed_rooms (room_id) VALUES (?) ON CONFLICT DO NOTHING', [roomId]);
  await tx.run('UPDATE rooms SET published = 0 WHERE room_id = ?', [roomId]);
  await tx.run('DELETE FROM room_aliases WHERE room_id = ?', [roomId]);
}

/** The joined go last: while one is left, the others can leave without another server's help. */
async function sendEveryoneOut(server: Homeserver, roomId: string): Promise<void> {
  const people = await server.db.all<{ user_id: string }>(
    `SELECT user_id FROM memberships JOIN users USING (user_id)
     WHERE room_id = ? AND membership IN ('join', 'invite', 'knock') ORDER BY membership = 'join'`,
    [roomId],
  );
  const content = { membership: 'leave' };
  for (const { user_id: userId } of people) {
    await setMembership(server, { roomId, sender: userId, target: userId, content });
  }
}

/** Everyone becomes a stranger to the room, and strangers may read nothing. */
async function hide(tx: Transaction, roomId: string): Promise<void> {
  for (const statement of [
    'UPDATE memberships SET forgotten = 1, stripped_state = NULL',
    `UPDATE rooms SET name = NULL, topic = NULL, avatar_url = NULL, canonical_alias = NULL,
       search_text = '', join_rule = 'invite', history_visibility = 'joined', guest_access = NULL`,
  ]) {
    await tx.run(`${statement} WHERE room_id = ?`, [roomId]);
  }
  await tx.run(
    `UPDATE state_changes SET value = 'joined'
     WHERE room_id = ? AND type = 'm.room.history_visibility'`,
    [roomId],
  );
}

/** Leaves what a redaction leaves: other servers need the graph to accept everyone's departure. */
async function erase(tx: Transaction, { version }: Room, ids: string[]): Promise<void> {
  for (const { eventId, pdu } of (await loadGraphEvents(tx, ids)).values()) {
    await tx.run(
      'UPDATE events SET content = ?, relates_to = NULL, rel_type = NULL WHERE event_id = ?',
      [JSON.stringify(redactEvent(pdu, version).content), eventId],
    );
  }
  await indexEvents(tx, await findEvents(tx, ids));
}

/** Every step can be repeated, so running it again finishes a removal that was cut short. */
export async function removeRoom(server: Homeserver, input: { room: string }): Promise<void> {
  const { db } = server;
  const room = await requireRoom(db, input.room);
  const { roomId } = room;
  await db.write((tx) => bar(tx, roomId));
  await sendEveryoneOut(server, roomId);
  await db.write((tx) => hide(tx, roomId));

  const events = await db.all<{ event_id: string }>(
    'SELECT event_id FROM events WHERE room_id = ?',
    [roomId],
  );
  for (let from = 0; from < events.length; from += BATCH) {
    const ids = events.slice(from, from + BATCH).map((row) => row.event_id);
    await db.write((tx) => erase(tx, room, ids));
  }
  await db.scrub();
}

import { ignoredUsers } from '@/server/accountData/accountData';
import type { Homeserver } from '@/server/Homeserver';
import { UnreadCounter } from '@/server/push/UnreadCounter';
import { receiptsOfUser, UNTHREADED } from '@/server/receipts/receipts';
import { viewRooms } from '@/server/rooms/RoomView';

interface OpenRoom {
  room_id: string;
  membership: 'join' | 'invite';
  sender: string;
  display_name: string | null;
  joined_count: number;
}

/** The number on an app's icon: unread notifications in all rooms, and one for each invitation. */
export async function unreadTotal(server: Homeserver, userId: string): Promise<number> {
  const { db } = server;
  const upTo = await db.position();
  const rooms = await db.all<OpenRoom>(
    `SELECT room_id, membership, sender, display_name, joined_count
     FROM memberships AS m JOIN rooms USING (room_id)
     WHERE user_id = ? AND membership IN ('join', 'invite') AND NOT EXISTS (
       SELECT 1 FROM receipts AS r WHERE r.user_id = m.user_id AND r.room_id = m.room_id
         AND r.thread_id = ? AND r.event_position >= rooms.last_position)`,
    [userId, UNTHREADED],
  );
  const ignored = await ignoredUsers(db, userId);
  let total = rooms.filter(
    (room) => room.membership === 'invite' && !ignored.has(room.sender),
  ).length;

  const joinedIds = rooms.filter((room) => room.membership === 'join').map((room) => room.room_id);
  const views = await viewRooms(db, { userId }, joinedIds);
  const receipts = await receiptsOfUser(db, userId, joinedIds);
  const counter = await UnreadCounter.for(server, db, userId);
  for (const { room_id, display_name, joined_count } of rooms) {
    const view = views.get(room_id);
    if (!view) continue;
    const room = {
      view,
      displayName: display_name ?? undefined,
      memberCount: joined_count,
      receipts: receipts.filter((receipt) => receipt.room_id === room_id),
    };
    total += (await counter.count(room, upTo)).notifications;
  }
  return total;
}

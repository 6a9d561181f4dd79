import { compileRules, type PushContext, type PushOutcome } from '@/protocol/push/evaluate';
import { ignoredUsers } from '@/server/accountData/accountData';
import { rulesOf } from '@/server/push/userRules';
import { MAIN_THREAD, receiptsOfUser, UNTHREADED } from '@/server/receipts/receipts';
import { bareClientEvent } from '@/server/rooms/events/clientEvents';
import { selectEvents, type StoredEvent } from '@/server/rooms/events/storedEvents';
import { viewRoom } from '@/server/rooms/RoomView';
import { powerLevelsOf } from '@/server/rooms/state/readState';
import type { Sql } from '@/server/storage/sql';

const SCANNED_AT_ONCE = 500;

export interface Notification extends PushOutcome {
  event: StoredEvent;
  isRead: boolean;
}

interface Stretch {
  after: number;
  upTo: number;
  order: 'ASC' | 'DESC';
}

interface OwnRoom {
  room_id: string;
  membership: 'join' | 'invite';
  event_id: string;
  display_name: string | null;
  joined_count: number;
}

type Judge = (event: StoredEvent) => Notification | undefined;

async function judgeFor(
  sql: Sql,
  userId: string,
  room: OwnRoom,
  evaluate: ReturnType<typeof compileRules>,
): Promise<Judge> {
  const view = await viewRoom(sql, { userId }, room.room_id);
  const ignored = await ignoredUsers(sql, userId);
  const levels = await powerLevelsOf(sql, room.room_id);
  const receipts = await receiptsOfUser(sql, userId, [room.room_id]);
  const context: PushContext = {
    userId,
    displayName: room.display_name ?? undefined,
    memberCount: room.joined_count,
    mayNotify: (sender) => levels.mayNotifyRoom(sender),
  };
  return (event) => {
    const { position, relType, relatesTo } = event;
    const isTheirs = room.membership === 'invite' || view.membershipAt(position) === 'join';
    // Rules cannot tell an encrypted reaction from a message.
    if (!isTheirs || ignored.has(event.sender) || event.redactedBy || relType === 'm.annotation')
      return;
    const outcome = evaluate(bareClientEvent(event), context);
    const threads = [UNTHREADED, relType === 'm.thread' ? relatesTo : MAIN_THREAD];
    const isRead = receipts.some(
      (r) => r.event_position >= position && threads.includes(r.thread_id),
    );
    return outcome.notify ? { ...outcome, event, isRead } : undefined;
  };
}

/**
 * Runs a user's present rules over a stretch of the stream. Nothing is stored when an event is
 * sent. `stoppedAt` is the last position looked at, if the stretch was too long for one call.
 */
export async function findNotifications(
  sql: Sql,
  userId: string,
  { after, upTo, order }: Stretch,
): Promise<{ found: Notification[]; stoppedAt?: number }> {
  const rooms = await sql.all<OwnRoom>(
    `SELECT room_id, membership, event_id, display_name, joined_count
     FROM memberships JOIN rooms USING (room_id)
     WHERE user_id = ? AND membership IN ('join', 'invite') AND (last_position > ? OR position > ?)`,
    [userId, after, after],
  );
  const within = `AND e.position > ? AND e.position <= ? ORDER BY e.position ${order} LIMIT ${SCANNED_AT_ONCE}`;
  const joinedIds = rooms.filter((room) => room.membership === 'join').map((room) => room.room_id);
  const inviteIds = rooms
    .filter((room) => room.membership === 'invite')
    .map((room) => room.event_id);
  const events = [
    ...(await selectEvents(sql, `WHERE e.room_id IN (?) AND e.status = 'timeline' ${within}`, [
      joinedIds,
      after,
      upTo,
    ])),
    ...(await selectEvents(sql, `WHERE e.event_id IN (?) ${within}`, [inviteIds, after, upTo])),
  ]
    .sort((a, b) => (order === 'ASC' ? a.position - b.position : b.position - a.position))
    .slice(0, SCANNED_AT_ONCE);
  if (events.length === 0) return { found: [] };

  const evaluate = compileRules(await rulesOf(sql, userId));
  const active = new Set(events.map((event) => event.roomId));
  const judges = new Map<string, Judge>();
  for (const room of rooms) {
    if (active.has(room.room_id))
      judges.set(room.room_id, await judgeFor(sql, userId, room, evaluate));
  }
  return {
    found: events.flatMap((event) => judges.get(event.roomId)?.(event) ?? []),
    stoppedAt: events[SCANNED_AT_ONCE - 1]?.position,
  };
}

import { serverNameOf } from '@/protocol/ids';
import { asArray, asObject, asString, type JsonObject } from '@/protocol/json';
import { ignoreRefusal } from '@/server/federation/transport/federationRequest';
import { queueEdu } from '@/server/federation/transactions/outbox';
import type { Homeserver } from '@/server/Homeserver';
import { requireMemberFrom } from '@/server/profiles/remoteUsers';
import { findEvent } from '@/server/rooms/events/storedEvents';
import { serversIn } from '@/server/rooms/members/roomServers';
import type { Transaction } from '@/server/storage/sql';
import { MAIN_THREAD, storeReceipt, UNTHREADED, type Receipt } from './receipts';

/** Private receipts never leave this server. */
export async function publishReceipt(
  server: Homeserver,
  tx: Transaction,
  { room_id, user_id, type, thread_id, event_id, ts }: Receipt,
): Promise<void> {
  if (type !== 'm.read' || serverNameOf(user_id) !== server.settings.serverName) return;
  const data = thread_id === UNTHREADED ? { ts } : { ts, thread_id };
  await queueEdu(server, tx, await serversIn(tx, room_id), {
    type: 'm.receipt',
    topic: `receipt ${room_id} ${user_id} ${thread_id}`,
    content: { [room_id]: { [type]: { [user_id]: { event_ids: [event_id], data } } } },
  });
}

/** A receipt for an event or a thread that this server does not hold is passed over. */
async function receiveOne(
  server: Homeserver,
  tx: Transaction,
  roomId: string,
  userId: string,
  receipt: JsonObject,
): Promise<void> {
  const { ts, thread_id } = asObject(receipt.data);
  const threadId = asString(thread_id) ?? UNTHREADED;
  const isInThread = threadId !== UNTHREADED && threadId !== MAIN_THREAD;
  if (isInThread && (await findEvent(tx, threadId))?.roomId !== roomId) return;
  const event = await findEvent(tx, asString(asArray(receipt.event_ids)[0]) ?? '');
  if (event?.roomId !== roomId) return;
  await storeReceipt(server, tx, {
    room_id: roomId,
    user_id: userId,
    type: 'm.read',
    thread_id: threadId,
    event_id: event.eventId,
    event_position: event.position,
    ts: Number.isSafeInteger(ts) ? Number(ts) : server.now(),
  });
}

export async function receiveReceipts(
  server: Homeserver,
  origin: string,
  content: JsonObject,
): Promise<void> {
  for (const [roomId, byType] of Object.entries(content)) {
    const writes = Object.entries(asObject(asObject(byType)['m.read'])).map(([userId, receipt]) =>
      server.db.write(async (tx) => {
        await requireMemberFrom(tx, origin, roomId, userId);
        await receiveOne(server, tx, roomId, userId, asObject(receipt));
      }),
    );
    await Promise.all(writes.map((write) => write.catch(ignoreRefusal)));
  }
}

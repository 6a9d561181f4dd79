import { asArray, asObject, asString } from '@/protocol/json';
import { MatrixError } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { outboundRequest, readJsonReply } from '@/server/outbound/outboundRequest';
import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import { findRoom } from '@/server/rooms/roomRecords';
import { currentStateEvent } from '@/server/rooms/state/readState';
import type { Sql } from '@/server/storage/sql';
import type { Notification } from './notifications';
import type { StoredPusher } from './pushers';

async function details(sql: Sql, event: StoredEvent, userId: string): Promise<object> {
  const room = await findRoom(sql, event.roomId);
  const member = await currentStateEvent(sql, event.roomId, 'm.room.member', event.sender);
  return {
    type: event.type,
    sender: event.sender,
    sender_display_name: asString(member?.content.displayname),
    room_name: room?.name ?? undefined,
    room_alias: room?.canonicalAlias ?? undefined,
    content: event.content,
    user_is_target: event.stateKey === userId,
  };
}

/** Resolves to false if the gateway says that the device is gone. Throws if it may work later. */
export async function push(
  server: Homeserver,
  { pusher, userId, savedTs }: StoredPusher,
  { event, highlight, sound }: Notification,
): Promise<boolean> {
  const { app_id, pushkey } = pusher;
  const { url, ...data } = pusher.data;
  // A server cannot tell whether an encrypted message is urgent.
  const isUrgent = highlight || sound !== undefined || event.type === 'm.room.encrypted';
  const notification = {
    event_id: event.eventId,
    room_id: event.roomId,
    prio: isUrgent ? 'high' : 'low',
    ...(data.format !== 'event_id_only' && (await details(server.db, event, userId))),
    devices: [
      {
        app_id,
        pushkey,
        pushkey_ts: Math.floor(savedTs / 1000),
        data,
        tweaks: { highlight, sound },
      },
    ],
  };
  try {
    const reply = await outboundRequest(server, url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notification }),
    });
    const { rejected } = asObject(await readJsonReply(reply));
    if (reply.status >= 500 || reply.status === 429) throw new Error(`It answered ${reply.status}`);
    return !asArray(rejected).includes(pushkey);
  } catch (error) {
    throw new MatrixError(
      502,
      'M_UNKNOWN',
      `The gateway is unreachable: ${(error as Error).message}`,
    );
  }
}

import { asObject, asString } from '@/protocol/json';
import { WEBHOOK_STATE, WEBHOOKS_FEATURE } from '@/protocol/webhooks';
import { path } from '@/services/http/path';
import type { Member, RoomDetails } from '@/services/rooms/types';
import type { SessionCore } from '@/services/session/types';
import { readLiveEnd } from '@/services/timeline/fragments';

const WIDGET_TYPES = ['m.widget', 'im.vector.modular.widgets'];
const BRIDGE_TYPES = ['m.bridge', 'uk.half-shot.bridge'];
const EVENTS_SEARCHED_FOR_BOTS = 300;

export interface Widget {
  id: string;
  name: string;
  url: string;
}

export interface Webhook {
  id: string;
  name: string;
  userId: string;
}

/** Web pages only. Of an address's variables, those about the user are left empty. */
export function widgetsOf({ roomId, events }: RoomDetails): Widget[] {
  return events.flatMap(({ type, state_key: id, content }) => {
    const template = WIDGET_TYPES.includes(type) ? asString(content.url) : undefined;
    if (!template || !/^https?:\/\//i.test(template)) return [];
    const values = new Map(
      Object.entries({ ...asObject(content.data), matrix_room_id: roomId, matrix_widget_id: id }),
    );
    const url = template.replace(/\$(\w+)/g, (_, name: string) =>
      encodeURIComponent(String(values.get(name) ?? '')),
    );
    return { id: `${type} ${id}`, name: asString(content.name) || url, url };
  });
}

export function webhooksOf({ events }: RoomDetails): Webhook[] {
  return events.flatMap(({ type, state_key: id, content }) => {
    const userId = type === WEBHOOK_STATE && asString(content.user_id);
    return userId ? { id, userId, name: asString(content.name) ?? userId } : [];
  });
}

/** Nothing marks an account as a bot's, but the standard has bots post notices. */
export async function findBots(
  { db, members }: SessionCore,
  details: RoomDetails,
): Promise<Member[]> {
  const { roomId, events } = details;
  const recent = await db.read((reader) => readLiveEnd(reader, roomId, EVENTS_SEARCHED_FOR_BOTS));
  const botIds = new Set([
    ...recent.filter(({ content }) => content.msgtype === 'm.notice').map(({ sender }) => sender),
    ...events
      .filter(({ type }) => BRIDGE_TYPES.includes(type))
      .map(({ content }) => content.bridgebot),
  ]);
  for (const { userId } of webhooksOf(details)) botIds.delete(userId);
  if (botIds.size === 0) return [];
  return (await members.load(roomId)).filter(
    ({ userId, membership }) => membership === 'join' && botIds.has(userId),
  );
}

const webhooksPath = (roomId: string): string =>
  path`/_matrix/client/unstable/${WEBHOOKS_FEATURE}/rooms/${roomId}`;

/** Returns the secret address, which the server cannot tell again. */
export async function addWebhook(
  { http }: SessionCore,
  roomId: string,
  name: string,
): Promise<string> {
  const { url } = await http.request<{ url: string }>('POST', webhooksPath(roomId), {
    body: { name },
  });
  return url;
}

export async function removeWebhook(
  { http, sync }: SessionCore,
  roomId: string,
  id: string,
): Promise<void> {
  await http.request('DELETE', webhooksPath(roomId) + path`/${id}`);
  await sync.catchUp();
}

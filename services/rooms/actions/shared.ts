import { isUserId, serverNameOf } from '@/protocol/ids';
import type { JsonObject } from '@/protocol/json';
import { parseLink } from '@/protocol/links/parseLink';
import { tidyTyped } from '@/protocol/typed';
import { hasStatus } from '@/services/http/errors';
import { path } from '@/services/http/path';
import type { SessionCore } from '@/services/session/types';

/** What was typed or pasted names no room, or no user. */
export class InvalidAddress extends Error {
  override readonly name = 'InvalidAddress';
}

/** Waits for a change to show on the device. It has been made, so a failure here is not the action's. */
export async function settle({ sync }: SessionCore): Promise<void> {
  await sync.catchUp().catch(() => undefined);
}

export async function putState(
  { http }: SessionCore,
  roomId: string,
  type: string,
  content: JsonObject,
  stateKey = '',
): Promise<void> {
  await http.request('PUT', path`/rooms/${roomId}/state/${type}/${stateKey}`, { body: content });
}

export async function setState(
  session: SessionCore,
  roomId: string,
  type: string,
  content: JsonObject,
  stateKey = '',
): Promise<void> {
  await putState(session, roomId, type, content, stateKey);
  await settle(session);
}

/** What the server holds now. Changes start from this, so as not to undo one that is yet to be synced. */
export function fetchContent({ http }: SessionCore, target: string): Promise<JsonObject> {
  return http
    .request('GET', target)
    .catch((error: unknown) => (hasStatus(error, 404) ? {} : Promise.reject(error)));
}

export async function changeState(
  session: SessionCore,
  roomId: string,
  type: string,
  change: (content: JsonObject) => JsonObject,
): Promise<void> {
  await setState(
    session,
    roomId,
    type,
    change(await fetchContent(session, path`/rooms/${roomId}/state/${type}/`)),
  );
}

export async function changeAccountData(
  session: SessionCore,
  type: string,
  change: (content: JsonObject) => JsonObject,
): Promise<void> {
  const current = await fetchContent(
    session,
    path`/user/${session.account.userId}/account_data/${type}`,
  );
  await session.accountData.set(type, change(current));
}

/** Takes a link, a full ID, or a bare username on the user's own server. */
export function toUserId({ account }: SessionCore, typed: string): string {
  const text = tidyTyped(typed);
  const link = parseLink(text);
  // Old accounts elsewhere may have capitals; here they are a phone keyboard's doing.
  const isOwnServer = (id: string): boolean =>
    serverNameOf(id).toLowerCase() === serverNameOf(account.userId);
  if (link?.kind === 'user')
    return isOwnServer(link.userId) ? link.userId.toLowerCase() : link.userId;
  const name = text.replace(/^@/, '').toLowerCase();
  const userId = name.includes(':') ? `@${name}` : `@${name}:${serverNameOf(account.userId)}`;
  if (link || !name || /[\s@]/.test(name) || !isUserId(userId))
    throw new InvalidAddress('This is not a user ID.');
  return userId;
}

/** Takes `general`, `#General ` or a full alias. */
export function toAlias({ account }: SessionCore, typed: string): string {
  const name = tidyTyped(typed)
    .replace(/^#\s*/, '')
    .replace(/\s*:\s*/, ':')
    .replace(/\s+/g, '-')
    .toLowerCase();
  return name.includes(':') ? `#${name}` : `#${name}:${serverNameOf(account.userId)}`;
}

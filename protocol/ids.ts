const MAX_ID_BYTES = 255;
const SERVER_NAME = /^(?:\[[0-9A-Fa-f:.]{2,45}\]|[0-9A-Za-z.-]{1,255})(?::\d{1,5})?$/;
const NEW_LOCALPART = /^[a-z0-9._=\-/+]+$/;
const MXC_URI = /^mxc:\/\/([^/]+)\/([A-Za-z0-9_-]{1,255})$/;

export interface MxcAddress {
  serverName: string;
  mediaId: string;
}

/** Whether `text` is within the standard's 255 bytes for IDs, event types and state keys. */
export function fitsIdLength(text: string): boolean {
  // No UTF-16 unit takes more than three bytes, so short texts need no encoding.
  return text.length * 3 <= MAX_ID_BYTES || new TextEncoder().encode(text).length <= MAX_ID_BYTES;
}

function hasSigil(value: unknown, sigil: string): value is string {
  return (
    typeof value === 'string' &&
    value.length > 1 &&
    value.startsWith(sigil) &&
    !value.includes('\0') &&
    fitsIdLength(value)
  );
}

export function isServerName(value: unknown): boolean {
  return typeof value === 'string' && SERVER_NAME.test(value);
}

/** What follows the first colon; empty for IDs that name no server, as in room version 12. */
export function serverNameOf(id: string): string {
  const colon = id.indexOf(':');
  return colon < 0 ? '' : id.slice(colon + 1);
}

/** What stands between the sigil and the server name. */
export function localpartOf(id: string): string {
  const colon = id.indexOf(':');
  return id.slice(1, colon < 0 ? undefined : colon);
}

/** Takes historical IDs too, as all software must. New accounts follow `isNewLocalpart`. */
export function isUserId(value: unknown): boolean {
  return hasSigil(value, '@') && isServerName(serverNameOf(value));
}

export function isNewLocalpart(localpart: string): boolean {
  return NEW_LOCALPART.test(localpart);
}

export function isRoomId(value: unknown): boolean {
  return hasSigil(value, '!') && (!value.includes(':') || isServerName(serverNameOf(value)));
}

export function isRoomAlias(value: unknown): boolean {
  return hasSigil(value, '#') && localpartOf(value) !== '' && isServerName(serverNameOf(value));
}

export function isEventId(value: unknown): boolean {
  return hasSigil(value, '$');
}

/** The parts of an `mxc://` address, only if both are safe to put in a URL's path. */
export function parseMxc(value: unknown): MxcAddress | undefined {
  const [, serverName, mediaId] = (typeof value === 'string' && MXC_URI.exec(value)) || [];
  if (!serverName || !mediaId || !isServerName(serverName)) return undefined;
  // The grammar lets a name be all dots, which a URL would read as a step up the path.
  return /^\.+$/.test(serverName) ? undefined : { serverName, mediaId };
}

import type { RoomLink } from './parseLink';

export const APP_SCHEME = 'parley://';

/** Also escapes `!`, at which some apps end a link. */
function escape(text: string): string {
  return encodeURIComponent(text).replaceAll('!', '%21');
}

/** `base` is a web app's address, ending in `/app/`, or `APP_SCHEME`. */
export function buildPermalink(
  base: string,
  { room, eventId, via }: Omit<RoomLink, 'kind'>,
): string {
  const query = [
    ...(eventId ? [`event=${escape(eventId)}`] : []),
    ...via.map((server) => `via=${escape(server)}`),
  ];
  return `${base}room/${escape(room)}${query.length > 0 ? '?' : ''}${query.join('&')}`;
}

import { asArray, asString } from '@/protocol/json';
import type { SessionCore } from '@/services/session/types';

const TIMEOUT_MS = 10_000;

/** The homeserver's relay. Without one, only devices that can reach each other connect. */
export async function fetchIceServers({ http }: SessionCore): Promise<RTCIceServer[]> {
  const reply = await http
    .request('GET', '/voip/turnServer', { timeoutMs: TIMEOUT_MS, noRetry: true })
    .catch(() => undefined);
  const urls = asArray(reply?.uris).flatMap((uri) => asString(uri) ?? []);
  if (!reply || urls.length === 0) return [];
  return [{ urls, username: asString(reply.username), credential: asString(reply.password) }];
}

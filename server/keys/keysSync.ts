import type { ToDeviceEvent } from '@/protocol/events';
import type { SyncSection, SyncWindow } from '@/server/sync/SyncSection';
import { deviceListChanges } from './keyChanges';
import { countOneTimeKeys, unusedFallbackAlgorithms } from './oneTimeKeys';
import { acknowledge, oldestInInbox, readInbox } from './toDevice/inbox';

/** Messages stay until a request's token lies past them, so a lost reply loses none. */
async function toDeviceEvents({
  server,
  session,
  since,
  upTo,
  nextCursors,
}: SyncWindow): Promise<ToDeviceEvent[]> {
  const oldest = await oldestInInbox(server.db, session);
  if (oldest === undefined) return [];
  const received = since?.cursors.d ?? since?.position ?? 0;
  if (oldest <= received) {
    server.db
      .write((tx) => acknowledge(tx, session, received))
      .catch(() => server.log.warn('Could not delete delivered to-device messages'));
  }
  const page = await readInbox(server.db, session, received, upTo);
  if (page.isFull) nextCursors.d = page.end;
  return page.events;
}

export const keysSync: SyncSection = async (window, response) => {
  const { server, session, since, upTo, changedRoomIds } = window;
  const events = await toDeviceEvents(window);
  if (events.length > 0) response.to_device = { events };
  response.device_one_time_keys_count = await countOneTimeKeys(server.db, session);
  response.device_unused_fallback_key_types = await unusedFallbackAlgorithms(server.db, session);
  if (since && since.position < upTo) {
    const lists = await deviceListChanges(
      server.db,
      session.userId,
      since.position,
      upTo,
      changedRoomIds,
    );
    if (lists.changed.length + lists.left.length > 0) response.device_lists = lists;
  }
  return Boolean(response.to_device ?? response.device_lists);
};

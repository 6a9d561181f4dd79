import type { SyncResponse } from '@/protocol/syncResponse';
import { perServer } from '@/server/Homeserver';
import { Memo } from '@/server/sync/Memo';
import type { SyncWindow } from '@/server/sync/SyncSection';
import { countOneTimeKeys, unusedFallbackAlgorithms } from './oneTimeKeys';

type KeyStock = Pick<
  SyncResponse,
  'device_one_time_keys_count' | 'device_unused_fallback_key_types'
>;

const stocksOf = perServer(() => new Memo<KeyStock>());

/** How many keys a device has left to be claimed. Every reply to a sync says so. */
export async function keyStockOf({
  server,
  session,
  since,
  upTo,
  changes,
}: SyncWindow): Promise<KeyStock> {
  const stocks = stocksOf(server);
  const key = `${session.userId} ${session.deviceId}`;
  return (
    (since && stocks.recall(key, upTo, changes.lastChange('keyStock', session.userId))) ??
    stocks.keep(key, upTo, {
      device_one_time_keys_count: await countOneTimeKeys(server.db, session),
      device_unused_fallback_key_types: await unusedFallbackAlgorithms(server.db, session),
    })
  );
}

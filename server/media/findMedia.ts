import { setTimeout } from 'node:timers/promises';
import { parseMxc, type MxcAddress } from '@/protocol/ids';
import { MatrixError, notFound } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { Media } from './entities';
import type { Patience } from './queries';
import { fetchMedia } from './remote/fetchMedia';
import { reservationOf } from './reservations';

const DEFAULT_WAIT_MS = 20_000;
const MAX_WAIT_MS = 60_000;
const LOOK_EVERY_MS = 200;

/** Fetches another server's file, and waits for one whose upload has been announced. */
export async function findMedia(
  server: Homeserver,
  { serverName, mediaId }: MxcAddress,
  { timeout_ms: waitMs = DEFAULT_WAIT_MS }: Patience,
): Promise<Media> {
  const { db, settings, stopping } = server;
  const address = { serverName, mediaId };
  const stored = (): Promise<Media | null> => db.repository(Media).findOneBy(address);
  const deadline = Date.now() + Math.min(waitMs, MAX_WAIT_MS);
  let media = await stored();
  if (serverName === settings.serverName) {
    while (!media && (await reservationOf(server, mediaId))) {
      if (Date.now() >= deadline || stopping.aborted) {
        throw new MatrixError(504, 'M_NOT_YET_UPLOADED', 'The file has not been uploaded yet.');
      }
      await setTimeout(LOOK_EVERY_MS);
      media = await stored();
    }
    // The upload may have ended between the two reads.
    media ??= await stored();
  } else if (settings.federates && parseMxc(`mxc://${serverName}/${mediaId}`)) {
    media ??= await fetchMedia(server, address);
  }
  if (!media) throw notFound('There is no such file.');
  return media;
}

import { randomBytes } from 'node:crypto';
import { MatrixError, notFound } from '@/protocol/MatrixError';
import type { MxcAddress } from '@/protocol/ids';
import type { Homeserver } from '@/server/Homeserver';
import { Media } from './entities';
import { mediaStoreOf } from './MediaStore';

type Description = Omit<Media, 'storeKey' | 'size' | 'createdTs'>;

export const newMediaId = (): string => randomBytes(16).toString('hex');

export function checkUploadSize({ settings }: Homeserver, size: number): void {
  if (size <= settings.maxUploadBytes) return;
  const megabytes = settings.maxUploadBytes / 1024 / 1024;
  throw new MatrixError(413, 'M_TOO_LARGE', `File too large (max ${megabytes} MB)`);
}

/** Streams a file into the store, and records it only once all of it is safely there. */
export async function storeMedia(
  server: Homeserver,
  description: Description,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  let size = 0;
  async function* withinLimit(): AsyncIterable<Uint8Array> {
    for await (const chunk of chunks) {
      checkUploadSize(server, (size += chunk.length));
      yield chunk;
    }
  }
  const storeKey = newMediaId();
  await mediaStoreOf(server).write(storeKey, withinLimit());
  await server.db.write((tx) =>
    tx.repository(Media).insert({ ...description, storeKey, size, createdTs: server.now() }),
  );
}

export async function findMedia(server: Homeserver, address: MxcAddress): Promise<Media> {
  const { serverName, mediaId } = address;
  const media = await server.db.repository(Media).findOneBy({ serverName, mediaId });
  if (!media) throw notFound('There is no such file.');
  return media;
}

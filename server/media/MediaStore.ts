import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { perServer } from '@/server/Homeserver';
import { DiskMediaStore } from './DiskMediaStore';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Clears away what a crash left half written. */
  prepare(): Promise<void>;
  /** Durable once it resolves. If `chunks` throws, nothing is kept. */
  write(key: string, chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable | undefined>;
  remove(key: string): Promise<void>;
}

export const mediaStoreOf = perServer(
  ({ settings }): MediaStore => new DiskMediaStore(join(settings.dataDir, 'media')),
);

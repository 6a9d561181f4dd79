import type { RoomVersion } from '@/protocol/roomVersions';
import type { VerifySignature } from '@/protocol/signing';
import type { LoadEvents } from './AuthGraph';

export interface ResolutionContext {
  version: RoomVersion;
  load: LoadEvents;
  verify: VerifySignature;
  /** In hexadecimal. Version 1 breaks ties with it. */
  sha1: (text: string) => string;
}

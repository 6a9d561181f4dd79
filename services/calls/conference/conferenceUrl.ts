import type { CallKind } from '@/services/calls/types';
import { permalinkFor } from '@/services/rooms/permalinks';
import type { SessionCore } from '@/services/session/types';

/** The room's permalink, which always names a server, with an offer to join its conference. */
export async function conferenceUrl(
  core: SessionCore,
  roomId: string,
  kind: CallKind,
): Promise<string> {
  return `${await permalinkFor(core, roomId)}&call=${kind}`;
}

import { IN_LIST } from '@/database/sql';
import { readRelations } from '@/services/events/eventRows';
import type { RoomEvent } from '@/services/events/types';
import type { SessionCore } from '@/services/session/types';
import { groupBy } from '@/services/crypto/collections';
import type { ExportFormat, ExportProgress } from './types';

const PAGE = 250;

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error('The export was cancelled.');
}

async function fetchAll(
  core: SessionCore,
  roomIds: string[],
  options: ExportOptions,
): Promise<void> {
  for (const roomId of roomIds) {
    let { complete } = await core.history.coverage(roomId);
    while (!complete) {
      stopIfCancelled(options.signal);
      const page = await core.history.fillOlder(roomId, PAGE);
      complete = page.complete;
      options.onProgress?.({ phase: 'fetching', sinceTs: page.sinceTs });
    }
  }
}

/** A gap in sync since the fetch has cut the live end off from the start, and is filled again. */
async function firstPage(
  core: SessionCore,
  roomId: string,
  options: ExportOptions,
): Promise<RoomEvent[]> {
  for (;;) {
    const [page, { complete }] = await Promise.all([
      core.history.readForward(roomId, undefined, PAGE),
      core.history.coverage(roomId),
    ]);
    if (complete) return page;
    await fetchAll(core, [roomId], options);
  }
}

async function* storedPages(
  core: SessionCore,
  roomId: string,
  options: ExportOptions,
): AsyncGenerator<RoomEvent[]> {
  let page = await firstPage(core, roomId, options);
  while (page.length > 0) {
    yield page;
    page = await core.history.readForward(roomId, page.at(-1)?.eventId, PAGE);
  }
}

/** Whether the room goes back to an earlier one that this device does not hold. */
export function lacksEarlierRoom({ history, rooms }: SessionCore, roomId: string): boolean {
  return !!rooms.get(history.lineage(roomId).at(-1) ?? roomId)?.predecessorId;
}

/**
 * A room's whole history, with that of the rooms it replaced, as the pieces of one text file.
 * What is missing is fetched first; everything is decrypted on the device.
 */
export async function* exportRoom(
  core: SessionCore,
  roomId: string,
  format: ExportFormat,
  options: ExportOptions = {},
): AsyncGenerator<string> {
  const lineage = core.history.lineage(roomId);
  await fetchAll(core, lineage, options);
  const stored = await core.db.get<{ total: number }>(
    `SELECT COUNT(*) AS total FROM events WHERE room_id ${IN_LIST}`,
    [JSON.stringify(lineage)],
  );
  const { name = '', topic } = core.rooms.get(roomId) ?? {};
  yield format.head({
    roomId,
    name,
    topic,
    exportedBy: core.account.userId,
    exportedAt: core.env.clock.now(),
    lacksEarlierRoom: lacksEarlierRoom(core, roomId),
  });
  let events = 0;
  for (const id of [...lineage].reverse()) {
    for await (const page of storedPages(core, id, options)) {
      stopIfCancelled(options.signal);
      const relations = await readRelations(
        core.db,
        id,
        page.map((event) => event.eventId),
      );
      const byTarget = groupBy(relations, (event) => event.relation?.eventId ?? '');
      const profiles = await core.members.profiles(id, [
        ...new Set(page.map((event) => event.sender)),
      ]);
      yield page
        .map((event) =>
          format.event(
            event,
            profiles.get(event.sender)?.name ?? event.sender,
            byTarget.get(event.eventId) ?? [],
          ),
        )
        .join('');
      events += page.length;
      options.onProgress?.({
        phase: 'writing',
        events,
        total: Math.max(events, stored?.total ?? 0),
      });
    }
  }
  yield format.foot();
}

import type { StateKey } from '@/protocol/auth/authEvents';
import { serverNameOf } from '@/protocol/ids';
import { stateSlot } from '@/protocol/stateResolution/stateMap';
import { saveEvent } from '@/server/federation/events/saveEvent';
import type { Homeserver } from '@/server/Homeserver';
import { applyRedaction } from '@/server/rooms/events/applyRedaction';
import { loadGraphEvent, type GraphEvent } from '@/server/rooms/graph/graphEvents';
import type { Room } from '@/server/rooms/roomRecords';
import { logStateChange } from '@/server/rooms/state/applyStateEvent';
import { snapshotLookup } from '@/server/rooms/state/readState';
import type { Sql, Transaction } from '@/server/storage/sql';

/** The state that decides what this server's people may read. */
async function visibilityKeys(
  { settings }: Homeserver,
  sql: Sql,
  roomId: string,
): Promise<StateKey[]> {
  const rows = await sql.all<{ user_id: string }>(
    'SELECT user_id FROM memberships WHERE room_id = ? AND user_id LIKE ?',
    [roomId, `%:${settings.serverName}`],
  );
  const members = rows
    .map((row) => row.user_id)
    .filter((id) => serverNameOf(id) === settings.serverName);
  return [
    ['m.room.history_visibility', ''],
    ...members.map((id): StateKey => ['m.room.member', id]),
  ];
}

/** Each batch opens by stating these keys. Views would grow with history if the repeats stayed. */
async function dropRepeat(
  tx: Transaction,
  roomId: string,
  [type, stateKey]: StateKey,
  after: number,
  eventId: string | null | undefined,
): Promise<void> {
  const where = 'WHERE room_id = ? AND type = ? AND state_key = ?';
  const next = await tx.get<{ position: number; event_id: string | null }>(
    `SELECT position, event_id FROM state_changes ${where} AND position >= ? AND position < 0
    ORDER BY position LIMIT 1`,
    [roomId, type, stateKey, after],
  );
  if (!next || next.event_id !== eventId) return;
  await tx.run(`DELETE FROM state_changes ${where} AND position = ?`, [
    roomId,
    type,
    stateKey,
    next.position,
  ]);
}

/**
 * Puts events whose state is known, oldest first, before everything in the timeline. Each takes two
 * positions: the first logs the state before it wherever the log says otherwise, as after a fork.
 */
export async function placeHistory(
  server: Homeserver,
  tx: Transaction,
  room: Room,
  eventIds: string[],
): Promise<void> {
  const { roomId } = room;
  const watched = await visibilityKeys(server, tx, roomId);
  const lowest = await tx.get<{ position: number }>('SELECT MIN(position) AS position FROM events');
  const top = Math.min(lowest?.position ?? 0, 0) - 1;
  const logged = new Map<string, string | null>();
  let loggedState: number | null | undefined;

  async function place(event: GraphEvent, position: number): Promise<void> {
    const { eventId, pdu, stateBefore, stateAfter } = event;
    const own: StateKey[] = pdu.state_key === undefined ? [] : [[pdu.type, pdu.state_key]];
    const keys: StateKey[] = [
      ...(stateBefore === loggedState ? [] : watched),
      ['m.room.member', pdu.sender],
    ];
    loggedState = stateAfter;
    const before = await snapshotLookup(tx, stateBefore, [...keys, ...own]);
    for (const [type, stateKey] of keys) {
      const { eventId = null, content = {} } = before(type, stateKey) ?? {};
      if (logged.get(stateSlot(type, stateKey)) === eventId) continue;
      logged.set(stateSlot(type, stateKey), eventId);
      await logStateChange(tx, roomId, {
        type,
        stateKey,
        eventId,
        content,
        position: position - 1,
        snapshotId: stateBefore,
      });
    }

    const replacesState = own[0] && before(...own[0])?.eventId;
    const standing = {
      status: 'timeline',
      position,
      stateBefore,
      stateAfter,
      replacesState,
    } as const;
    const stored = await saveEvent(tx, { eventId, pdu, isIntact: false }, room, standing);
    if (stored.redacts) await applyRedaction(server, tx, room, stored);
    if (stored.stateKey === undefined) return;
    logged.set(stateSlot(stored.type, stored.stateKey), eventId);
    await logStateChange(tx, roomId, {
      ...stored,
      stateKey: stored.stateKey,
      snapshotId: stateAfter,
    });
  }

  for (const [index, eventId] of eventIds.entries()) {
    const event = await loadGraphEvent(tx, eventId);
    if (event?.status !== 'outlier' || event.stateAfter === null) continue;
    await place(event, top - 2 * (eventIds.length - index) + 1);
  }
  for (const key of watched) await dropRepeat(tx, roomId, key, top, logged.get(stateSlot(...key)));
}

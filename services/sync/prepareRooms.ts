import type { Membership } from '@/protocol/events';
import { asObject } from '@/protocol/json';
import type { JoinedRoom, SyncResponse } from '@/protocol/syncResponse';
import { stateEventsOf } from '@/services/rooms/memberRows';
import type { Client } from '@/services/session/Client';
import type { RoomUpdate } from './writeRoom';

function isBanned(
  { state, state_after: stateAfter, timeline }: JoinedRoom,
  userId: string,
): boolean {
  const own = [state, timeline, stateAfter]
    .flatMap((list) => stateEventsOf(list?.events))
    .filter((event) => event.type === 'm.room.member' && event.state_key === userId);
  return own.at(-1)?.content.membership === 'ban';
}

/** Decrypts each room's part of a response. */
export function prepareRooms(
  client: Client,
  { rooms }: SyncResponse,
  since?: string,
): Promise<RoomUpdate[]> {
  // A room can stand in two sections, as when a kick is followed by an invite. The later here wins.
  const sections = new Map<string, [Membership, JoinedRoom]>();
  for (const name of ['leave', 'knock', 'invite', 'join'] as const) {
    for (const [roomId, raw] of Object.entries(asObject(rooms?.[name]))) {
      const room = asObject(raw);
      const isStripped = name === 'invite' || name === 'knock';
      const section = (isStripped ? { state: room[`${name}_state`] } : room) as JoinedRoom;

      sections.set(roomId, [
        name === 'leave' && isBanned(section, client.account.userId) ? 'ban' : name,
        section,
      ]);
    }
  }
  return Promise.all(
    [...sections].map(async ([roomId, [membership, section]]) => ({
      membership,
      section,
      since,
      timeline: await client.events.prepare(roomId, section.timeline?.events),
    })),
  );
}

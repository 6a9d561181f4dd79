import { serverNameOf } from '@/protocol/ids';
import { queueEvent } from '@/server/federation/transactions/outbox';
import type { Homeserver } from '@/server/Homeserver';
import type { EventStored } from '@/server/rooms/hooks';
import { serversIn } from '@/server/rooms/members/roomServers';
import type { Transaction } from '@/server/storage/sql';

const PRESENT: unknown[] = ['join', 'invite', 'knock'];

/** Queues one of our events for the room's other servers, and for that of anyone whom it removes. */
export async function publishEvent(
  server: Homeserver,
  tx: Transaction,
  { event, room, replaced, isForeign }: EventStored,
): Promise<void> {
  if (isForeign) return;
  const destinations = room.joinedCount > room.localCount ? await serversIn(tx, room.roomId) : [];
  const removes =
    event.type === 'm.room.member' &&
    PRESENT.includes(replaced?.content.membership) &&
    !PRESENT.includes(event.content.membership);
  if (removes) destinations.push(serverNameOf(event.stateKey ?? ''));
  if (destinations.length === 0) return;
  const author = serverNameOf(event.sender);
  await queueEvent(
    server,
    tx,
    destinations.filter((name) => name !== author),
    event,
  );
}

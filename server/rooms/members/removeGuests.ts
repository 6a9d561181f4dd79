import type { Homeserver } from '@/server/Homeserver';
import type { EventStored } from '@/server/rooms/hooks';
import type { Transaction } from '@/server/storage/sql';
import { changeMembership } from './changeMembership';

/** Guests leave in the same transaction that closes a room to them, and so see nothing later. */
export async function removeGuestsIfBarred(
  server: Homeserver,
  tx: Transaction,
  { event, room: { roomId, guestAccess }, erased }: EventStored,
): Promise<void> {
  if (guestAccess === 'can_join') return;
  if (![event, ...erased].some(({ type }) => type === 'm.room.guest_access')) return;
  const guests = await tx.all<{ user_id: string }>(
    `SELECT m.user_id FROM memberships AS m JOIN users AS u ON u.user_id = m.user_id
    WHERE m.room_id = ? AND m.membership = 'join' AND u.is_guest = 1`,
    [roomId],
  );
  const content = { membership: 'leave', reason: 'Guest access was turned off.' };
  for (const { user_id: guest } of guests) {
    await changeMembership(server, tx, { roomId, sender: guest, target: guest, content });
  }
}

import type { JsonObject } from '@/protocol/json';
import { memberProfile } from '@/server/accounts/users';
import type { Homeserver } from '@/server/Homeserver';
import { appendEvent } from '@/server/rooms/events/appendEvent';
import type { StoredEvent } from '@/server/rooms/events/storedEvents';
import type { Transaction } from '@/server/storage/sql';
import { findJoinAuthoriser } from './restrictedJoins';

const SHOWS_PROFILE: unknown[] = ['join', 'invite', 'knock'];

export interface MembershipDraft {
  roomId: string;
  sender: string;
  target: string;
  /** Holds `membership`. The target's profile fills in what it leaves out. */
  content: JsonObject;
}

export async function changeMembership(
  server: Homeserver,
  tx: Transaction,
  { roomId, sender, target, content: given }: MembershipDraft,
): Promise<StoredEvent> {
  const profile = SHOWS_PROFILE.includes(given.membership) ? await memberProfile(tx, target) : {};
  const content: JsonObject = { ...profile, ...given };
  // Only the server may vouch for a join: a client that named someone could enter any such room.
  delete content.join_authorised_via_users_server;
  const authoriser =
    given.membership === 'join' && (await findJoinAuthoriser(server, tx, roomId, target));
  if (authoriser) content.join_authorised_via_users_server = authoriser;
  return appendEvent(server, tx, { roomId, sender, type: 'm.room.member', stateKey: target, content });
}

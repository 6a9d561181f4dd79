import type { BasicEvent } from '@/protocol/events';
import { asObject, asString } from '@/protocol/json';
import type { UnsignedPdu } from '@/protocol/pdu';
import type { RoomVersion } from '@/protocol/roomVersions';
import type { Refusal } from './roomState';

export type StateKey = [type: string, stateKey: string];

type AuthSubject = BasicEvent & { sender: string; state_key?: string };

/** The pieces of state that authorise an event, and that it therefore lists in `auth_events`. */
export function authEventKeys(event: AuthSubject, version: RoomVersion): StateKey[] {
  if (event.type === 'm.room.create') return [];
  const keys: StateKey[] = [['m.room.power_levels', '']];
  if (!version.roomIdIsCreateEventId) keys.push(['m.room.create', '']);
  const members = new Set([event.sender]);

  if (event.type === 'm.room.member' && event.state_key !== undefined) {
    const { membership, third_party_invite, join_authorised_via_users_server } = event.content;
    members.add(event.state_key);
    if (membership === 'join' || membership === 'invite' || membership === 'knock') {
      keys.push(['m.room.join_rules', '']);
    }
    const token = asString(asObject(asObject(third_party_invite).signed).token);
    if (membership === 'invite' && token !== undefined) {
      keys.push(['m.room.third_party_invite', token]);
    }
    const authoriser = asString(join_authorised_via_users_server);
    if (membership === 'join' && version.restrictedJoins && authoriser) members.add(authoriser);
  }

  for (const userId of members) keys.push(['m.room.member', userId]);
  return keys;
}

/** Checks the list that a received event cites. The caller checks that none was itself rejected. */
export function checkAuthEventList(
  event: UnsignedPdu,
  cited: UnsignedPdu[],
  version: RoomVersion,
): Refusal {
  if (event.type === 'm.room.create') return undefined;
  const unused = new Set(authEventKeys(event, version).map((key) => JSON.stringify(key)));
  for (const { type, state_key, room_id } of cited) {
    if (!unused.delete(JSON.stringify([type, state_key]))) {
      return 'An auth event is repeated, or has no bearing on this event.';
    }
    if (room_id !== event.room_id) return 'An auth event belongs to another room.';
  }
  if (unused.has(JSON.stringify(['m.room.create', '']))) {
    return 'The create event is missing from the auth events.';
  }
  return undefined;
}

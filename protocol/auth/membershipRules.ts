import type { Membership } from '@/protocol/events';
import { asArray, asObject, asString } from '@/protocol/json';
import { prevIdsOf, type UnsignedPdu } from '@/protocol/pdu';
import type { PowerLevels } from '@/protocol/PowerLevels';
import type { RoomVersion } from '@/protocol/roomVersions';
import { signableJson } from '@/protocol/signing';
import type { AuthContext } from './authorise';
import { membershipIn, powerLevelsIn, type Refusal } from './roomState';

export const NOT_A_MEMBER = 'You are not a member of this room.';
const BANNED = 'You are banned from this room.';
const TARGET_BANNED = 'That person is banned from this room.';

interface Change extends AuthContext {
  event: UnsignedPdu;
  sender: string;
  target: string;
  senderJoined: boolean;
  /** The target's membership before the event. */
  current: Membership;
  joinRule: unknown;
  levels: PowerLevels;
}

export function allowsKnocking(joinRule: unknown, version: RoomVersion): boolean {
  return (
    (joinRule === 'knock' && version.knocking) ||
    (joinRule === 'knock_restricted' && version.knockRestrictedJoins)
  );
}

export function isRestricted(joinRule: unknown, version: RoomVersion): boolean {
  return (
    (joinRule === 'restricted' && version.restrictedJoins) ||
    (joinRule === 'knock_restricted' && version.knockRestrictedJoins)
  );
}

function checkJoin(change: Change): Refusal {
  const { event, sender, target, current, joinRule, levels, version } = change;
  const followsCreate =
    event.prev_events.length === 1 && prevIdsOf(event)[0] === change.createEventId;
  if (followsCreate && target === levels.creators[0]) return undefined;
  if (sender !== target) return 'You cannot join a room for someone else.';
  if (current === 'ban') return BANNED;
  if (joinRule === 'public') return undefined;

  const admitted = current === 'join' || current === 'invite';
  if (isRestricted(joinRule, version)) {
    const authoriser = asString(event.content.join_authorised_via_users_server);
    const vouchedFor =
      authoriser !== undefined &&
      membershipIn(change.state, authoriser) === 'join' &&
      levels.mayInvite(authoriser);
    return admitted || vouchedFor ? undefined : 'This room is for the members of certain spaces.';
  }
  const takesInvites = joinRule === 'invite' || allowsKnocking(joinRule, version);
  return admitted && takesInvites ? undefined : 'You need an invitation to join this room.';
}

function checkThirdPartyInvite({ event, sender, target, current, state, verify }: Change): Refusal {
  if (current === 'ban') return TARGET_BANNED;
  const signed = asObject(asObject(event.content.third_party_invite).signed);
  const token = asString(signed.token);
  const offer = token === undefined ? undefined : state('m.room.third_party_invite', token);
  if (signed.mxid !== target || offer?.sender !== sender) {
    return 'This does not answer an invitation that the sender made.';
  }
  const publicKeys = [offer.content, ...asArray(offer.content.public_keys)].flatMap(
    (holder) => asString(asObject(holder).public_key) ?? [],
  );
  const signatures = Object.values(asObject(signed.signatures))
    .flatMap((byKeyId) => Object.values(asObject(byKeyId)))
    .flatMap((signature) => asString(signature) ?? []);
  const text = signableJson(signed);
  const valid = signatures.some((signature) =>
    publicKeys.some((publicKey) => verify(text, signature, publicKey)),
  );
  return valid ? undefined : "The invitation's signature is not valid.";
}

function checkInvite(change: Change): Refusal {
  const { event, sender, senderJoined, current, levels } = change;
  if (event.content.third_party_invite !== undefined) return checkThirdPartyInvite(change);
  if (!senderJoined) return NOT_A_MEMBER;
  if (current === 'join') return 'That person is already in this room.';
  if (current === 'ban') return TARGET_BANNED;
  return levels.mayInvite(sender) ? undefined : 'You may not invite people to this room.';
}

function checkLeave({ sender, target, senderJoined, current, levels, version }: Change): Refusal {
  if (sender === target) {
    const present =
      current === 'join' || current === 'invite' || (current === 'knock' && version.knocking);
    return present ? undefined : NOT_A_MEMBER;
  }
  if (!senderJoined) return NOT_A_MEMBER;
  if (current === 'ban') {
    return levels.mayUnban(sender, target) ? undefined : 'You may not lift this ban.';
  }
  return levels.mayKick(sender, target) ? undefined : 'You may not remove that person.';
}

function checkBan({ sender, target, senderJoined, levels }: Change): Refusal {
  if (!senderJoined) return NOT_A_MEMBER;
  return levels.mayBan(sender, target) ? undefined : 'You may not ban that person.';
}

function checkKnock({ sender, target, current, joinRule, version }: Change): Refusal {
  if (!allowsKnocking(joinRule, version)) return 'This room takes no requests to join.';
  if (sender !== target) return 'You cannot ask to join for someone else.';
  if (current === 'ban') return BANNED;
  if (current === 'invite') return 'You are already invited to this room.';
  return current === 'join' ? 'You are already in this room.' : undefined;
}

const RULES = new Map<unknown, (change: Change) => Refusal>([
  ['join', checkJoin],
  ['invite', checkInvite],
  ['leave', checkLeave],
  ['ban', checkBan],
  ['knock', checkKnock],
]);

export function checkMembershipChange(event: UnsignedPdu, context: AuthContext): Refusal {
  const { state } = context;
  const { sender, state_key: target } = event;
  const rule = RULES.get(event.content.membership);
  if (target === undefined || !rule) return 'This is not a valid membership event.';
  return rule({
    ...context,
    event,
    sender,
    target,
    senderJoined: membershipIn(state, sender) === 'join',
    current: membershipIn(state, target),
    joinRule: state('m.room.join_rules', '')?.content.join_rule ?? 'invite',
    levels: powerLevelsIn(state),
  });
}

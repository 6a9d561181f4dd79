import { isUserId, serverNameOf } from '@/protocol/ids';
import { asString } from '@/protocol/json';
import type { UnsignedPdu } from '@/protocol/pdu';
import { findRoomVersion, type RoomVersion } from '@/protocol/roomVersions';
import type { VerifySignature } from '@/protocol/signing';
import { checkMembershipChange, NOT_A_MEMBER } from './membershipRules';
import { checkPowerLevelChange } from './powerLevelRules';
import { membershipIn, powerLevelsIn, type Refusal, type StateLookup } from './roomState';

export interface AuthContext {
  version: RoomVersion;
  /** Must answer for the create event and for the event's `authEventKeys`. */
  state: StateLookup;
  createEventId: string;
  verify: VerifySignature;
}

function checkCreate(event: UnsignedPdu, version: RoomVersion): Refusal {
  const { room_version, creator, additional_creators } = event.content;
  if (event.prev_events.length > 0) return 'A room is created only once.';
  if (version.roomIdIsCreateEventId) {
    if (event.room_id !== undefined) return 'The create event may not name a room ID.';
  } else if (serverNameOf(event.room_id ?? '') !== serverNameOf(event.sender)) {
    return "The room's ID must belong to its creator's server.";
  }
  if (room_version !== undefined && !findRoomVersion(room_version)) {
    return 'The room version is not known.';
  }
  if (!version.implicitCreator && creator === undefined) return 'The creator is not named.';
  if (
    version.privilegedCreators &&
    additional_creators !== undefined &&
    !(Array.isArray(additional_creators) && additional_creators.every(isUserId))
  ) {
    return 'additional_creators must be a list of user IDs.';
  }
  return undefined;
}

/**
 * The standard's authorisation rules, for one event against one state. That the event is signed by
 * its sender's server, and by that of a join's authoriser, is checked where it is received.
 */
export function authorise(event: UnsignedPdu, context: AuthContext): Refusal {
  const { version, state, createEventId } = context;
  const { type, sender, state_key } = event;
  if (type === 'm.room.create') return checkCreate(event, version);

  const create = state('m.room.create', '');
  if (!create) return 'The room has no create event.';
  if (version.roomIdIsCreateEventId && event.room_id !== `!${createEventId.slice(1)}`) {
    return "The room's ID is not that of its create event.";
  }
  if (
    create.content['m.federate'] === false &&
    serverNameOf(sender) !== serverNameOf(create.sender)
  ) {
    return 'This room is only for people on its own server.';
  }
  if (type === 'm.room.aliases' && version.serverAliases) {
    return state_key === serverNameOf(sender)
      ? undefined
      : 'A server lists only its own addresses.';
  }
  if (type === 'm.room.member') return checkMembershipChange(event, context);
  if (membershipIn(state, sender) !== 'join') return NOT_A_MEMBER;

  const levels = powerLevelsIn(state);
  if (type === 'm.room.third_party_invite') {
    return levels.mayInvite(sender) ? undefined : 'You may not invite people to this room.';
  }
  if (state_key === undefined ? !levels.maySend(sender, type) : !levels.maySetState(sender, type)) {
    return `Your power level is too low to send ${type} in this room.`;
  }
  if (state_key?.startsWith('@') && state_key !== sender) {
    return "You may not set state under someone else's user ID.";
  }
  if (type === 'm.room.redaction' && version.eventIds === 'named') {
    const isOwn =
      serverNameOf(asString(event.redacts) ?? '') === serverNameOf(event.event_id ?? '');
    if (!isOwn && levels.levelOf(sender) < levels.threshold('redact')) {
      return "You may not delete other people's messages in this room.";
    }
  }
  return type === 'm.room.power_levels' ? checkPowerLevelChange(event, levels, version) : undefined;
}

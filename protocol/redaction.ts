import type { BasicEvent } from './events';
import { fitsIdLength } from './ids';
import { asString, isJsonObject, type JsonObject } from './json';
import type { RoomVersion } from './roomVersions';

const EVENT_KEYS = [
  'event_id',
  'type',
  'room_id',
  'sender',
  'state_key',
  'hashes',
  'signatures',
  'depth',
  'prev_events',
  'auth_events',
  'origin_server_ts',
];
const EVENT_KEYS_BEFORE_REVISION = [...EVENT_KEYS, 'prev_state', 'origin', 'membership'];
const POWER_LEVEL_KEYS = [
  'ban',
  'events',
  'events_default',
  'kick',
  'redact',
  'state_default',
  'users',
  'users_default',
];

function pick(source: object, keys: string[]): JsonObject {
  const picked: JsonObject = {};
  for (const key of keys) if (key in source) picked[key] = (source as JsonObject)[key];
  return picked;
}

function keptContentKeys({ type, content }: BasicEvent, version: RoomVersion): string[] {
  switch (type) {
    case 'm.room.member':
      return version.keepsJoinAuthoriser
        ? ['membership', 'join_authorised_via_users_server']
        : ['membership'];
    case 'm.room.create':
      return version.revisedRedaction ? Object.keys(content) : ['creator'];
    case 'm.room.join_rules':
      return version.restrictedJoins ? ['join_rule', 'allow'] : ['join_rule'];
    case 'm.room.power_levels':
      return version.revisedRedaction ? [...POWER_LEVEL_KEYS, 'invite'] : POWER_LEVEL_KEYS;
    case 'm.room.history_visibility':
      return ['history_visibility'];
    case 'm.room.aliases':
      return version.serverAliases ? ['aliases'] : [];
    case 'm.room.redaction':
      return version.revisedRedaction ? ['redacts'] : [];
    default:
      return [];
  }
}

/** What is left of an event's content once it is deleted. */
export function redactContent(event: BasicEvent, version: RoomVersion): JsonObject {
  const kept = pick(event.content, keptContentKeys(event, version));
  const invite = event.content.third_party_invite;
  if (version.revisedRedaction && event.type === 'm.room.member' && isJsonObject(invite)) {
    kept.third_party_invite = pick(invite, ['signed']);
  }
  return kept;
}

/** The standard's redaction algorithm. It also drops `unsigned`. */
export function redactEvent<Event extends BasicEvent>(event: Event, version: RoomVersion): Event {
  const kept = pick(event, version.revisedRedaction ? EVENT_KEYS : EVENT_KEYS_BEFORE_REVISION);
  kept.content = redactContent(event, version);
  return kept as object as Event;
}

/** The ID of the event that a redaction deletes, read from where this room version keeps it. */
export function redactionTarget(
  event: BasicEvent & { redacts?: string },
  version: RoomVersion,
): string | undefined {
  if (event.type !== 'm.room.redaction') return undefined;
  const target = asString(version.revisedRedaction ? event.content.redacts : event.redacts);
  return target !== undefined && fitsIdLength(target) ? target : undefined;
}

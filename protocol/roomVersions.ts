/** How one room version differs from the others. Code asks these flags, never the version's ID. */
export interface RoomVersion {
  id: string;
  /** `named` events carry an ID that their server chose, and cite others together with a hash. */
  eventIds: 'named' | 'base64' | 'base64url';
  /** A signing key counts only for events from before it expired. */
  keysExpire: boolean;
  /** Events from other servers may hold only whole numbers. */
  wholeNumbers: boolean;
  /** Any server may set `m.room.aliases` under its own name, and redaction keeps the list. */
  serverAliases: boolean;
  /** Changes to `notifications` in the power levels are checked like those to `events`. */
  guardsNotifications: boolean;
  knocking: boolean;
  restrictedJoins: boolean;
  /** Redaction keeps `join_authorised_via_users_server`. */
  keepsJoinAuthoriser: boolean;
  knockRestrictedJoins: boolean;
  /** Power levels written as strings are refused. */
  integerPowerLevels: boolean;
  /** The creator is the create event's sender, and is not named in its content. */
  implicitCreator: boolean;
  /** `redacts` stands in the content, and redaction keeps version 11's sets of keys. */
  revisedRedaction: boolean;
  /** Creators outrank every power level, and there may be several. */
  privilegedCreators: boolean;
  /** The room's ID is its create event's ID, and that event is never listed in `auth_events`. */
  roomIdIsCreateEventId: boolean;
  stateResolution: '1' | '2' | '2.1';
}

const v1: RoomVersion = {
  id: '1',
  eventIds: 'named',
  keysExpire: false,
  wholeNumbers: false,
  serverAliases: true,
  guardsNotifications: false,
  knocking: false,
  restrictedJoins: false,
  keepsJoinAuthoriser: false,
  knockRestrictedJoins: false,
  integerPowerLevels: false,
  implicitCreator: false,
  revisedRedaction: false,
  privilegedCreators: false,
  roomIdIsCreateEventId: false,
  stateResolution: '1',
};
const v2: RoomVersion = { ...v1, id: '2', stateResolution: '2' };
const v3: RoomVersion = { ...v2, id: '3', eventIds: 'base64' };
const v4: RoomVersion = { ...v3, id: '4', eventIds: 'base64url' };
const v5: RoomVersion = { ...v4, id: '5', keysExpire: true };
const v6: RoomVersion = {
  ...v5,
  id: '6',
  wholeNumbers: true,
  serverAliases: false,
  guardsNotifications: true,
};
const v7: RoomVersion = { ...v6, id: '7', knocking: true };
const v8: RoomVersion = { ...v7, id: '8', restrictedJoins: true };
const v9: RoomVersion = { ...v8, id: '9', keepsJoinAuthoriser: true };
const v10: RoomVersion = { ...v9, id: '10', knockRestrictedJoins: true, integerPowerLevels: true };
const v11: RoomVersion = { ...v10, id: '11', implicitCreator: true, revisedRedaction: true };
const v12: RoomVersion = {
  ...v11,
  id: '12',
  privilegedCreators: true,
  roomIdIsCreateEventId: true,
  stateResolution: '2.1',
};

export const ROOM_VERSIONS: readonly RoomVersion[] = [
  v1,
  v2,
  v3,
  v4,
  v5,
  v6,
  v7,
  v8,
  v9,
  v10,
  v11,
  v12,
];
export const DEFAULT_ROOM_VERSION = v12;

export function findRoomVersion(id: unknown): RoomVersion | undefined {
  return ROOM_VERSIONS.find((version) => version.id === id);
}

/**
 * The rules by which to read a room of any version, for the app, which also meets rooms on other
 * servers. A room that names none is of version 1, and unknown ones are read as the newest.
 */
export function nearestRoomVersion(id: unknown): RoomVersion {
  return findRoomVersion(id ?? v1.id) ?? v12;
}

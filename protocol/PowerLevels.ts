import { asArray, asObject, asString, type JsonObject } from './json';
import { nearestRoomVersion, type RoomVersion } from './roomVersions';

const DEFAULT_THRESHOLDS = {
  users_default: 0,
  events_default: 0,
  state_default: 50,
  invite: 0,
  kick: 50,
  ban: 50,
  redact: 50,
};

export type Threshold = keyof typeof DEFAULT_THRESHOLDS;
export const THRESHOLDS = Object.keys(DEFAULT_THRESHOLDS) as Threshold[];

export const MODERATOR_LEVEL = 50;
export const ADMIN_LEVEL = 100;
/** What upgrading takes in a room with privileged creators: more than an admin has. */
export const OWNER_LEVEL = 150;
export const CREATOR_LEVEL = Infinity;

export interface CreateEvent {
  sender: string;
  content: JsonObject;
}

/** Rooms before version 10 may spell a level as a string. */
export function parseLevel(value: unknown): number | undefined {
  if (typeof value === 'number') return Math.trunc(value);
  return typeof value === 'string' && /^\s*[+-]?\d+\s*$/.test(value) ? Number(value) : undefined;
}

/**
 * Who may do what in a room, by rank alone: whether someone is a member is the caller's to check.
 * The server's authorisation rules and the app's menus both ask here, so they cannot disagree.
 */
export class PowerLevels {
  readonly version: RoomVersion;
  readonly creators: string[];

  /** @param content That of `m.room.power_levels`, if the room has one. */
  constructor(
    create: CreateEvent | undefined,
    readonly content: JsonObject | undefined,
  ) {
    this.version = nearestRoomVersion(create?.content.room_version);
    const first = this.version.implicitCreator ? create?.sender : create?.content.creator;
    const others = this.version.privilegedCreators ? create?.content.additional_creators : [];
    this.creators = [first, ...asArray(others)].flatMap((id) => asString(id) ?? []);
  }

  /** Whether the user outranks every level, and so can never be listed, demoted or removed. */
  isPrivilegedCreator(userId: string): boolean {
    return this.version.privilegedCreators && this.creators.includes(userId);
  }

  levelOf(userId: string): number {
    if (this.isPrivilegedCreator(userId)) return CREATOR_LEVEL;
    if (!this.content) return this.creators.includes(userId) ? ADMIN_LEVEL : 0;
    return parseLevel(asObject(this.content.users)[userId]) ?? this.threshold('users_default');
  }

  /** Creators and everyone listed by name, highest first. */
  rankedUsers(): string[] {
    const listed = Object.keys(asObject(this.content?.users));
    return [...new Set([...this.creators, ...listed])].sort(
      (left, right) => this.levelOf(right) - this.levelOf(left) || 0,
    );
  }

  threshold(name: Threshold): number {
    return parseLevel(this.content?.[name]) ?? DEFAULT_THRESHOLDS[name];
  }

  levelToSend(type: string): number {
    return this.levelForType(type) ?? this.threshold('events_default');
  }

  levelToSetState(type: string): number {
    return this.levelForType(type) ?? this.threshold('state_default');
  }

  isAdmin(userId: string): boolean {
    return this.levelOf(userId) >= ADMIN_LEVEL;
  }

  maySend(userId: string, type: string): boolean {
    return this.levelOf(userId) >= this.levelToSend(type);
  }

  maySetState(userId: string, type: string): boolean {
    return this.levelOf(userId) >= this.levelToSetState(type);
  }

  mayInvite(userId: string): boolean {
    return this.reaches(userId, 'invite');
  }

  /** Also covers withdrawing an invite and declining a knock. */
  mayKick(userId: string, targetId: string): boolean {
    return this.reaches(userId, 'kick') && this.outranks(userId, targetId);
  }

  mayBan(userId: string, targetId: string): boolean {
    return this.reaches(userId, 'ban') && this.outranks(userId, targetId);
  }

  mayUnban(userId: string, targetId: string): boolean {
    return this.reaches(userId, 'ban') && this.mayKick(userId, targetId);
  }

  mayRedact(userId: string, authorId: string): boolean {
    return (
      this.maySend(userId, 'm.room.redaction') &&
      (userId === authorId || this.reaches(userId, 'redact'))
    );
  }

  mayNotifyRoom(userId: string): boolean {
    const needed = parseLevel(asObject(this.content?.notifications).room) ?? MODERATOR_LEVEL;
    return this.levelOf(userId) >= needed;
  }

  maySetLevel(userId: string, targetId: string, level: number): boolean {
    return (
      this.maySetState(userId, 'm.room.power_levels') &&
      !this.isPrivilegedCreator(targetId) &&
      (userId === targetId || this.outranks(userId, targetId)) &&
      level <= this.levelOf(userId)
    );
  }

  /** The lowest level that can do everything here, which is what a successor must be given. */
  levelForEverything(): number {
    const perType = Object.values(asObject(this.content?.events)).map(parseLevel);
    const levels = [...THRESHOLDS.map((name) => this.threshold(name)), ...perType];
    return Math.max(ADMIN_LEVEL, ...levels.map((level) => level ?? 0));
  }

  private levelForType(type: string): number | undefined {
    return parseLevel(asObject(this.content?.events)[type]);
  }

  private reaches(userId: string, name: Threshold): boolean {
    return this.levelOf(userId) >= this.threshold(name);
  }

  private outranks(userId: string, targetId: string): boolean {
    return this.levelOf(userId) > this.levelOf(targetId);
  }
}

import type { Membership } from '@/protocol/events';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';
import type { RecentChanges } from './RecentChanges';

const LINGER_MS = 60_000;

const watchesOf = perServer(() => new Map<string, UserWatch>());

/**
 * Stays subscribed to a user's joined rooms from one long poll to the next, so that a poll costs
 * the same with a thousand quiet rooms as with one. Each `refresh` brings it up to date.
 */
export class UserWatch {
  /** Each with the function that unsubscribes from it. */
  readonly joinedRooms = new Map<string, () => void>();
  /** Of the user's newest change of membership. */
  position = Number.MIN_SAFE_INTEGER;
  private checkedAt = -Infinity;
  private readonly listeners = new Set<() => void>();
  private readonly unsubscribe: () => void;
  private readonly expiry: NodeJS.Timeout;

  private constructor(
    private readonly server: Homeserver,
    private readonly userId: string,
  ) {
    this.unsubscribe = server.notifier.subscribe([topics.user(userId)], this.wake);
    this.expiry = setTimeout(() => this.expire(), LINGER_MS).unref();
  }

  static of(server: Homeserver, userId: string): UserWatch {
    const watch = watchesOf(server).get(userId) ?? new UserWatch(server, userId);
    watchesOf(server).set(userId, watch);
    return watch;
  }

  listen(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      this.expiry.refresh();
    };
  }

  /** Resolves to whether anything had changed. */
  async refresh(recent: RecentChanges, upTo: number): Promise<boolean> {
    const { db, notifier } = this.server;
    const isStale = recent.since(this.checkedAt, 'memberships', this.userId);
    const changes = !isStale
      ? []
      : await db.all<{ room_id: string; membership: Membership; position: number }>(
          `SELECT room_id, membership, position FROM memberships
       WHERE user_id = ? AND position > ? ORDER BY position`,
          [this.userId, this.position],
        );
    for (const { room_id: roomId, membership, position } of changes) {
      // Another device's refresh has been here already.
      if (position <= this.position) continue;
      this.position = position;
      this.joinedRooms.get(roomId)?.();
      if (membership !== 'join') this.joinedRooms.delete(roomId);
      else this.joinedRooms.set(roomId, notifier.subscribe([topics.room(roomId)], this.wake));
    }
    this.checkedAt = Math.max(this.checkedAt, upTo);
    return changes.length > 0;
  }

  private readonly wake = (): void => {
    for (const listener of this.listeners) listener();
  };

  private expire(): void {
    if (this.listeners.size > 0 || watchesOf(this.server).get(this.userId) !== this) return;
    watchesOf(this.server).delete(this.userId);
    this.unsubscribe();
    for (const unsubscribe of this.joinedRooms.values()) unsubscribe();
  }
}

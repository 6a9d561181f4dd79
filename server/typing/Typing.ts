import { EventEmitter } from 'node:events';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';

interface TypingRoom {
  expiries: Map<string, NodeJS.Timeout>;
  serial: number;
}

export interface TypingNotice {
  roomId: string;
  userId: string;
  isTyping: boolean;
}

interface Events {
  change: [roomId: string];
  /** Also when someone says that they are still typing. */
  notice: [TypingNotice];
}

/** Who is typing where. It is worth nothing after a restart, so it is never stored. */
export class Typing extends EventEmitter<Events> {
  /** Rises with each change. It starts from the time, so that it also rises across restarts. */
  serial = Date.now();
  private readonly rooms = new Map<string, TypingRoom>();

  constructor(private readonly server: Homeserver) {
    super();
  }

  usersIn(roomId: string): string[] {
    return [...(this.rooms.get(roomId)?.expiries.keys() ?? [])];
  }

  changedSince(serial: number, roomIds: Iterable<string>): string[] {
    if (serial === this.serial) return [];
    return [...roomIds].filter((roomId) => (this.rooms.get(roomId)?.serial ?? 0) > serial);
  }

  start(roomId: string, userId: string, timeoutMs: number): void {
    const room = this.rooms.get(roomId) ?? { expiries: new Map(), serial: 0 };
    this.rooms.set(roomId, room);
    const running = room.expiries.get(userId);
    clearTimeout(running);
    room.expiries.set(userId, setTimeout(() => this.stop(roomId, userId), timeoutMs).unref());
    if (!running) this.announce(roomId, room);
    this.emit('notice', { roomId, userId, isTyping: true });
  }

  stop(roomId: string, userId: string): void {
    const room = this.rooms.get(roomId);
    clearTimeout(room?.expiries.get(userId));
    if (!room?.expiries.delete(userId)) return;
    this.announce(roomId, room);
    this.emit('notice', { roomId, userId, isTyping: false });
  }

  private announce(roomId: string, room: TypingRoom): void {
    room.serial = this.serial = Math.max(this.serial + 1, Date.now());
    this.server.notifier.notify(topics.room(roomId));
    this.emit('change', roomId);
  }
}

export const typingOf = perServer((server) => new Typing(server));

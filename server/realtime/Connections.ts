import type { Socket } from 'socket.io';
import type { Session } from '@/server/accounts/sessions';
import type { Homeserver } from '@/server/Homeserver';
import { topics, type Topic } from '@/server/Notifier';
import { viewRoom, type RoomView } from '@/server/rooms/RoomView';
import type { Sql } from '@/server/storage/sql';
import { SharedReads } from '@/server/sync/SharedReads';

export interface Recipient {
  socket: Socket;
  view: RoomView;
  sql: Sql;
}

export const sessionOf = (socket: Socket): Session => socket.data as Session;

/**
 * Finds sockets by the Socket.IO rooms that they are in, which are named as the notifier's topics.
 * Those only narrow the search: what each socket may get is decided by its view of the room.
 */
export class Connections {
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private readonly server: Homeserver,
    private readonly namespace: Socket['nsp'],
  ) {}

  socketsIn(...wanted: Topic[]): Socket[] {
    const ids = new Set(
      wanted.flatMap((topic) => [...(this.namespace.adapter.rooms.get(topic) ?? [])]),
    );
    return [...ids].flatMap((id) => this.namespace.sockets.get(id) ?? []);
  }

  /** Runs after all that was queued before, so that each socket gets things in order. */
  enqueue(task: () => Promise<void> | void): void {
    this.queue = this.queue
      .then(task)
      .catch(({ stack }: Error) => this.server.log.error({ stack }, 'A socket delivery failed'));
  }

  /** Visits the sockets of a room's members, and those of `alsoUserId`. */
  deliver(roomId: string, visit: (to: Recipient) => Promise<void> | void, alsoUserId = ''): void {
    if (this.namespace.sockets.size === 0) return;
    this.enqueue(async () => {
      const sockets = this.socketsIn(topics.room(roomId), topics.user(alsoUserId));
      if (sockets.length === 0) return;
      const sql = SharedReads.at(this.server, await this.server.db.position());
      for (const socket of sockets) {
        await visit({ socket, sql, view: await viewRoom(sql, sessionOf(socket), roomId) });
      }
    });
  }

  idle(): Promise<void> {
    return this.queue;
  }
}

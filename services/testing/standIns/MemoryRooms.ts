import type { ClientEvent } from '@/protocol/events';
import type { JsonObject } from '@/protocol/json';
import { Emitter } from '@/utils/Emitter';

const SYNC_LIMIT = 10;

/** Rooms as one list of events. A token is a place in that list, and nothing is authorised. */
export class MemoryRooms {
  readonly events: ClientEvent[] = [];
  readonly appended = new Emitter<ClientEvent>();

  /** A transaction ID seen before gives the first event again. */
  append(
    roomId: string,
    sender: string,
    type: string,
    content: JsonObject,
    extra: { stateKey?: string; txnId?: string } = {},
  ) {
    const duplicate =
      extra.txnId && this.events.find(({ unsigned }) => unsigned?.transaction_id === extra.txnId);
    if (duplicate) return duplicate.event_id;
    const event = {
      event_id: `$event${this.events.length}`,
      room_id: roomId,
      origin_server_ts: Date.now(),
      sender,
      type,
      content,
      state_key: extra.stateKey,
      unsigned: { transaction_id: extra.txnId },
    };
    this.events.push(event);
    this.appended.emit(event);
    return event.event_id;
  }

  /** The first member is its creator. */
  create(name: string, members: string[]) {
    const roomId = `!room${this.events.length}:stand.in`;
    this.append(roomId, members[0], 'm.room.create', { room_version: '12' }, { stateKey: '' });
    for (const userId of members)
      this.append(roomId, userId, 'm.room.member', { membership: 'join' }, { stateKey: userId });
    this.append(roomId, members[0], 'm.room.name', { name }, { stateKey: '' });
    return roomId;
  }

  say(roomId: string, sender: string, body: string) {
    return this.append(roomId, sender, 'm.room.message', { msgtype: 'm.text', body });
  }

  between(roomId: string, from = 0, to = Infinity) {
    return this.events.slice(from, to).filter((event) => event.room_id === roomId);
  }

  page(roomId: string, from: number, dir: string, limit: number) {
    const all = dir === 'f' ? this.between(roomId, from) : this.between(roomId, 0, from).reverse();
    const chunk = all.slice(0, limit);
    const end = this.events.indexOf(chunk.at(-1)!) + (dir === 'f' ? 1 : 0);
    return { chunk, start: String(from), end: all.length > limit ? String(end) : undefined };
  }

  sync(since: number) {
    const roomIds = new Set(this.events.slice(since).map((event) => event.room_id!));
    const join = [...roomIds].map((roomId) => {
      const news = this.between(roomId, since);
      const events = news.slice(-SYNC_LIMIT);
      const joined = this.between(roomId).filter(({ content }) => content.membership === 'join');
      const room = {
        summary: { 'm.joined_member_count': joined.length },
        state: {
          events: news.slice(0, -SYNC_LIMIT).filter((event) => event.state_key !== undefined),
        },
        timeline: {
          events,
          limited: news.length > SYNC_LIMIT,
          prev_batch: String(this.events.indexOf(events[0])),
        },
      };
      return [roomId, room];
    });
    return { next_batch: String(this.events.length), rooms: { join: Object.fromEntries(join) } };
  }
}

import { asObject, asString } from '@/protocol/json';
import { applyEdit, currentContent, latestEdit, repliedToId } from '@/services/events/edits';
import { entryKind } from '@/services/events/entryKind';
import { toRoomEvent } from '@/services/events/roomEvent';
import type { RoomEvent } from '@/services/events/types';
import type { Viewer } from '@/services/rooms/unread';
import type { Profile } from '@/services/rooms/types';
import { targetOf, type Outgoing } from '@/services/sending/outgoing';
import { addTo, type Surroundings } from './surroundings';
import type { EntryKind, Reaction, ReplyTarget, TimelineEntry } from './types';

export interface Scene extends Viewer, Surroundings {
  events: RoomEvent[];
  unsent: Outgoing[];
  isLive: boolean;
  isEncrypted(roomId: string): boolean;
}

function profileOf(scene: Scene, userId: string): Profile {
  return scene.profiles.get(userId) ?? { userId, name: userId };
}

function asEvent(
  { roomId, txnId, eventId, type, content, ts }: Outgoing,
  sender: string,
): RoomEvent {
  return toRoomEvent(roomId, {
    event_id: eventId ?? txnId,
    type,
    content,
    sender,
    origin_server_ts: ts,
    unsigned: { transaction_id: txnId },
  });
}

function sendStateOf({ txnId, eventId, failure }: Outgoing): Partial<TimelineEntry> {
  return eventId ? {} : { sendState: failure ? 'failed' : 'pending', txnId, failure };
}

function reactionsOf(scene: Scene, relations: RoomEvent[]): Reaction[] {
  const byKey = new Map<string, RoomEvent[]>();
  const withdrawn = scene.unsent.filter(({ type }) => type === 'm.room.redaction').map(targetOf);
  for (const event of [...relations].sort((left, right) => left.ts - right.ts)) {
    const key = asString(asObject(event.content['m.relates_to']).key);
    const counts = event.relation?.type === 'm.annotation' && !scene.ignored.has(event.sender);
    if (key && counts && !withdrawn.includes(event.eventId)) addTo(byKey, key, event);
  }
  return [...byKey].map(([key, events]) => ({
    key,
    senders: [...new Set(events.map(({ sender }) => sender))].map((sender) =>
      profileOf(scene, sender),
    ),
    ownId: events.find(({ sender }) => sender === scene.userId)?.eventId,
  }));
}

function replyOf(scene: Scene, event: RoomEvent): ReplyTarget | undefined {
  const eventId = repliedToId(event.content);
  if (!eventId) return undefined;
  const unsent = scene.unsent.find((message) => (message.eventId ?? message.txnId) === eventId);
  const quoted = unsent ? asEvent(unsent, scene.userId) : scene.quoted.get(eventId);
  const kind = quoted && entryKind(quoted, scene.ignored);
  if (!quoted || !kind) return { eventId };
  const content = currentContent(quoted, scene.relations.get(eventId) ?? []);
  return { eventId, original: { sender: profileOf(scene, quoted.sender), kind, content } };
}

function entryOf(scene: Scene, event: RoomEvent, kind: EntryKind): TimelineEntry {
  const { eventId, roomId, sender, stateKey, wire } = event;
  const relations = scene.relations.get(eventId) ?? [];
  const unsent = scene.unsent.filter((message) => targetOf(message) === eventId);
  const edit = latestEdit(event, relations);
  // What is shown is the edit's text, so the shield must speak of the edit's sender.
  const { decryption } = edit ?? event;
  const content = currentContent(event, relations);
  const isOwn = sender === scene.userId;
  const entry: TimelineEntry = {
    key: (isOwn && asString(wire.unsigned?.transaction_id)) || eventId,
    id: eventId,
    roomId,
    eventId,
    kind: kind === 'message' && typeof content.body !== 'string' ? 'unreadable' : kind,
    type: event.type,
    content,
    sender: profileOf(scene, sender),
    isOwn,
    ts: event.ts,
    stateKey,
    prevContent: wire.unsigned?.prev_content && asObject(wire.unsigned.prev_content),
    target: event.type === 'm.room.member' && stateKey ? profileOf(scene, stateKey) : undefined,
    edited: edit !== undefined,
    reply: replyOf(scene, event),
    reactions: event.redacted
      ? []
      : reactionsOf(scene, [
          ...relations,
          ...unsent.map((message) => asEvent(message, scene.userId)),
        ]),
    readBy: [],
    sendState: 'sent',
    encryption: decryption && {
      ok: decryption.ok,
      info: decryption.info,
      reason: decryption.ok ? undefined : decryption.reason,
    },
    unencrypted: kind === 'message' && !decryption && scene.isEncrypted(roomId),
  };
  for (const message of unsent) {
    if (entry.sendState !== 'failed') Object.assign(entry, sendStateOf(message));
    if (message.type === 'm.room.redaction' && !message.failure)
      Object.assign(entry, { kind: 'deleted', content: {}, reactions: [], reply: undefined });
    else if (message.content['m.new_content'])
      Object.assign(entry, { content: applyEdit(event.content, message.content), edited: true });
  }
  return entry;
}

function unsentEntry(scene: Scene, message: Outgoing): TimelineEntry[] {
  const event = asEvent(message, scene.userId);
  const kind = entryKind(event, scene.ignored);
  if (!kind) return [];
  const { eventId, upload } = message;
  return [
    {
      ...entryOf(scene, event, kind),
      ...sendStateOf(message),
      eventId,
      upload,
      unencrypted: false,
    },
  ];
}

export function buildEntries(scene: Scene): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const event of scene.events) {
    const kind = entryKind(event, scene.ignored);
    if (kind) entries.push(entryOf(scene, event, kind));
    // A receipt for an edit or a reaction shows on the row above it.
    for (const { userId, ts } of scene.receipts.get(event.eventId) ?? []) {
      if (!scene.ignored.has(userId))
        entries.at(-1)?.readBy.push({ ...profileOf(scene, userId), ts });
    }
  }
  for (const { readBy } of entries) readBy.sort((left, right) => right.ts - left.ts);
  if (!scene.isLive) return entries;
  const shown = new Set(entries.map(({ key }) => key));
  return [
    ...entries,
    ...scene.unsent
      .filter(({ txnId }) => !shown.has(txnId))
      .flatMap((message) => unsentEntry(scene, message)),
  ];
}

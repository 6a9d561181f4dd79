import { isDeepStrictEqual } from 'node:util';
import { serverNameOf } from '@/protocol/ids';
import {
  encoded,
  federationRequest,
  ignoreRefusal,
} from '@/server/federation/transport/federationRequest';
import { relationOf } from '@/server/rooms/events/relations';
import { findEvents } from '@/server/rooms/events/storedEvents';
import { loadGraphEvent } from '@/server/rooms/graph/graphEvents';
import { indexEvents } from '@/server/search/indexEvents';
import type { Source } from './fetchContext';
import { isSameEvent, parseEvents, verifyEvents, type VerifiedEvent } from './verifyEvent';

const ASKING_MS = 10_000;

/**
 * A server that joined later than we did may hold only redacted copies of what our people may read.
 * Their authors' servers are asked for those, for as long as a transaction can be kept waiting.
 */
export async function withWholeCopies(
  { server, origin, rules }: Source,
  events: VerifiedEvent[],
): Promise<VerifiedEvent[]> {
  const deadline = Date.now() + ASKING_MS;
  const whole = new Map<string, VerifiedEvent>();
  const spared = new Set([origin, server.settings.serverName]);
  for (const { eventId, pdu, isIntact } of events) {
    const author = serverNameOf(pdu.sender);
    const timeoutMs = deadline - Date.now();
    if (isIntact || spared.has(author) || timeoutMs <= 0) continue;
    const call = { path: encoded`/v1/event/${eventId}`, timeoutMs };
    const reply = await federationRequest(server, author, call).catch(ignoreRefusal);
    if (!reply) spared.add(author);
    const copies = parseEvents(reply?.pdus, rules)
      .filter((copy) => copy.eventId === eventId && isSameEvent(copy, { eventId, pdu }, rules))
      .slice(0, 1);
    const [copy] = await verifyEvents(server, copies, rules.version);
    if (copy?.isIntact) whole.set(eventId, copy);
  }
  return events.map((event) => whole.get(event.eventId) ?? event);
}

/** Gives a message that we hold without its content, though nobody deleted it, that content. */
export async function makeWhole({ server, rules }: Source, event: VerifiedEvent): Promise<void> {
  const { eventId, pdu, isIntact } = event;
  if (!isIntact || pdu.state_key !== undefined || pdu.type === 'm.room.redaction') return;
  await server.db.write(async (tx) => {
    const held = await loadGraphEvent(tx, eventId);
    if (held?.status !== 'timeline' || held.redactedBy) return;
    if (isDeepStrictEqual(held.pdu.content, pdu.content) || !isSameEvent(held, event, rules))
      return;
    const { content, ...envelope } = pdu;
    const { relatesTo, relType } = relationOf(content) ?? {};
    await tx.run(
      'UPDATE events SET content = ?, envelope = ?, relates_to = ?, rel_type = ? WHERE event_id = ?',
      [JSON.stringify(content), JSON.stringify(envelope), relatesTo, relType, eventId],
    );
    await indexEvents(tx, await findEvents(tx, [eventId]));
  });
}

import { MatrixError } from '@/protocol/MatrixError';
import { MAX_EVENT_BYTES, type Pdu } from '@/protocol/pdu';
import type { PowerLevels } from '@/protocol/PowerLevels';
import { redactionTarget } from '@/protocol/redaction';
import type { SignedEvent } from '@/protocol/signing';
import type { Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';
import { eventStored } from '@/server/rooms/hooks';
import type { Room } from '@/server/rooms/roomRecords';
import { applyStateEvent } from '@/server/rooms/state/applyStateEvent';
import type { Transaction } from '@/server/storage/sql';
import { applyRedaction } from './applyRedaction';
import { relationOf } from './relations';
import type { StoredEvent } from './storedEvents';

export interface ClientTransaction {
  deviceId: string;
  txnId: string;
}

export interface Placement {
  /** Brought up to date in place. */
  room: Room;
  levels: PowerLevels;
  replaced?: StoredEvent;
  transaction?: ClientTransaction;
}

async function insertEvent(
  tx: Transaction,
  event: StoredEvent,
  pdu: Pdu,
  stateBefore: number | null,
): Promise<void> {
  const content = JSON.stringify(pdu.content);
  const envelope = JSON.stringify({ ...pdu, content: undefined });
  if (Buffer.byteLength(`${envelope},"content":${content}`) > MAX_EVENT_BYTES) {
    throw new MatrixError(413, 'M_TOO_LARGE', 'An event may take 64 KiB at most.');
  }
  await tx.run(
    `INSERT INTO events (position, event_id, room_id, status, type, state_key, sender,
      origin_server_ts, state_before, replaces_state, redacts, relates_to, rel_type, txn_device,
      txn_id, content, envelope)
    VALUES (?, ?, ?, 'timeline', ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      event.position,
      event.eventId,
      event.roomId,
      event.type,
      event.stateKey,
      event.sender,
      event.originServerTs,
      stateBefore,
      event.replacesState,
      event.redacts,
      event.relatesTo,
      event.relType,
      event.txnDevice,
      event.txnId,
      content,
      envelope,
    ],
  );
}

async function advanceGraph(tx: Transaction, room: Room, event: StoredEvent, pdu: Pdu): Promise<void> {
  const untouched = room.extremities.filter((eventId) => !pdu.prev_events.includes(eventId));
  room.extremities = [...untouched, event.eventId];
  room.depth = Math.max(room.depth, pdu.depth);
  room.lastPosition = event.position;
  await tx.run(
    `UPDATE rooms SET extremities = ?, depth = ?, last_position = ?, snapshot_id = ?
    WHERE room_id = ?`,
    [JSON.stringify(room.extremities), room.depth, room.lastPosition, room.snapshotId, room.roomId],
  );
}

/** Puts an event that the room's current state allows at the live end, with all that follows. */
export async function storeEvent(
  server: Homeserver,
  tx: Transaction,
  { eventId, pdu }: SignedEvent,
  { room, levels, replaced, transaction }: Placement,
): Promise<StoredEvent> {
  const relation = relationOf(pdu.content);
  const event: StoredEvent = {
    position: await tx.nextPosition(),
    eventId,
    roomId: room.roomId,
    type: pdu.type,
    stateKey: pdu.state_key,
    sender: pdu.sender,
    originServerTs: pdu.origin_server_ts,
    content: pdu.content,
    replacesState: replaced?.eventId,
    redacts: redactionTarget(pdu, room.version),
    redactedBy: undefined,
    relatesTo: relation?.relatesTo,
    relType: relation?.relType,
    txnDevice: transaction?.deviceId,
    txnId: transaction?.txnId,
  };
  await insertEvent(tx, event, pdu, room.snapshotId);
  if (event.stateKey !== undefined) await applyStateEvent(server, tx, room, event, replaced);
  const erased = event.redacts ? await applyRedaction(server, tx, room, event) : [];
  await advanceGraph(tx, room, event, pdu);

  await eventStored.run(server, tx, { event, room, levels, erased });
  server.notifier.notifyAfterCommit(tx, topics.room(room.roomId));
  return event;
}

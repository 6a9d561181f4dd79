import { searchableOf } from '@/protocol/search/document';
import type { IndexDocument } from '@/protocol/search/ftsIndex';
import { isValidEdit } from '@/server/rooms/events/bundles';
import { selectEvents, type StoredEvent } from '@/server/rooms/events/storedEvents';
import type { Transaction } from '@/server/storage/sql';
import { searchIndexOf } from './searchIndex';

/** Makes the index agree with these events as they are now; for an edit, with its original. */
export async function indexEvents(tx: Transaction, events: StoredEvent[]): Promise<void> {
  const editedIds = events.flatMap(({ relType, relatesTo }) =>
    relType === 'm.replace' && relatesTo ? [relatesTo] : [],
  );
  const edited = await selectEvents(tx, `WHERE e.event_id IN (?) AND e.status = 'timeline'`, [
    editedIds,
  ]);
  const originals = new Map([...events, ...edited].map((event) => [event.eventId, event]));
  const edits = await selectEvents(
    tx,
    `WHERE e.relates_to IN (?) AND e.rel_type = 'm.replace' AND e.status = 'timeline'
     ORDER BY e.origin_server_ts, e.event_id`,
    [[...originals.keys()]],
  );
  const documents = [...originals.values()].flatMap((event): IndexDocument[] => {
    const edit = edits.findLast(
      (each) =>
        each.relatesTo === event.eventId &&
        each.roomId === event.roomId &&
        isValidEdit(event, each),
    );
    const searchable = searchableOf(event, edit);
    return searchable
      ? [{ ...event, ...searchable, ts: event.originServerTs, editPosition: edit?.position }]
      : [];
  });
  const index = searchIndexOf(tx);
  await index.removeDocuments(tx, [...originals.values()]);
  await index.addDocuments(tx, documents);
}

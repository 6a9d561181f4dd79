import { fitsIdLength, isEventId } from '@/protocol/ids';
import { asObject, type JsonObject } from '@/protocol/json';

export interface Relation {
  relatesTo: string;
  relType: string;
}

/** A plain reply is no relation: it has no `rel_type`. */
export function relationOf(content: JsonObject): Relation | undefined {
  const { event_id, rel_type } = asObject(content['m.relates_to']);
  if (!isEventId(event_id) || typeof rel_type !== 'string' || !fitsIdLength(rel_type)) {
    return undefined;
  }
  return { relatesTo: event_id as string, relType: rel_type };
}

import { authIdsOf, type Pdu } from '@/protocol/pdu';
import { slotOf } from './stateMap';

/** Leaves out events that are not known, and those that were rejected. */
export type LoadEvents = (eventIds: string[]) => Promise<Map<string, Pdu>>;

/** Events, linked by their `auth_events`. Each is loaded once, when a walk first reaches it. */
export class AuthGraph {
  private readonly events = new Map<string, Pdu>();

  constructor(private readonly loadEvents: LoadEvents) {}

  get(eventId: string | undefined): Pdu | undefined {
    return eventId === undefined ? undefined : this.events.get(eventId);
  }

  parentsOf(eventId: string): string[] {
    const event = this.get(eventId);
    return event ? authIdsOf(event) : [];
  }

  /** The auth event that an event cites for one piece of state. */
  cited(eventId: string, slot: string): string | undefined {
    return this.parentsOf(eventId).find((parentId) => {
      const parent = this.get(parentId);
      return parent && slotOf(parent) === slot;
    });
  }

  async load(eventIds: Iterable<string>): Promise<void> {
    const unknown = [...eventIds].filter((eventId) => !this.events.has(eventId));
    if (unknown.length === 0) return;
    for (const [eventId, pdu] of await this.loadEvents(unknown)) this.events.set(eventId, pdu);
  }

  /** The events themselves, and their auth chains. */
  async closureOf(eventIds: Iterable<string>): Promise<Set<string>> {
    const reached = new Set(eventIds);
    for (let frontier = [...reached]; frontier.length > 0;) {
      await this.load(frontier);
      const parents = new Set(frontier.flatMap((eventId) => this.parentsOf(eventId)));
      frontier = [...parents].filter((eventId) => !reached.has(eventId));
      for (const eventId of frontier) reached.add(eventId);
    }
    return reached;
  }
}

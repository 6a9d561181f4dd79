import type { CryptoService } from '@/services/crypto/CryptoService';
import type { Lifecycle, SessionCore } from '@/services/session/types';
import { ObservableValue } from '@/utils/Observable';
import { CallEvents, type CallEvent } from './CallEvents';
import { Rosters } from './conference/Rosters';
import { SignalInbox } from './SignalInbox';
import type { Switchboard } from './Switchboard';
import type { Call, CallContext, CallKind, PlaceOptions } from './types';

/** The part that is always listening. All that makes a call is loaded when one begins. */
export class CallService implements CallContext, Lifecycle {
  /** At most one. It stays after it has ended, until `dismiss` or the next. */
  readonly current = new ObservableValue<Call | undefined>(undefined);
  readonly events: CallEvents;
  readonly inbox: SignalInbox;
  readonly rosters: Rosters;
  private switchboard?: Switchboard;

  constructor(
    readonly core: SessionCore,
    readonly crypto: CryptoService,
  ) {
    this.events = new CallEvents(core);
    this.inbox = new SignalInbox(core);
    this.rosters = new Rosters(core, this.events);
    this.events.arrived.subscribe((batch) => this.receive(batch));
  }

  /** Rings the other member of a room of two. In a larger one, starts or joins the conference. */
  async place(roomId: string, kind: CallKind, options: PlaceOptions = {}): Promise<void> {
    await (await this.loadSwitchboard()).place(roomId, kind, options);
  }

  dismiss(call: Call): void {
    if (this.current.get() === call && call.view.get().endReason) this.current.set(undefined);
  }

  stop(): void {
    this.switchboard?.close();
    this.rosters.close();
  }

  private receive(batch: CallEvent[]): void {
    for (const event of batch) if (event.type.startsWith('m.call.')) this.inbox.add(event);
    if (this.switchboard) this.switchboard.review();
    else if (this.inbox.waiting().length > 0) {
      this.core.background(this.loadSwitchboard().then((switchboard) => switchboard.review()));
    }
  }

  private async loadSwitchboard(): Promise<Switchboard> {
    const { Switchboard } = await import('./Switchboard');
    return (this.switchboard ??= new Switchboard(this, this.current));
  }
}

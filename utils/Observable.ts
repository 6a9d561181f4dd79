import { Emitter, type Unsubscribe } from './Emitter';

/** Both functions are bound, so they can be handed straight to `useSyncExternalStore`. */
export interface Observable<Value> {
  readonly get: () => Value;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

export class ObservableValue<Value> implements Observable<Value> {
  private readonly changes = new Emitter();
  readonly subscribe = this.changes.subscribe;
  readonly get = (): Value => this.value;

  constructor(private value: Value) {}

  get isObserved(): boolean {
    return this.changes.hasListeners;
  }

  set(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.changes.emit();
  }
}

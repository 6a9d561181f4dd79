import { Emitter } from './Emitter';
import type { Observable } from './Observable';

/** Gives one observable for each key of some store, so that a change wakes only its own watchers. */
export class ObservableMap<Value> {
  private readonly watched = new Map<string, Observable<Value> & { changes: Emitter }>();

  constructor(private readonly read: (key: string) => Value) {}

  watch(key: string): Observable<Value> {
    let observable = this.watched.get(key);
    if (!observable) {
      const changes = new Emitter();
      observable = { changes, subscribe: changes.subscribe, get: () => this.read(key) };
      this.watched.set(key, observable);
    }
    return observable;
  }

  notify(key: string): void {
    this.watched.get(key)?.changes.emit();
  }
}

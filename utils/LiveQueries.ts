import { ObservableValue, type Observable } from './Observable';

interface LiveQuery<Value> {
  value: ObservableValue<Value | undefined>;
  observable: Observable<Value | undefined>;
  latestRun: number;
}

/** Async reads by key, each repeated on `invalidate` for as long as someone is subscribed. */
export class LiveQueries<Value> {
  private readonly queries = new Map<string, LiveQuery<Value>>();

  constructor(
    private readonly read: (key: string) => Promise<Value>,
    private readonly background: (work: Promise<unknown>) => void,
  ) {}

  watch(key: string): Observable<Value | undefined> {
    const known = this.queries.get(key);
    if (known) return known.observable;
    const value = new ObservableValue<Value | undefined>(undefined);
    const observable: Observable<Value | undefined> = {
      get: value.get,
      subscribe: (listener) => {
        const isFirst = !value.isObserved;
        const unsubscribe = value.subscribe(listener);
        if (isFirst) this.invalidate(key);
        return unsubscribe;
      },
    };
    this.queries.set(key, { value, observable, latestRun: 0 });
    return observable;
  }

  invalidateAll(): void {
    for (const key of this.queries.keys()) this.invalidate(key);
  }

  invalidate(key: string): void {
    const query = this.queries.get(key);
    if (!query) return;
    const run = ++query.latestRun;
    if (!query.value.isObserved) return query.value.set(undefined);
    this.background(
      this.read(key).then((result) => {
        if (run === query.latestRun) query.value.set(result);
      }),
    );
  }
}

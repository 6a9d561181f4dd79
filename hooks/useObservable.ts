import { useSyncExternalStore } from 'react';
import type { Observable } from '@/utils/Observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

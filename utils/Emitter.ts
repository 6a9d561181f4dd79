export type Unsubscribe = () => void;

export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  get hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}

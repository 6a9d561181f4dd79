import type { Clock } from '@/utils/clock';

/** Stands still until it is advanced. */
export class TestClock implements Clock {
  private time = Date.now();
  private readonly timers = new Set<{ at: number; ms: number; callback: () => void }>();

  now() {
    return this.time;
  }

  after(ms: number, callback: () => void) {
    const timer = { at: this.time + ms, ms, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** The lengths of the waits under way. */
  get waits() {
    return [...this.timers].map(({ ms }) => ms);
  }

  advance(ms: number) {
    this.time += ms;
    for (const timer of [...this.timers].sort((left, right) => left.at - right.at)) {
      if (timer.at <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }
}

import { sleep, type Clock } from '@/utils/clock';

const GIVE_WAY_MS = 600;

/** Keeps fetching and indexing out of the way while the user is doing something. */
export class QuietTime {
  private until = 0;

  constructor(
    private readonly clock: Clock,
    private readonly signal: AbortSignal,
  ) {}

  begin(): void {
    this.until = this.clock.now() + GIVE_WAY_MS;
  }

  async ended(): Promise<void> {
    while (this.until > this.clock.now() && !this.signal.aborted) {
      await sleep(this.clock, this.until - this.clock.now(), this.signal);
    }
  }
}

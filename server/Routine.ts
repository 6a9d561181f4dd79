import { queueDutyOf } from './cluster/QueueDuty';
import type { Homeserver } from './Homeserver';

/** Background work that runs at intervals and when prompted, never twice at once, on the node on duty. */
export class Routine {
  private timer?: NodeJS.Timeout;
  private latest: Promise<void> = Promise.resolve();
  private isWaiting = false;

  constructor(
    private readonly server: Homeserver,
    private readonly intervalMs: number,
    private readonly work: () => Promise<void>,
  ) {}

  start(): void {
    this.timer = setInterval(() => void this.run(), this.intervalMs);
  }

  /** Resolves when a run that began after this call has ended. */
  run(): Promise<void> {
    if (this.isWaiting) return this.latest;
    this.isWaiting = true;
    this.latest = this.latest
      .then(() => {
        this.isWaiting = false;
        return queueDutyOf(this.server).isOurs ? this.work() : undefined;
      })
      .catch((error: Error) =>
        this.server.log.error({ stack: error.stack }, 'Background work failed'),
      );
    return this.latest;
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    return this.latest;
  }
}

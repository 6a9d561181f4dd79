/** Runs jobs one at a time, in the order given. A job that fails does not stop the next. */
export class SerialQueue {
  private readonly urgent: (() => Promise<void>)[] = [];
  private readonly waiting: (() => Promise<void>)[] = [];
  private isRunning = false;

  /** An urgent job waits only for the one under way, and for other urgent ones. */
  run<Result>(job: () => Result | Promise<Result>, { urgent = false } = {}): Promise<Result> {
    return new Promise((resolve, reject) => {
      const line = urgent ? this.urgent : this.waiting;
      line.push(() => Promise.resolve().then(job).then(resolve, reject));
      if (!this.isRunning) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.isRunning = true;
    for (let job; (job = this.urgent.shift() ?? this.waiting.shift());) await job();
    this.isRunning = false;
  }
}

import { MatrixError } from '@/protocol/MatrixError';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { MAX_BATCH, readBatch, removeBatch, sendBatch, thinOut } from './batches';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60 * 60_000;

interface Lane {
  /** Something was queued since the outbox was last read. */
  hasNews: boolean;
  /** Ends the present wait between tries, if there is one. */
  retryNow?: () => void;
  done?: Promise<void>;
}

/** The receiver will never take this body, however often it is sent. */
function isIndigestible(error: unknown): boolean {
  if (!(error instanceof MatrixError)) return false;
  return error.status === 413 || (error.status === 400 && /_JSON$/.test(error.errcode));
}

/** Empties the outbox. Each destination has a lane of its own, with one transaction in flight. */
class Sender {
  private readonly lanes = new Map<string, Lane>();

  constructor(private readonly server: Homeserver) {}

  async start(): Promise<void> {
    const rows = await this.server.db.all<{ destination: string }>(
      'SELECT DISTINCT destination FROM federation_outbox',
    );
    for (const { destination } of rows) this.wake(destination);
  }

  async stop(): Promise<void> {
    const lanes = [...this.lanes.values()];
    for (const lane of lanes) lane.retryNow?.();
    await Promise.all(lanes.flatMap((lane) => lane.done ?? []));
  }

  wake(destination: string): void {
    if (this.server.stopping.aborted) return;
    const lane = this.lanes.get(destination) ?? { hasNews: true };
    this.lanes.set(destination, lane);
    lane.hasNews = true;
    lane.done ??= this.drain(destination, lane);
  }

  /** A server that calls us is up again. */
  heardFrom(origin: string): void {
    this.lanes.get(origin)?.retryNow?.();
  }

  private async drain(destination: string, lane: Lane): Promise<void> {
    const { stopping, log } = this.server;
    let delay = FIRST_RETRY_MS;
    while (lane.hasNews && !stopping.aborted) {
      lane.hasNews = false;
      try {
        if (await this.sendNext(destination, MAX_BATCH)) lane.hasNews = true;
        delay = FIRST_RETRY_MS;
      } catch (error) {
        const level = error instanceof MatrixError ? 'info' : 'error';
        log[level]({ destination, reason: (error as Error).message }, 'A transaction failed');
        lane.hasNews = true;
        if (!stopping.aborted) await this.pause(lane, delay);
        delay = Math.min(delay * 2, LAST_RETRY_MS);
      }
    }
    this.lanes.delete(destination);
  }

  /** Resolves to whether anything was waiting. */
  private async sendNext(destination: string, size: number): Promise<boolean> {
    const { server } = this;
    const batch = await readBatch(server, destination, size);
    if (batch.length === 0) return false;
    try {
      await sendBatch(server, destination, batch);
    } catch (error) {
      if (!isIndigestible(error)) {
        await thinOut(server, destination, batch);
        throw error;
      }
      // Narrow it down to the one entry that is refused, which must not hold up the others.
      if (batch.length > 1) return this.sendNext(destination, batch.length >> 1);
      server.log.warn({ destination }, 'A server refused an entry of its queue as malformed');
    }
    await removeBatch(server, destination, batch);
    return true;
  }

  private pause(lane: Lane, delay: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => lane.retryNow?.(), delay);
      lane.retryNow = () => {
        clearTimeout(timer);
        lane.retryNow = undefined;
        resolve();
      };
    });
  }
}

export const senderOf = perServer((server) => new Sender(server));

import type { Lifecycle, SessionCore } from '@/services/session/types';
import { Crawler } from './Crawler';
import { DeviceIndex } from './DeviceIndex';
import { watchLockedMessages } from './lockedMessages';
import { SearchRun } from './SearchRun';
import type { SearchRequest } from './types';

/** One search over the server's index and the device's. */
export class Search implements Lifecycle {
  readonly index: DeviceIndex;
  readonly crawler: Crawler;
  readonly locked: ReturnType<typeof watchLockedMessages>;

  constructor(private readonly core: SessionCore) {
    this.index = new DeviceIndex(core);
    this.crawler = new Crawler(core, this.index);
    this.locked = watchLockedMessages(core);
  }

  async load(): Promise<void> {
    await Promise.all([this.index.load(), this.crawler.load()]);
  }

  start(): void {
    this.index.start();
    this.crawler.start();
  }

  /** Holds back fetching and indexing for a moment, as the user is busy. */
  giveWay(): void {
    this.index.quiet.begin();
  }

  /** Close the run when its results are no longer shown. */
  open(request: SearchRequest): SearchRun {
    if (request.typed) this.giveWay();
    return new SearchRun(this.core, this.index, request);
  }
}

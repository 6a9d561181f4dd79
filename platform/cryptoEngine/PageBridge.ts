import type { EngineReply, EngineRequest } from './calls';
import type { Connection } from './RemoteHost';

/** One life of the phone's hidden page. Requests wait until the page says that it is listening. */
export class PageBridge implements Connection {
  private waiting: string[] = [];
  private post?: (message: string) => void;

  constructor(
    private readonly onReply: (reply: EngineReply) => void,
    readonly onDeath: () => void,
    readonly close: () => void,
  ) {}

  send(request: EngineRequest): void {
    const message = JSON.stringify(request);
    if (this.post) this.post(message);
    else this.waiting.push(message);
  }

  /** Takes a message from the page, with the way to post to that page. */
  receive(message: string, post: (message: string) => void): void {
    if (message !== 'ready') return this.onReply(JSON.parse(message) as EngineReply);
    this.post = post;
    for (const waiting of this.waiting.splice(0)) post(waiting);
  }
}

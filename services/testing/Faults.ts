import { setMaxListeners } from 'node:events';

export interface Fault {
  /** Tested against `METHOD url`. */
  match: RegExp;
  /**
   * `drop` never reaches the server; `loseReply` reaches it, and the reply is lost. A function
   * stands between app and server, and calls `forward` if it wants the real reply.
   */
  action:
    | 'drop'
    | 'loseReply'
    | ((forward: () => Promise<Response>, request: LoggedRequest) => Promise<Response> | Response);
  times?: number;
}

export interface LoggedRequest {
  method: string;
  url: string;
  body?: any;
}

/** A `fetch` that records requests, and breaks them on demand. */
export class Faults {
  readonly requests: LoggedRequest[] = [];
  private faults: Fault[] = [];
  private link = new AbortController();

  /** Returns a function that removes the fault. */
  add(fault: Fault) {
    this.faults.push(fault);
    return () => void (this.faults = this.faults.filter((each) => each !== fault));
  }

  /** Changes the JSON of matching replies, as a hostile or broken server would. */
  rewrite(match: RegExp, change: (body: any) => unknown, times?: number) {
    const action = async (forward: () => Promise<Response>) => {
      const response = await forward();
      const body = await response.json();
      return Response.json(change(body) ?? body, { status: response.status });
    };
    return this.add({ match, action, times });
  }

  /** Cuts requests in flight too. */
  goOffline() {
    this.link.abort();
  }

  goOnline() {
    if (this.link.signal.aborted) this.link = new AbortController();
  }

  matching(pattern: RegExp) {
    return this.requests.filter(({ method, url }) => pattern.test(`${method} ${url}`));
  }

  readonly fetch = async (url: string, init: RequestInit = {}) => {
    const body = typeof init.body === 'string' ? JSON.parse(init.body) : undefined;
    const request = { method: init.method ?? 'GET', url, body };
    this.requests.push(request);
    const { signal: link } = this.link;
    const forward = async () => {
      const cut = new AbortController();
      const abort = () => cut.abort();
      if (link.aborted || init.signal?.aborted) abort();
      setMaxListeners(0, link);
      link.addEventListener('abort', abort);
      init.signal?.addEventListener('abort', abort);
      return fetch(url, { ...init, signal: cut.signal }).finally(() =>
        link.removeEventListener('abort', abort),
      );
    };

    const fault = this.faults.find(
      ({ match, times }) => times !== 0 && match.test(`${request.method} ${url}`),
    );
    if (!fault) return forward();
    if (fault.times) fault.times--;
    if (typeof fault.action === 'function') return fault.action(forward, request);
    if (fault.action === 'loseReply') await (await forward()).arrayBuffer();
    throw new TypeError('fetch failed');
  };
}

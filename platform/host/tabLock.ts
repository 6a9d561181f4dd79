import type { Host } from './types';

const NAME = 'parley.database';
/** After a reload, the page before this one may hold the lock a moment longer. */
const PATIENCE_MS = 750;
const ASK_EVERY_MS = 500;

export const claimDatabase: Host['claimDatabase'] = ({ takeOver, release }) =>
  new Promise((resolve, reject) => {
    const channel = new BroadcastChannel(NAME);
    const ask = (): void => channel.postMessage('release');
    // Asked again and again, since the lock may pass to a third tab first.
    const asking = takeOver ? setInterval(ask, ASK_EVERY_MS) : undefined;
    if (takeOver) ask();

    const holdUntilAsked = async (): Promise<void> => {
      clearInterval(asking);
      resolve(true);
      await new Promise((asked) => (channel.onmessage = asked));
      await release();
    };

    navigator.locks
      .request(NAME, takeOver ? {} : { signal: AbortSignal.timeout(PATIENCE_MS) }, holdUntilAsked)
      .catch((error: Error) => (error.name === 'TimeoutError' ? resolve(false) : reject(error)))
      .finally(() => channel.close());
  });

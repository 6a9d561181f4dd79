import type { Host } from './types';

const NAME = 'parley.database';
/**
 * A tab that holds the lock says so when asked. One that stays silent is either frozen or, after a
 * reload, the page before this one, which on a slow device takes seconds to let go.
 */
const PATIENCE_MS = 8000;
const ASK_EVERY_MS = 500;

export const claimDatabase: Host['claimDatabase'] = ({ takeOver, release }) =>
  new Promise((resolve, reject) => {
    const channel = new BroadcastChannel(NAME);
    const waiting = new AbortController();
    const giveUp = (): void => waiting.abort();
    const ask = (): void => channel.postMessage(takeOver ? 'release' : 'who');
    // Asked again and again, since the lock may pass to a third tab first.
    const asking = setInterval(ask, ASK_EVERY_MS);
    if (takeOver) ask();
    else {
      channel.onmessage = ({ data }) => data === 'mine' && giveUp();
      setTimeout(giveUp, PATIENCE_MS);
    }

    const holdUntilAsked = async (): Promise<void> => {
      clearInterval(asking);
      resolve(true);
      await new Promise<void>((asked) => {
        channel.onmessage = ({ data }) => {
          if (data === 'who') channel.postMessage('mine');
          if (data === 'release') asked();
        };
      });
      await release();
    };

    navigator.locks
      .request(NAME, { signal: waiting.signal }, holdUntilAsked)
      .catch((error: Error) => (error.name === 'AbortError' ? resolve(false) : reject(error)))
      .finally(() => {
        clearInterval(asking);
        channel.close();
      });
  });

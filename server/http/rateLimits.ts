import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { MatrixError } from '@/protocol/MatrixError';
import { perServer, type Homeserver } from '@/server/Homeserver';

/** `points` requests in each `duration` seconds. */
const RATES = {
  login: { points: 120, duration: 60 },
  wrongPassword: { points: 10, duration: 60 },
  register: { points: 120, duration: 60 },
  guest: { points: 60, duration: 60 },
  send: { points: 1000, duration: 10 },
  createRoom: { points: 600, duration: 60 },
  join: { points: 600, duration: 60 },
  invite: { points: 600, duration: 60 },
  profile: { points: 60, duration: 60 },
  search: { points: 300, duration: 10 },
  upload: { points: 600, duration: 60 },
  emailLookup: { points: 300, duration: 3600 },
  /** Mails that one account, or one network address, asks for. */
  mail: { points: 100, duration: 3600 },
  /** Mails of one kind to one recipient. */
  mailTo: { points: 10, duration: 3600 },
  write: { points: 2000, duration: 10 },
};

export type RateClass = keyof typeof RATES;

const limitersOf = perServer((): Partial<Record<RateClass, RateLimiterMemory>> => ({}));

function limiter(server: Homeserver, rate: RateClass): RateLimiterMemory {
  return (limitersOf(server)[rate] ??= new RateLimiterMemory(RATES[rate]));
}

/** Counts one request against `key`, and refuses it if that is one too many. */
export async function limitRate(server: Homeserver, rate: RateClass, key: string): Promise<void> {
  if (!server.settings.rateLimits) return;
  try {
    await limiter(server, rate).consume(key);
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    throw new MatrixError(429, 'M_LIMIT_EXCEEDED', 'Too many requests. Try again shortly.', {
      retry_after_ms: Math.max(1, refusal.msBeforeNext),
    });
  }
}

export async function resetRate(server: Homeserver, rate: RateClass, key: string): Promise<void> {
  await limiter(server, rate).delete(key);
}

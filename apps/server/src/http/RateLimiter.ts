import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import type { RateLimitConfig } from '../config';
import { ApiError } from './ApiError';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3_600;

export class RateLimiter {
  private readonly limiter: RateLimiterMemory | RateLimiterRedis;

  /** With `redis`, all processes count together, and each counts alone while it is unreachable. */
  constructor(name: string, points: number, durationSeconds: number, redis: Redis | null) {
    const options = { keyPrefix: `rate-limit:${name}`, points, duration: durationSeconds };
    const insuranceLimiter = new RateLimiterMemory(options);
    this.limiter = redis
      ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter })
      : insuranceLimiter;
  }

  /** Counts one use by `key`, and throws `rateLimited` when that exceeds the limit. */
  async consume(key: string): Promise<void> {
    const usage = await this.limiter.penalty(key);
    if (usage.consumedPoints <= this.limiter.points) return;
    throw new ApiError('rateLimited', { retryAfterSeconds: Math.ceil(usage.msBeforeNext / 1000) });
  }

  /** Reverses one `consume`. */
  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}

export interface RateLimiters {
  guestCreation: RateLimiter;
  codePerEmail: RateLimiter;
  codePerClient: RateLimiter;
  failedLookup: RateLimiter;
  friendRequest: RateLimiter;
  report: RateLimiter;
  invite: RateLimiter;
  receipt: RateLimiter;
  quickMatch: RateLimiter;
  progressSync: RateLimiter;
  emoji: RateLimiter;
  liveMessage: RateLimiter;
  draftSave: RateLimiter;
  rulesCheck: RateLimiter;
  search: RateLimiter;
}

export function createRateLimiters(config: RateLimitConfig, redis: Redis | null): RateLimiters {
  return {
    guestCreation: new RateLimiter('guestCreation', config.guestsPerHour, HOUR_SECONDS, redis),
    codePerEmail: new RateLimiter('codePerEmail', config.codesPerEmailPerHour, HOUR_SECONDS, redis),
    codePerClient: new RateLimiter(
      'codePerClient',
      config.codesPerClientPerHour,
      HOUR_SECONDS,
      redis,
    ),
    failedLookup: new RateLimiter(
      'failedLookup',
      config.failedLookupsPerMinute,
      MINUTE_SECONDS,
      redis,
    ),
    friendRequest: new RateLimiter(
      'friendRequest',
      config.friendRequestsPerHour,
      HOUR_SECONDS,
      redis,
    ),
    report: new RateLimiter('report', config.reportsPerHour, HOUR_SECONDS, redis),
    receipt: new RateLimiter('receipt', config.receiptsPerHour, HOUR_SECONDS, redis),
    invite: new RateLimiter('invite', config.invitesPerHour, HOUR_SECONDS, redis),
    quickMatch: new RateLimiter(
      'quickMatch',
      config.quickMatchPollsPerMinute,
      MINUTE_SECONDS,
      redis,
    ),
    progressSync: new RateLimiter(
      'progressSync',
      config.progressSyncsPerMinute,
      MINUTE_SECONDS,
      redis,
    ),
    emoji: new RateLimiter('emoji', config.emojisPerMinute, MINUTE_SECONDS, redis),
    // Counted per socket, and a socket belongs to one process.
    liveMessage: new RateLimiter('liveMessage', config.liveMessagesPerMinute, MINUTE_SECONDS, null),
    draftSave: new RateLimiter('draftSave', config.draftSavesPerHour, HOUR_SECONDS, redis),
    rulesCheck: new RateLimiter('rulesCheck', config.rulesChecksPerHour, HOUR_SECONDS, redis),
    search: new RateLimiter('search', config.searchesPerMinute, MINUTE_SECONDS, redis),
  };
}

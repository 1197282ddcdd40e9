import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { RateLimitConfig } from '../config';
import { ApiError } from './ApiError';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3_600;

export class RateLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(points: number, durationSeconds: number) {
    this.limiter = new RateLimiterMemory({ points, duration: durationSeconds });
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

export function createRateLimiters(config: RateLimitConfig): RateLimiters {
  return {
    guestCreation: new RateLimiter(config.guestsPerHour, HOUR_SECONDS),
    codePerEmail: new RateLimiter(config.codesPerEmailPerHour, HOUR_SECONDS),
    codePerClient: new RateLimiter(config.codesPerClientPerHour, HOUR_SECONDS),
    failedLookup: new RateLimiter(config.failedLookupsPerMinute, MINUTE_SECONDS),
    friendRequest: new RateLimiter(config.friendRequestsPerHour, HOUR_SECONDS),
    report: new RateLimiter(config.reportsPerHour, HOUR_SECONDS),
    receipt: new RateLimiter(config.receiptsPerHour, HOUR_SECONDS),
    invite: new RateLimiter(config.invitesPerHour, HOUR_SECONDS),
    quickMatch: new RateLimiter(config.quickMatchPollsPerMinute, MINUTE_SECONDS),
    progressSync: new RateLimiter(config.progressSyncsPerMinute, MINUTE_SECONDS),
    emoji: new RateLimiter(config.emojisPerMinute, MINUTE_SECONDS),
    liveMessage: new RateLimiter(config.liveMessagesPerMinute, MINUTE_SECONDS),
    draftSave: new RateLimiter(config.draftSavesPerHour, HOUR_SECONDS),
    rulesCheck: new RateLimiter(config.rulesChecksPerHour, HOUR_SECONDS),
    search: new RateLimiter(config.searchesPerMinute, MINUTE_SECONDS),
  };
}

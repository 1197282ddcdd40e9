import type { MiddlewareHandler } from 'hono';
import type { Redis } from 'ioredis';
import path from 'node:path';
import type { Logger } from 'pino';
import { createBotPool, type BotPool } from './bots/botPool';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { createRulesPool, type RulesPool } from './customGames/rulesPool';
import { createDatabase } from './database/connection';
import type { Database } from './database/schema';
import type { PurchaseVerifiers } from './entitlements/purchaseVerifier';
import { createLogger } from './logging/createLogger';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createInProcessPubSub, type PubSub } from './pubSub';
import type { Notifier } from './push/notifier';
import { createRedisClient } from './redis/redisClient';
import { RedisPubSub } from './redis/RedisPubSub';

/** Everything that the server takes from outside. It closes `database` and the pools on stop. */
export interface Services {
  config: Config;
  logger: Logger;
  database: Database;
  clock: Clock;
  pubSub: PubSub;
  /** Null for a single process. `pubSub` opens and closes the connection. */
  redis: Redis | null;
  mailer: Mailer;
  notifier: Notifier;
  purchaseVerifiers: PurchaseVerifiers;
  botPool: BotPool;
  rulesPool: RulesPool;
  /** Multiplies bot delays and the time allowed for animations; 1 in play. */
  paceScale: number;
  /** Runs before every route. */
  middleware: MiddlewareHandler[];
  /** Returns the origin of share links, for a request to `requestUrl`. */
  getPublicUrl: (requestUrl: string) => string;
}

/**
 * Returns the production services. The build puts the workers beside the server bundle. Only the
 * production entry loads the real `notifier`, whose job runner is slow to start, and the stores'
 * libraries.
 */
export function createServices(
  config: Config,
  overrides: Partial<Services> & Pick<Services, 'notifier'>,
): Services {
  const logger = overrides.logger ?? createLogger(config);
  const redis = config.redisUrl === undefined ? null : createRedisClient(config.redisUrl);
  return {
    config,
    logger,
    database: createDatabase(config.databaseUrl, logger),
    clock: systemClock,
    pubSub: redis ? new RedisPubSub(redis, logger) : createInProcessPubSub(),
    redis,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    botPool: overrides.botPool ?? createBotPool(path.join(__dirname, 'botWorker.js'), 1),
    purchaseVerifiers: {},
    rulesPool: overrides.rulesPool ?? createRulesPool(path.join(__dirname, 'rulesWorker.js')),
    paceScale: 1,
    middleware: [],
    getPublicUrl: () => config.publicUrl,
    ...overrides,
  };
}

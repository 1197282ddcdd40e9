import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { StartupError } from '../StartupError';

const RECONNECT_DELAY_MS = 500;
/** A connection that leaves a command unanswered for this long is replaced. */
const SOCKET_TIMEOUT_MS = 5_000;

/** While Redis is unreachable, commands fail at once: none is queued, and none is sent twice. */
export function createRedisClient(redisUrl: string): Redis {
  return new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResendUnfulfilledCommands: false,
    autoResubscribe: false,
    socketTimeout: SOCKET_TIMEOUT_MS,
    retryStrategy: () => RECONNECT_DELAY_MS,
  });
}

/** Connects, and from then on logs each outage once. */
export async function connectToRedis(client: Redis, logger: Logger): Promise<void> {
  let reason = 'The connection was closed';
  client.on('error', (error: Error) => (reason = error.message));
  await client.connect().catch((cause: unknown) => {
    client.disconnect();
    const { host, port } = client.options;
    throw new StartupError(
      `Cannot connect to Redis at ${String(host)}:${String(port)} (${reason}). Start it, or set ` +
        'REDIS_URL to redis://USER:PASSWORD@HOST:PORT. A single process needs no REDIS_URL.',
      { cause },
    );
  });

  const logNextOutage = (): void => {
    client.once('reconnecting', () => logger.warn({ reason }, 'Redis connection lost'));
  };
  logNextOutage();
  client.on('ready', () => {
    logger.info('Redis connection restored');
    logNextOutage();
  });
}

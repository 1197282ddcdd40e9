import { createAdaptorServer, type ServerType } from '@hono/node-server';
import { sql } from 'kysely';
import { once } from 'node:events';
import { createComponents } from './components';
import { createApp } from './createApp';
import { createConnectionError } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { LiveEndpoint } from './live/LiveEndpoint';
import { startMaintenance } from './maintenance/startMaintenance';
import { deletePushToken } from './push/pushTokenRepository';
import type { Services } from './services';
import { StartupError } from './StartupError';

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then releases the port, the workers and the database. */
  stop(): Promise<void>;
}

async function listen(httpServer: ServerType, port: number): Promise<number> {
  httpServer.listen(port);
  await once(httpServer, 'listening').catch((cause: unknown) => {
    throw new StartupError(`Cannot listen on port ${port}. Free it, or set PORT to another.`, {
      cause,
    });
  });
  const address = httpServer.address();
  if (address === null || typeof address === 'string')
    throw new Error('The server has no TCP address');
  return address.port;
}

/** Migrates the database, resumes every open table and listens on `services.config.port`. */
export async function createServer(services: Services): Promise<RunningServer> {
  const { config, database, botPool, rulesPool, notifier } = services;
  await sql`select 1`.execute(database).catch((cause: unknown) => {
    throw createConnectionError(config.databaseUrl, cause);
  });
  await migrateDatabase(database);
  await notifier.start((token) => deletePushToken(database, token));

  const components = createComponents(services);
  await components.uptime.recordHeartbeat();
  const live = new LiveEndpoint(components);
  const httpServer = createAdaptorServer({
    fetch: createApp(components, live).fetch,
    websocket: { server: live.socketServer },
  });
  const port = await listen(httpServer, config.port);
  const stopMaintenance = startMaintenance(components);

  async function stop(): Promise<void> {
    const httpClosed = once(httpServer.close(), 'close');
    await Promise.all([stopMaintenance(), live.stop(), httpClosed]);
    await Promise.all([components.matches.stop(), notifier.stop()]);
    await Promise.all([botPool.close(), rulesPool.close(), database.destroy()]);
  }
  return { port, stop };
}

import { sql } from 'kysely';
import { createComponents } from './components';
import { createApp } from './createApp';
import { createConnectionError } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { runWithStartupLock } from './database/startupLock';
import { closeHttpServer, createHttpServer, startListening } from './http/createHttpServer';
import { LiveEndpoint } from './live/LiveEndpoint';
import { startMaintenance } from './maintenance/startMaintenance';
import { shutDownGracefully } from './operations/shutdown';
import { startCleanup } from './operations/startCleanup';
import { startMetricsServer } from './operations/startMetricsServer';
import { deletePushToken } from './push/pushTokenRepository';
import type { Services } from './services';

interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then releases the port, the workers and the database. */
  stop(): Promise<void>;
}

/** Migrates the database, resumes every open table and listens on `services.config.port`. */
export async function createServer(services: Services): Promise<RunningServer> {
  const { config, database, clock, pubSub, botPool, rulesPool, notifier } = services;
  await sql`select 1`.execute(database).catch((cause: unknown) => {
    throw createConnectionError(config.databaseUrl, cause);
  });
  // The notifier's job queue migrates a schema of its own, without a lock.
  await runWithStartupLock(database, async () => {
    await migrateDatabase(database);
    await notifier.start((token) => deletePushToken(database, token));
  });
  await pubSub.start();

  const components = createComponents(services);
  await components.uptime.recordHeartbeat();
  const live = new LiveEndpoint(components);
  const httpServer = createHttpServer(createApp(components, live).fetch, live.socketServer);
  const stopMetricsServer = await startMetricsServer(components);
  const port = await startListening(httpServer, { port: config.port, variableName: 'PORT' });
  const stopMaintenance = startMaintenance(components);
  const stopCleanup = startCleanup(components);

  async function releaseResources(): Promise<void> {
    const httpClosed = closeHttpServer(httpServer, clock);
    await Promise.all([stopMaintenance(), stopCleanup(), live.stop(), httpClosed]);
    await Promise.all([components.matches.stop(), notifier.stop(), stopMetricsServer()]);
    await Promise.all([botPool.close(), rulesPool.close(), database.destroy()]);
    await pubSub.close();
  }
  return { port, stop: () => shutDownGracefully(components, releaseResources) };
}

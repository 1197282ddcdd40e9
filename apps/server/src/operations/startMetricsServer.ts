import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { createServer } from 'node:http';
import { collectDefaultMetrics } from 'prom-client';
import type { Components } from '../components';
import { closeHttpServer, startListening } from '../http/createHttpServer';
import { createErrorHandler } from '../http/errorHandler';
import { registerGauges } from './gauges';

/**
 * Serves `GET /metrics` on a port of its own, which no proxy rule for the API can expose. Does
 * nothing without `METRICS_PORT`. Returns the function that stops it.
 */
export async function startMetricsServer(components: Components): Promise<() => Promise<void>> {
  const { config, clock, logger } = components;
  const { registry } = components.metrics;
  const { metricsPort: port, metricsHost: host } = config;
  if (port === undefined) return () => Promise.resolve();

  collectDefaultMetrics({ register: registry });
  registerGauges(components);
  const app = new Hono().onError(createErrorHandler(logger));
  app.get('/metrics', async (context) =>
    context.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  const boundPort = await startListening(server, { port, host, variableName: 'METRICS_PORT' });
  logger.info({ port: boundPort }, 'Metrics listening');
  return () => closeHttpServer(server, clock);
}

import { Hono } from 'hono';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import type { Readiness } from './Readiness';

export function createProbeRoutes(readiness: Readiness): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/health', (context) => context.json({ status: 'ok' }));

  routes.get('/ready', async (context) => {
    if (!(await readiness.isReady())) throw new ApiError('serviceUnavailable');
    return context.json({ status: 'ok' });
  });

  return routes;
}

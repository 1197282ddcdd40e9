import { serve } from '@hono/node-server';
import type { Hono } from 'hono';

interface LocalHttpServer {
  origin: string;
  stop: () => void;
}

export function startLocalHttpServer(app: Hono): Promise<LocalHttpServer> {
  return new Promise((resolve) => {
    const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) =>
      resolve({ origin: `http://127.0.0.1:${port}`, stop: () => void server.close() }),
    );
  });
}

import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { Counter, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

/** What the server counts as it works. Values that can be read at a scrape are in `gauges.ts`. */
export class Metrics {
  readonly registry = new Registry();

  readonly deletedRows = new Counter({
    name: 'cardtable_cleanup_deleted_rows_total',
    help: 'Expired rows that this process has deleted',
    labelNames: ['table'],
    registers: [this.registry],
  });

  private readonly requestDuration = new Histogram({
    name: 'cardtable_http_request_duration_seconds',
    help: 'Time from a request to its response',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });

  /** Labels a request with its last matching pattern, even when a middleware refused it. */
  readonly middleware: MiddlewareHandler = async (context, next) => {
    const startedAt = performance.now();
    await next();
    const labels = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
    };
    this.requestDuration.observe(labels, (performance.now() - startedAt) / 1000);
  };
}

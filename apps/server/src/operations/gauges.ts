import { Gauge } from 'prom-client';
import type { Components } from '../components';

/** Each value is read at a scrape, so it costs nothing in between. */
export function registerGauges(components: Components): void {
  const { metrics, liveConnections, readiness, pubSub, botPool } = components;

  function registerGauge(
    name: string,
    help: string,
    readValue: () => number | boolean | Promise<boolean>,
  ): void {
    new Gauge({
      name: `cardtable_${name}`,
      help,
      registers: [metrics.registry],
      async collect() {
        this.set(Number(await readValue()));
      },
    });
  }

  registerGauge('sockets', 'Authenticated sockets', () => liveConnections.size);
  registerGauge('ready', '1 while GET /ready succeeds', () => readiness.isReady());
  registerGauge('pubsub_connected', '0 while Redis is unreachable', () => pubSub.isConnected());
  registerGauge('bot_pool_saturated', '1 while Hard bots play Easy moves', () =>
    botPool.isSaturated(),
  );
}

import { createComponents } from '../src/components';
import { createApp } from '../src/createApp';
import { LiveEndpoint } from '../src/live/LiveEndpoint';
import type { Services } from '../src/services';

/** Lists the app's routes as `METHOD /pattern`, sorted, without middleware. */
export function listRoutes(services: Services): string[] {
  const components = createComponents(services);
  const routes = createApp(components, new LiveEndpoint(components))
    .routes.filter(({ method, path }) => method !== 'ALL' && !path.endsWith('*'))
    .map(({ method, path }) => `${method} ${path}`);
  return [...new Set(routes)].sort();
}

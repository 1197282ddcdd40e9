import { STORES, type Store } from '@card-table/protocol';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { parseJson } from '../http/validation';
import type { Services } from '../services';
import { EntitlementService } from './EntitlementService';

/** Apple's notification nests three certificate chains, which exceed the usual body limit. */
const MAX_NOTIFICATION_BYTES = 65_536;

const limitNotificationSize = bodyLimit({
  maxSize: MAX_NOTIFICATION_BYTES,
  onError: () => {
    throw new ApiError('payloadTooLarge', { maxBytes: MAX_NOTIFICATION_BYTES });
  },
});

export function getNotificationPath(store: Store): string {
  return `/store-notifications/${store}`;
}

/** Mount these before the usual body limit. The store's signature replaces a session. */
export function createStoreNotificationRoutes(services: Services): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();
  const entitlements = new EntitlementService(services);
  for (const store of STORES) {
    routes.post(getNotificationPath(store), limitNotificationSize, async (context) => {
      const body = parseJson(await context.req.text());
      const authorization = context.req.header('Authorization');
      await entitlements.handleNotification(store, { body, authorization });
      return context.body(null, 200);
    });
  }
  return routes;
}

import {
  getProductId,
  ITEM_IDS,
  STORES,
  type StoresResponse,
  type VerifyPurchaseRequest,
} from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody } from '../http/validation';
import { EntitlementService } from './EntitlementService';

const verifyPurchaseSchema = Joi.object<VerifyPurchaseRequest>({
  store: Joi.valid(...STORES).required(),
  productId: Joi.valid(...ITEM_IDS.map(getProductId)).required(),
  token: Joi.string().required(),
  allowTransfer: Joi.boolean(),
});

export function createEntitlementRoutes(components: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();
  const entitlements = new EntitlementService(components);

  routes.get('/entitlements', async (context) =>
    context.json(await entitlements.getEntitlements(context.var.userId)),
  );

  routes.get('/entitlements/stores', (context) =>
    context.json({ stores: entitlements.listStores() } satisfies StoresResponse),
  );

  routes.post('/entitlements/verify', async (context) => {
    const request = await readBody(context, verifyPurchaseSchema);
    await components.rateLimiters.receipt.consume(context.var.userId);
    return context.json(await entitlements.verifyPurchase(context.var.userId, request));
  });

  return routes;
}

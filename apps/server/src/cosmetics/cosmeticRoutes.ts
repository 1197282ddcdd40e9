import { COSMETICS } from '@card-table/progression';
import {
  CARD_BACK_IDS,
  CARD_FACE_IDS,
  COSMETIC_TYPES,
  MAT_IDS,
  type CosmeticsResponse,
  type EquipRequest,
} from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody } from '../http/validation';
import { equipCosmetics } from './equipCosmetics';
import { loadEquipped } from './equipped';

const equipSchema = Joi.object<EquipRequest>({
  back: Joi.valid(null, ...CARD_BACK_IDS),
  face: Joi.valid(null, ...CARD_FACE_IDS),
  mat: Joi.valid(null, ...MAT_IDS),
  earnedIds: Joi.array()
    .items(Joi.valid(...COSMETICS.map(({ id }) => id)))
    .max(COSMETIC_TYPES.length),
}).min(1);

export function createCosmeticRoutes({
  database,
  clock,
  tables,
}: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/cosmetics', async (context) => {
    const equipped = await loadEquipped(database, context.var.userId, new Date(clock.now()));
    return context.json({ equipped } satisfies CosmeticsResponse);
  });

  routes.patch('/cosmetics', async (context) => {
    const { userId } = context.var;
    const request = await readBody(context, equipSchema);
    const equipped = await tables.runTransaction(userId, (transaction) =>
      equipCosmetics(userId, request, transaction),
    );
    return context.json({ equipped } satisfies CosmeticsResponse);
  });

  return routes;
}

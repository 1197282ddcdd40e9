import type { HouseRuleSetsResponse } from '@card-table/protocol';
import { Hono } from 'hono';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody, readId } from '../http/validation';
import { createHouseRuleSet } from './createHouseRuleSet';
import {
  deleteHouseRuleSet,
  listHouseRuleSets,
  renameHouseRuleSet,
} from './houseRuleSetRepository';
import { houseRuleSetSchema, renameHouseRuleSetSchema } from './houseRuleSetSchemas';

/** Renaming or deleting a set that another device has deleted succeeds and changes nothing. */
export function createHouseRuleSetRoutes({ database, clock }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/', async (context) => {
    const sets = await listHouseRuleSets(database, context.var.userId);
    return context.json({ sets } satisfies HouseRuleSetsResponse);
  });

  routes.post('/', async (context) => {
    const set = await readBody(context, houseRuleSetSchema);
    await createHouseRuleSet(database, context.var.userId, set, new Date(clock.now()));
    return context.body(null, 204);
  });

  routes.patch('/:id', async (context) => {
    const { name } = await readBody(context, renameHouseRuleSetSchema);
    await renameHouseRuleSet(database, context.var.userId, readId(context, 'routeNotFound'), name);
    return context.body(null, 204);
  });

  routes.delete('/:id', async (context) => {
    await deleteHouseRuleSet(database, context.var.userId, readId(context, 'routeNotFound'));
    return context.body(null, 204);
  });

  return routes;
}

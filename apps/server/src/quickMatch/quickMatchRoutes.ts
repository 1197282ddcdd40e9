import type { QuickMatchRequest } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody } from '../http/validation';

const quickMatchSchema = Joi.object<QuickMatchRequest>({
  gameId: Joi.string().allow(null).default(null),
});

export function createQuickMatchRoutes({
  quickMatch,
  rateLimiters,
}: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.post('/', async (context) => {
    const { gameId } = await readBody(context, quickMatchSchema);
    await rateLimiters.quickMatch.consume(context.var.userId);
    return context.json(await quickMatch.enqueue(context.var.userId, gameId));
  });

  routes.delete('/', async (context) => context.json(await quickMatch.cancel(context.var.userId)));

  return routes;
}

import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { uuidSchema, validateInput } from '../http/validation';
import { listPastMatches } from './historyRepository';

const historyQuerySchema = Joi.object<{ before?: string }>({ before: uuidSchema });

export function createHistoryRoutes({ database }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/', async (context) => {
    const { before } = validateInput(historyQuerySchema, context.req.query());
    return context.json(await listPastMatches(database, context.var.userId, before));
  });

  return routes;
}

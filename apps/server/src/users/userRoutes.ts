import type { ActiveTableResponse, UpdateProfileRequest, UserResponse } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody } from '../http/validation';
import { findActiveTable } from '../tables/tableQueries';
import { profileSchemaKeys } from './profile';
import { getPlayer } from './userRepository';

const updateProfileSchema = Joi.object<UpdateProfileRequest>(profileSchemaKeys).min(1);

export function createUserRoutes({ database, membership }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/', async (context) => {
    const user = await getPlayer(database, context.var.userId);
    return context.json({ user } satisfies UserResponse);
  });

  routes.patch('/', async (context) => {
    const changes = await readBody(context, updateProfileSchema);
    const user = await membership.changeProfile(context.var.userId, changes);
    return context.json({ user } satisfies UserResponse);
  });

  routes.get('/table', async (context) => {
    const table = await findActiveTable(database, context.var.userId);
    return context.json({ table: table ?? null } satisfies ActiveTableResponse);
  });

  return routes;
}

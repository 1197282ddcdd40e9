import type { ActiveTableResponse, UpdateProfileRequest } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { loadUser, mergeSettings } from '../accounts/accountRepository';
import { deletionOptionsSchema, settingsSchema } from '../accounts/accountSchemas';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody, validateInput } from '../http/validation';
import { requireNameNotRemoved } from '../moderation/removedNames';
import { findActiveTable, findDisplayTable } from '../tables/tableQueries';
import { profileSchemaKeys } from './profile';

const updateProfileSchema = Joi.object<UpdateProfileRequest>({
  ...profileSchemaKeys,
  settings: settingsSchema,
}).min(1);

export function createUserRoutes({
  database,
  membership,
  accounts,
}: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/', async (context) => context.json(await loadUser(database, context.var.userId)));

  routes.patch('/', async (context) => {
    const { userId } = context.var;
    const { settings, ...profileChanges } = await readBody(context, updateProfileSchema);
    const { displayName } = profileChanges;
    if (displayName !== undefined) await requireNameNotRemoved(database, userId, displayName);
    await membership.changeProfile(userId, profileChanges);
    if (settings) await mergeSettings(database, userId, settings);
    return context.json(await loadUser(database, userId));
  });

  routes.delete('/', async (context) => {
    const options = validateInput(deletionOptionsSchema, context.req.query());
    await accounts.deleteUser(context.var.userId, options);
    return context.body(null, 204);
  });

  routes.get('/table', async (context) => {
    const { id: sessionId, userId } = context.var.session;
    const table =
      (await findActiveTable(database, userId)) ?? (await findDisplayTable(database, sessionId));
    return context.json({ table: table ?? null } satisfies ActiveTableResponse);
  });

  return routes;
}

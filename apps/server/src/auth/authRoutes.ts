import type { GuestSessionRequest } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { randomValueSchema, readBody } from '../http/validation';
import { profileSchemaKeys } from '../users/profile';

const guestSessionSchema = Joi.object<GuestSessionRequest>({
  deviceId: randomValueSchema.required(),
  ...profileSchemaKeys,
});

export function createAuthRoutes({
  sessions,
  getClientAddress,
}: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.post('/guest', async (context) => {
    const request = await readBody(context, guestSessionSchema);
    return context.json(await sessions.signInGuest(request, getClientAddress(context)));
  });

  return routes;
}

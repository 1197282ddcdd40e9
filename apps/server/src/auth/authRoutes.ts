import { DEFAULT_LANGUAGE, type GuestSessionRequest } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { emailCodeSchema, verifyCodeSchema } from '../accounts/accountSchemas';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { refuseBody } from '../http/refuseBody';
import { randomValueSchema, readBody } from '../http/validation';
import { profileSchemaKeys } from '../users/profile';
import { readBearerToken, requireSession } from './requireSession';

const guestSessionSchema = Joi.object<GuestSessionRequest>({
  deviceId: randomValueSchema.required(),
  ...profileSchemaKeys,
});

export function createAuthRoutes({
  sessions,
  emailCodes,
  accounts,
  getClientAddress,
}: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.post('/guest', async (context) => {
    const request = await readBody(context, guestSessionSchema);
    return context.json(await sessions.signInGuest(request, getClientAddress(context)));
  });

  routes.post('/code', async (context) => {
    const { email, language = DEFAULT_LANGUAGE } = await readBody(context, emailCodeSchema);
    await emailCodes.sendCode({ email, purpose: 'signIn' }, language, getClientAddress(context));
    return context.body(null, 204);
  });

  routes.post('/verify', async (context) => {
    const request = await readBody(context, verifyCodeSchema);
    return context.json(await accounts.signIn(request, readBearerToken(context)));
  });

  routes.post('/sign-out', requireSession(sessions), refuseBody, async (context) => {
    await accounts.signOut(context.var.session);
    return context.body(null, 204);
  });

  return routes;
}

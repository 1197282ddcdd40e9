import type { PushTokenRequest } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { requireAccount } from '../auth/requireAccount';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody } from '../http/validation';
import { savePushToken } from './pushTokenRepository';

const pushTokenSchema = Joi.object<PushTokenRequest>({
  token: Joi.string()
    .pattern(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Expo push token')
    .required(),
});

export function createPushRoutes({ database }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.post('/push-token', requireAccount, async (context) => {
    const { token } = await readBody(context, pushTokenSchema);
    await savePushToken(database, context.var.session.id, token);
    return context.body(null, 204);
  });

  return routes;
}

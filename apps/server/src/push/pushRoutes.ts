import type { PushTokenRequest } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { updateLanguage } from '../accounts/accountRepository';
import { languageSchema } from '../accounts/accountSchemas';
import { requireAccount } from '../auth/requireAccount';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody } from '../http/validation';
import { savePushToken } from './pushTokenRepository';

const pushTokenSchema = Joi.object<PushTokenRequest>({
  token: Joi.string()
    .pattern(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Expo push token')
    .required(),
  language: languageSchema,
});

export function createPushRoutes({ database }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.post('/push-token', requireAccount, async (context) => {
    const { token, language } = await readBody(context, pushTokenSchema);
    const { session } = context.var;
    await savePushToken(database, session.id, token);
    if (language) await updateLanguage(database, session.userId, language);
    return context.body(null, 204);
  });

  return routes;
}

import { hasPass, STATISTICS_MODES, type StatisticsMode } from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import { loadEntitlements } from '../entitlements/access';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { validateInput } from '../http/validation';
import { getTimeZone, listOnlineMatches, listSoloMatches } from './statisticsRepository';
import { summarizeMatches } from './summarizeMatches';

const querySchema = Joi.object<{ mode: StatisticsMode }>({
  mode: Joi.valid(...STATISTICS_MODES).default('all'),
});

export function createStatisticsRoutes({ database, clock }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();

  routes.get('/statistics', async (context) => {
    const { userId } = context.var;
    const { mode } = validateInput(querySchema, context.req.query());
    const now = clock.now();
    if (!hasPass(await loadEntitlements(database, userId, new Date(now)), now)) {
      throw new ApiError('passRequired', { reason: 'statistics' });
    }
    const [onlineMatches, soloMatches, timeZone] = await Promise.all([
      mode === 'solo' ? [] : listOnlineMatches(database, userId),
      mode === 'online' ? [] : listSoloMatches(database, userId),
      getTimeZone(database, userId),
    ]);
    return context.json(summarizeMatches([...onlineMatches, ...soloMatches], now, timeZone));
  });

  return routes;
}

import {
  getTallyLimit,
  isLocalDate,
  MATCH_OUTCOMES,
  MAX_ROUND_COUNT,
  OPPOSITIONS,
  ROUND_METRICS,
  SYNC_BATCH_SIZE,
  type ChestEvent,
  type ClaimEvent,
  type MatchEvent,
  type SyncRequest,
} from '@card-table/progression';
import { Hono } from 'hono';
import Joi from 'joi';
import { requireAccount } from '../auth/requireAccount';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { readBody, readId } from '../http/validation';
import { getMatchReward } from './matchRewards';
import { syncProgress } from './syncProgress';

const MAX_ID_LENGTH = 64;

const idSchema = Joi.string()
  .max(MAX_ID_LENGTH)
  .pattern(/^[\w:-]+$/, 'id');
const countSchema = Joi.number().integer().min(0);
const dateSchema = Joi.string().custom((text: string, helpers) =>
  isLocalDate(text) ? text : helpers.message({ custom: '{{#label}} must be a YYYY-MM-DD date' }),
);

const tallySchema = Joi.object(
  Object.fromEntries(
    ROUND_METRICS.map((metric) => [metric, countSchema.max(getTallyLimit(metric)).optional()]),
  ),
);

const matchEventSchema = Joi.object<MatchEvent>({
  kind: 'matchFinished',
  date: dateSchema,
  matchId: idSchema,
  finishedAt: countSchema,
  gameId: idSchema,
  outcome: Joi.valid(...MATCH_OUTCOMES),
  opposition: Joi.valid(...OPPOSITIONS),
  roundCount: countSchema.max(MAX_ROUND_COUNT),
  tally: tallySchema,
  isOnline: Joi.boolean(),
  isAssisted: Joi.boolean(),
  isCustom: Joi.boolean(),
});

const eventSchema = Joi.alternatives().conditional('.kind', {
  switch: [
    { is: 'matchFinished', then: matchEventSchema },
    { is: 'chestOpened', then: Joi.object<ChestEvent>({ kind: 'chestOpened', date: dateSchema }) },
  ],
  otherwise: Joi.object<ClaimEvent>({ kind: 'rewardClaimed', date: dateSchema, questId: idSchema }),
});

const syncSchema = Joi.object<SyncRequest>({
  timeZone: Joi.string().max(MAX_ID_LENGTH),
  events: Joi.array().max(SYNC_BATCH_SIZE).items(eventSchema.optional()),
}).prefs({ presence: 'required' });

export function createProgressRoutes(components: Components): Hono<HttpEnvironment> {
  const { database, clock, rateLimiters } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.post('/me/progress', requireAccount, async (context) => {
    const { userId } = context.var;
    await rateLimiters.progressSync.consume(userId);
    const request = await readBody(context, syncSchema);
    const response = await database
      .transaction()
      .execute((transaction) => syncProgress(transaction, userId, request, clock.now()));
    return context.json(response);
  });

  routes.get('/matches/:id/reward', async (context) => {
    const matchId = readId(context, 'matchNotFound');
    return context.json(await getMatchReward(database, matchId, context.var.userId));
  });

  return routes;
}

import {
  GAME_REPORT_REASONS,
  SEARCH_QUERY_MAX_LENGTH,
  type CommunityGameResponse,
  type GameReportRequest,
} from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import type { Components } from '../components';
import { versionSchema } from '../customGames/customGameSchemas';
import { readGameReference } from '../customGames/ownGameRoutes';
import { reportNoteSchema } from '../friends/friendRoutes';
import type { HttpEnvironment } from '../http/environment';
import { readBody, validateInput } from '../http/validation';
import { getCommunityGame, listCommunityGames } from './communityQueries';
import { readCursor } from './paging';

const searchSchema = Joi.object<{ query: string }>({
  query: Joi.string().allow('').max(SEARCH_QUERY_MAX_LENGTH).default(''),
}).unknown();

const reportSchema = Joi.object<GameReportRequest>({
  version: versionSchema.required(),
  reason: Joi.valid(...GAME_REPORT_REASONS).required(),
  note: reportNoteSchema,
});

export function createCommunityRoutes(components: Components): Hono<HttpEnvironment> {
  const { database, gameReports, rateLimiters, getClientAddress } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.get('/', async (context) => {
    const { userId } = context.var;
    await rateLimiters.search.consume(userId);
    const { query } = validateInput(searchSchema, context.req.query());
    const cursor = readCursor(context);
    return context.json(await listCommunityGames(database, userId, { query, cursor }));
  });

  routes.get('/:id', async (context) => {
    const { userId, gameId } = readGameReference(context);
    const game = await getCommunityGame(database, userId, gameId);
    return context.json({ game } satisfies CommunityGameResponse);
  });

  routes.post('/:id/reports', async (context) => {
    const { userId, gameId } = readGameReference(context);
    const request = await readBody(context, reportSchema);
    await rateLimiters.report.consume(userId);
    const { isGuest } = context.var.session;
    const reporter = { userId, isGuest, address: getClientAddress(context) };
    await gameReports.reportGame(reporter, gameId, request);
    return context.body(null, 204);
  });

  return routes;
}

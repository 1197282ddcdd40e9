import {
  GAME_DECISIONS,
  normalizeParagraphs,
  PLAYER_DECISIONS,
  REJECT_REASON_MAX_LENGTH,
  type GameDecisionRequest,
} from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { readCursor } from '../community/paging';
import type { Components } from '../components';
import { versionReferenceSchema, versionSchema } from '../customGames/customGameSchemas';
import { readGameReference } from '../customGames/ownGameRoutes';
import type { HttpEnvironment } from '../http/environment';
import { refuseBody } from '../http/refuseBody';
import { readBody, readId, validateInput } from '../http/validation';
import { getModeratedGame, listHiddenGames, listReportedGames, listReviews } from './gameQueues';
import { listReportedPlayers } from './playerQueue';
import { requireModerator } from './roles';

const QUEUES = {
  '/reviews': listReviews,
  '/game-reports': listReportedGames,
  '/hidden-games': listHiddenGames,
  '/player-reports': listReportedPlayers,
};

const rejectionSchema = Joi.object<GameDecisionRequest>({
  version: versionSchema.required(),
  reason: Joi.string().custom(normalizeParagraphs).min(1).max(REJECT_REASON_MAX_LENGTH).required(),
});

export function createModerationRoutes(components: Components): Hono<HttpEnvironment> {
  const { database, gameModeration, playerModeration } = components;
  const routes = new Hono<HttpEnvironment>();
  routes.use(requireModerator(database));

  for (const [path, listQueue] of Object.entries(QUEUES)) {
    routes.get(path, async (context) =>
      context.json(await listQueue(database, context.var.userId, readCursor(context))),
    );
  }

  routes.get('/games/:id', async (context) => {
    const { version } = validateInput(versionReferenceSchema, context.req.query());
    return context.json(await getModeratedGame(database, readGameReference(context), version));
  });

  for (const decision of GAME_DECISIONS) {
    const schema = decision === 'reject' ? rejectionSchema : versionReferenceSchema;
    routes.post(`/games/:id/${decision}`, async (context) => {
      const request = await readBody<GameDecisionRequest>(context, schema);
      await gameModeration.applyDecision(readGameReference(context), decision, request);
      return context.body(null, 204);
    });
  }

  for (const decision of PLAYER_DECISIONS) {
    routes.post(`/players/:id/${decision}`, refuseBody, async (context) => {
      const playerId = readId(context, 'playerNotFound');
      await playerModeration.applyDecision(context.var.userId, playerId, decision);
      return context.body(null, 204);
    });
  }

  return routes;
}

import {
  MAX_SUBMISSION_BYTES,
  type OwnGameResponse,
  type OwnGamesResponse,
} from '@card-table/protocol';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { requireSession } from '../auth/requireSession';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { readBody, readId } from '../http/validation';
import { saveGameSchema, versionReferenceSchema } from './customGameSchemas';
import { deleteGame } from './gameRepository';
import type { GameReference } from './OwnGameService';

const limitSubmissionSize = bodyLimit({
  maxSize: MAX_SUBMISSION_BYTES,
  onError: () => {
    throw new ApiError('payloadTooLarge', { maxBytes: MAX_SUBMISSION_BYTES });
  },
});

export function readGameReference(context: Context<HttpEnvironment>): GameReference {
  return { userId: context.var.userId, gameId: readId(context, 'customGameNotFound') };
}

export function createOwnGameRoutes(components: Components): Hono<HttpEnvironment> {
  const { database, ownGames, rateLimiters } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.get('/', async (context) => {
    const games = await ownGames.listGames(context.var.userId);
    return context.json({ games } satisfies OwnGamesResponse);
  });

  routes.post('/', async (context) => {
    const { userId } = context.var;
    await rateLimiters.draftSave.consume(userId);
    const game = await ownGames.saveGame(userId, await readBody(context, saveGameSchema));
    return context.json({ game } satisfies OwnGameResponse);
  });

  routes.post('/:id/withdraw', async (context) => {
    const { version } = await readBody(context, versionReferenceSchema);
    const game = await ownGames.withdrawGame(readGameReference(context), version);
    return context.json({ game } satisfies OwnGameResponse);
  });

  routes.delete('/:id', async (context) => {
    const { userId, gameId } = readGameReference(context);
    await deleteGame(database, gameId, userId);
    return context.body(null, 204);
  });

  return routes;
}

/** A move log exceeds the common body limit, so this is mounted ahead of it. */
export function createSubmissionRoutes(components: Components): Hono<HttpEnvironment> {
  const { sessions, ownGames, rateLimiters } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.post(
    '/:id/submit',
    requireSession(sessions),
    async (context, next) => {
      await rateLimiters.rulesCheck.consume(context.var.userId);
      await next();
    },
    limitSubmissionSize,
    async (context) => {
      const game = await ownGames.submitGame(readGameReference(context), await context.req.text());
      return context.json({ game } satisfies OwnGameResponse);
    },
  );

  return routes;
}

import { findGame } from '@card-table/engine';
import { getSeason, getUtcDate } from '@card-table/progression';
import {
  LEADERBOARD_SCOPES,
  SEASON_BOARD_ID,
  type LeaderboardScope,
  type OwnRankResponse,
} from '@card-table/protocol';
import { Hono } from 'hono';
import Joi from 'joi';
import { requireAccount } from '../auth/requireAccount';
import type { Components } from '../components';
import { listFriendships } from '../friends/friendshipRepository';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { validateInput } from '../http/validation';
import { findEntry, loadPage, type Board } from './leaderboardRepository';

/** Bounds the index entries that one request can make the database skip. */
const MAX_OFFSET = 1_000_000;

const querySchema = Joi.object<{ scope: LeaderboardScope; offset: number }>({
  scope: Joi.valid(...LEADERBOARD_SCOPES).default('global'),
  offset: Joi.number().integer().min(0).max(MAX_OFFSET).default(0),
});

export function createLeaderboardRoutes({ database, clock }: Components): Hono<HttpEnvironment> {
  const routes = new Hono<HttpEnvironment>();
  routes.use(requireAccount);

  function getSeasonId(): string {
    return getSeason(getUtcDate(clock.now())).id;
  }

  async function loadBoard(
    boardId: string,
    scope: LeaderboardScope,
    userId: string,
  ): Promise<Board> {
    const key = boardId === SEASON_BOARD_ID ? getSeasonId() : findGame(boardId)?.id;
    if (key === undefined) throw new ApiError('gameNotFound');
    if (scope === 'global') return { key, userIds: null };
    const friends = (await listFriendships(database, userId)).filter(
      ({ status }) => status === 'accepted',
    );
    return { key, userIds: [userId, ...friends.map(({ player }) => player.id)] };
  }

  routes.get('/:id', async (context) => {
    const { scope, offset } = validateInput(querySchema, context.req.query());
    const board = await loadBoard(context.req.param('id'), scope, context.var.userId);
    return context.json(await loadPage(database, board, offset));
  });

  routes.get('/:id/me', async (context) => {
    const { userId } = context.var;
    const { scope } = validateInput(querySchema, context.req.query());
    const board = await loadBoard(context.req.param('id'), scope, userId);
    const entry = await findEntry(database, board, userId);
    return context.json({ seasonId: getSeasonId(), entry } satisfies OwnRankResponse);
  });

  return routes;
}

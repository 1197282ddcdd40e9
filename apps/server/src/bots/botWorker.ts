// The entry point of the worker threads that `createBotPool` starts.
import { chooseBotMove, finishSearch, getGame, type Move } from '@card-table/engine';
import type { WorkerTask } from './botPool';

export function searchMove({ gameId, view, botSeed, playoutBudgetScale }: WorkerTask): Move {
  const request = { level: 'hard', botSeed, playoutBudgetScale } as const;
  return finishSearch(chooseBotMove(getGame(gameId), view, request));
}

import * as gamesByName from './allGames';
import type { Game } from './game';

/** Every game, in no particular order. */
export const GAMES: readonly Game[] = Object.values(gamesByName);

const GAMES_BY_ID = new Map(GAMES.map((game) => [game.id, game]));

/** For an id from outside, such as a request or a link. */
export function findGame(gameId: string): Game | null {
  return GAMES_BY_ID.get(gameId) ?? null;
}

export function getGame(gameId: string): Game {
  const game = findGame(gameId);
  if (!game) throw new Error(`gameId "${gameId}" is not in the registry`);
  return game;
}

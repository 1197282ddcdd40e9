import {
  findGame,
  resolveCustomRules,
  resolveRules,
  type Game,
  type Rules,
} from '@card-table/engine';
import type { TableView } from './table';

/** Returns null for a game or a rule that this version of the engine does not have. */
export function resolveTableGame({
  gameId,
  houseRules,
  customGame,
}: Pick<TableView, 'gameId' | 'houseRules' | 'customGame'>): { game: Game; rules: Rules } | null {
  const game = findGame(gameId);
  if (game === null) return null;
  const resolution = customGame
    ? resolveCustomRules(customGame.rules)
    : resolveRules(game, houseRules);
  return resolution.isValid ? { game, rules: resolution.rules } : null;
}

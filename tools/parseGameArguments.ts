import { parseArgs } from 'node:util';
import { GAMES, findGame, resolveRules, type Game, type OptionSelection } from '@card-table/engine';

export const MAX_SEED_NUMBER = 2 ** 31;

export interface GameArguments {
  game: Game;
  matchCount: number;
  options: OptionSelection;
  /** Every seat count that the rules allow, or the one given with `--seats`. */
  seatCounts: number[];
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(2);
}

function parseOptions(game: Game, assignments: readonly string[]): OptionSelection {
  const options: OptionSelection = {};
  for (const assignment of assignments) {
    const [optionId = '', text] = assignment.split('=');
    const value = game.optionValues[optionId]?.find((candidate) => String(candidate) === text);
    const offered = JSON.stringify(game.optionValues);
    options[optionId] = value ?? exitWithError(`--option ${assignment} is not among ${offered}`);
  }
  return options;
}

/** Reads `--game ID [--matches N] [--seats N] [--option ID=VALUE ...]`. */
export function parseGameArguments(): GameArguments {
  const { values } = parseArgs({
    options: {
      game: { type: 'string', default: '' },
      matches: { type: 'string', default: '100' },
      seats: { type: 'string' },
      option: { type: 'string', multiple: true, default: [] },
    },
  });
  const gameIds = GAMES.map(({ id }) => id).join(', ');
  const game = findGame(values.game) ?? exitWithError(`--game must be one of: ${gameIds}`);
  const matchCount = Number(values.matches);
  if (!Number.isInteger(matchCount) || matchCount < 1) {
    exitWithError(`--matches must be a positive integer, not "${values.matches}"`);
  }
  const options = parseOptions(game, values.option);
  const resolution = resolveRules(game, options);
  const validCounts = resolution.isValid ? resolution.rules.seatCounts : [];
  const seatCounts = validCounts.filter((count) => [undefined, `${count}`].includes(values.seats));
  if (seatCounts.length === 0) exitWithError(`--seats must be one of: ${validCounts.join(', ')}`);
  return { game, matchCount, options, seatCounts };
}

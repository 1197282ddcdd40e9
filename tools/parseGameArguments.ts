import { parseArgs } from 'node:util';
import { GAMES, findGame, resolveRules, type Game, type OptionSelection } from '@card-table/engine';

export const MAX_SEED_NUMBER = 2 ** 31;

interface GameArguments {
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

function parsePreset(game: Game, presetId: string | undefined): OptionSelection {
  if (presetId === undefined) return {};
  const preset = game.presets.find(({ id }) => id === presetId);
  const presetIds = game.presets.map(({ id }) => id).join(', ');
  if (!preset) exitWithError(`--preset must be one of: ${presetIds}`);
  return parseOptions(
    game,
    Object.entries(preset.options).map((entry) => entry.join('=')),
  );
}

/** For `--game ID [--matches N] [--seats N] [--preset ID] [--option ID=VALUE ...]`. */
export const GAME_FLAGS = {
  game: { type: 'string', default: '' },
  matches: { type: 'string', default: '100' },
  seats: { type: 'string' },
  preset: { type: 'string' },
  option: { type: 'string', multiple: true },
} as const;

interface GameFlagValues {
  game: string;
  matches: string;
  seats?: string;
  preset?: string;
  option?: string[];
}

export function parseCount(flag: string, text: string): number {
  const count = Number(text);
  const isValid = Number.isInteger(count) && count > 0;
  return isValid ? count : exitWithError(`${flag} must be a positive integer, not "${text}"`);
}

function parseGame(gameId: string): Game {
  const gameIds = GAMES.map(({ id }) => id).join(', ');
  return findGame(gameId) ?? exitWithError(`--game must be one of: ${gameIds}`);
}

/** Validates the values of `GAME_FLAGS`. A tool with further flags parses them all itself. */
export function parseGameArguments(
  values: GameFlagValues = parseArgs({ options: GAME_FLAGS }).values,
): GameArguments {
  const game = parseGame(values.game);
  const matchCount = parseCount('--matches', values.matches);
  const options = {
    ...parsePreset(game, values.preset),
    ...parseOptions(game, values.option ?? []),
  };
  const resolution = resolveRules(game, options);
  const validCounts = resolution.isValid ? resolution.rules.seatCounts : [];
  const seatCounts = validCounts.filter((count) => [undefined, `${count}`].includes(values.seats));
  if (seatCounts.length === 0) exitWithError(`--seats must be one of: ${validCounts.join(', ')}`);
  return { game, matchCount, options, seatCounts };
}

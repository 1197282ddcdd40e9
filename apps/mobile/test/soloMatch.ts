// Builds saved solo matches, so that tests and screenshots can open the app at any point of a game.
import {
  createMatchView,
  recordSightings,
  type Game,
  type LoggedMove,
  type Match,
} from '@card-table/engine';

import {
  createTestConfig,
  simulateMatch,
  type ConfigSetup,
} from '../../../packages/engine/test/simulateMatch';
import { summarizeSoloMatch } from '../src/features/history/summarizeSoloMatch';
import { SOLO_SEAT_INDEX, createSoloMatch } from '../src/features/solo/createSoloMatch';
import type { SavedMatch } from '../src/state/soloMatch';

export const SOLO_STORAGE_KEY = 'soloMatch';

export function createStoredValue(saved: SavedMatch): unknown {
  return { version: 1, value: { saved } };
}

const HISTORY_INTERVAL_MS = 7 * 60 * 60 * 1000;

/** Returns the device storage of a player who has finished `savedMatches`, the first one last. */
export function createHistoryStorage(savedMatches: SavedMatch[]): Record<string, unknown> {
  const profile = { displayName: 'Camille', avatarId: 'fox' } as const;
  const matches = savedMatches.map((saved, index) => ({
    ...summarizeSoloMatch(saved, profile, new Date(Date.now() - index * HISTORY_INTERVAL_MS)),
    id: `match-${index}`,
  }));
  const records = savedMatches.map(({ match, moves }, index): [string, unknown] => [
    `soloRecord.match-${index}`,
    { version: 1, value: { config: match.config, moves } },
  ]);
  return { soloHistory: { version: 1, value: { matches } }, ...Object.fromEntries(records) };
}

/** The bots act first, so that the player is often the only seat that the match waits for. */
function selectSeat(seatIndexes: readonly number[]): number {
  return Math.max(...seatIndexes);
}

/** Yields a solo match as it would be saved after the deal and after each move of Easy bots. */
export function* simulateSoloMatch(game: Game, setup: ConfigSetup = {}): Generator<SavedMatch> {
  const { rules, seatCount, seed } = createTestConfig(game, setup);
  let saved = createSoloMatch({ game, rules, seatCount, botLevel: 'easy' }, { seed, nonce: seed });
  yield saved;
  for (const { match, seatIndex, move } of simulateMatch(saved.match.config, { selectSeat })) {
    const moves: LoggedMove[] = [...saved.moves, { seatIndex, move }];
    const witness = recordSightings(saved.witness, createMatchView(match, SOLO_SEAT_INDEX));
    saved = { ...saved, match, moves, witness, durationMs: moves.length * 1500 };
    yield saved;
  }
}

/** Returns the first point of a simulated match that `matches`. */
export function findSoloMatch(
  game: Game,
  matches: (match: Match) => boolean,
  setup?: ConfigSetup,
): SavedMatch {
  for (const saved of simulateSoloMatch(game, setup)) {
    if (matches(saved.match)) return saved;
  }
  throw new Error(`no point of the simulated match of gameId ${game.id} matches`);
}

import {
  createMatch,
  createMatchView,
  hashSeed,
  listSeats,
  recordSightings,
  type BotLevel,
  type Game,
  type Rules,
} from '@card-table/engine';

import type { SavedMatch } from '../../state/soloMatch';

export const SOLO_SEAT_INDEX = 0;

export interface SoloSetup {
  game: Game;
  rules: Rules;
  seatCount: number;
  botLevel: BotLevel;
}

/** Deals a match in the same way as the server does, with this device in both roles. */
export function createSoloMatch(
  setup: SoloSetup,
  secrets: { seed: string; nonce: string },
): SavedMatch {
  const { game, rules, seatCount, botLevel } = setup;
  const { seed, nonce } = secrets;
  const nonces = listSeats(setup).map((index) => (index === SOLO_SEAT_INDEX ? nonce : null));
  const { id: gameId, rulesVersion } = game;
  const { match } = createMatch({ gameId, rulesVersion, rules, seatCount, seed, nonces });
  const witness = recordSightings(
    { seatIndex: SOLO_SEAT_INDEX, seedHash: hashSeed(seed), nonce, deals: [] },
    createMatchView(match, SOLO_SEAT_INDEX),
  );
  return { botLevel, durationMs: 0, match, moves: [], witness };
}

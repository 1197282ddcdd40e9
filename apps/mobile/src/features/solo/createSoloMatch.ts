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
import type { CustomGame } from '@card-table/protocol';

import type { SavedMatch } from '../../state/soloMatch';

export const SOLO_SEAT_INDEX = 0;

export interface SoloSetup {
  game: Game;
  rules: Rules;
  seatCount: number;
  botLevel: BotLevel;
  /** Set when `rules` are those of a custom game. */
  customGame?: CustomGame | null;
  isCommunityGame?: boolean;
}

/** Deals a match in the same way as the server does, with this device in both roles. */
export function createSoloMatch(
  setup: SoloSetup,
  secrets: { seed: string; nonce: string },
): SavedMatch {
  const { game, rules, seatCount, botLevel, customGame = null, isCommunityGame = false } = setup;
  const { seed, nonce } = secrets;
  const nonces = listSeats(setup).map((index) => (index === SOLO_SEAT_INDEX ? nonce : null));
  const { id: gameId, rulesVersion } = game;
  const { match } = createMatch({ gameId, rulesVersion, rules, seatCount, seed, nonces });
  const witness = recordSightings(
    { seatIndex: SOLO_SEAT_INDEX, seedHash: hashSeed(seed), nonce, deals: [] },
    createMatchView(match, SOLO_SEAT_INDEX),
  );
  return {
    botLevel,
    durationMs: 0,
    match,
    moves: [],
    witness,
    isAssisted: false,
    undoSeqs: [],
    customGame,
    isCommunityGame,
  };
}

export function getSoloMatchId(saved: SavedMatch): string {
  return saved.witness.seedHash;
}

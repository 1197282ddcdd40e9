import { getGame, getItem, getLastItem } from '@card-table/engine';

import { SOLO_SEAT_INDEX } from '../src/features/solo/createSoloMatch';
import type { SavedMatch } from '../src/state/soloMatch';
import { simulateSoloMatch } from './soloMatch';

/** Returns a solo match of Hearts that the player wins once a bot has played its last card. */
export function findAlmostWonMatch(matchLength: number): SavedMatch {
  for (let seedNumber = 1; ; seedNumber += 1) {
    const states = [
      ...simulateSoloMatch(getGame('hearts'), { seedNumber, options: { matchLength } }),
    ];
    const { match, moves } = getLastItem(states);
    const isWon = match.winningSideIndexes.join() === String(SOLO_SEAT_INDEX);
    if (isWon && getLastItem(moves).seatIndex !== SOLO_SEAT_INDEX) {
      return getItem(states, states.length - 2);
    }
  }
}

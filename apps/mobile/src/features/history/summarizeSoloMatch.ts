import { getSideIndex, getSideOutcome, listSeats } from '@card-table/engine';
import type { PastMatch, Profile } from '@card-table/protocol';

import type { SavedMatch } from '../../state/soloMatch';
import { SOLO_SEAT_INDEX, getSoloMatchId } from '../solo/createSoloMatch';

export function summarizeSoloMatch(saved: SavedMatch, profile: Profile, endedAt: Date): PastMatch {
  const { match, botLevel, customGame } = saved;
  const { displayName, avatarId } = profile;
  return {
    id: getSoloMatchId(saved),
    gameId: match.config.gameId,
    customGameName: customGame?.name ?? null,
    endedAt: endedAt.toISOString(),
    outcome: getSideOutcome(match, getSideIndex(SOLO_SEAT_INDEX, match.scores.length)),
    seatIndex: SOLO_SEAT_INDEX,
    seats: listSeats(match.config).map((seatIndex) =>
      seatIndex === SOLO_SEAT_INDEX
        ? { profile: { displayName, avatarId }, botLevel: null }
        : { profile: null, botLevel },
    ),
    scores: match.scores,
  };
}

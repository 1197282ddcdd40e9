import type { CardRanking } from '../mechanics/cardRanking';
import { isPlayedForTricks } from '../mechanics/roundGoal';
import { countTricks, type TrickState } from '../mechanics/tricks';
import type { SeatView } from '../round/round';
import { describeTrump } from './describeTrick';
import type { TableDescription } from './tableDescription';

/** Shows tricks in place of points and bids, if the game is played for the most tricks. */
export function describeTrickGoal(
  view: SeatView<TrickState>,
  ranking: CardRanking,
  description: TableDescription,
): TableDescription {
  if (!isPlayedForTricks(view.rules)) return description;
  const seats = countTricks(view).map((count, seatIndex) => ({
    ...description.seats[seatIndex],
    note: { code: 'trickCount', count },
  }));
  return { ...description, status: [describeTrump(ranking)], seats };
}

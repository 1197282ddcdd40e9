import { HIDDEN_CARD } from '../../cards/card';
import { excludeItems, getItem } from '../../collections/arrays';
import { isPartner, isTeamRound } from '../../mechanics/sideCards';
import { getSeatSide, listSeats } from '../../round/seats';
import { getSeatHand } from '../../round/zones';
import { TRUMP_STOCK_AREA } from '../../table/describeStock';
import { describeTrickPlay, describeTrump } from '../../table/describeTrick';
import { describeTrickGoal } from '../../table/describeTrickGoal';
import type {
  ButtonDescription,
  SeatDescription,
  TableDescription,
} from '../../table/tableDescription';
import { findSwapMove, validateMove } from './legalMoves';
import { isSingleRound } from './rules';
import { getRanking, getUpcard, sumSidePoints, type BriscolaView } from './state';

/** A partner shows their hand once the stock is empty. */
function describePartner(view: BriscolaView, seatIndex: number): SeatDescription {
  const cards = excludeItems(getSeatHand(view, seatIndex), [HIDDEN_CARD]);
  const showsHand = getUpcard(view) === null && cards.length > 0;
  return showsHand ? { bubble: { code: 'partnerHand', cards } } : {};
}

function describeSeats(view: BriscolaView): SeatDescription[] {
  const cardPoints = sumSidePoints(view);
  const showsWins = !isTeamRound(view) && !isSingleRound(view.rules.options);
  return listSeats(view).map((seatIndex) => {
    if (isPartner(view, seatIndex)) return describePartner(view, seatIndex);
    const sideIndex = getSeatSide(view, seatIndex);
    const value = getItem(cardPoints, sideIndex);
    const total = getItem(view.scores, sideIndex);
    return { note: { code: showsWins && total > 0 ? 'pointsAndWins' : 'points', value, total } };
  });
}

function describeSwapButtons(view: BriscolaView): ButtonDescription[] {
  const move = findSwapMove(view);
  const upcard = getUpcard(view);
  if (move === null || upcard === null) return [];
  const label = { code: 'swapUpcard', card: getItem(move.cards, 0), cards: [upcard] };
  return [{ label, move, isPrimary: true }];
}

export function describeTable(view: BriscolaView): TableDescription {
  const ranking = getRanking(view);
  const trickPlay = describeTrickPlay(view, ranking, validateMove);
  const description = describeTrickGoal(view, ranking, {
    ...trickPlay,
    status: [describeTrump(ranking)],
    seats: describeSeats(view),
    areas: getUpcard(view) === null ? trickPlay.areas : [...trickPlay.areas, TRUMP_STOCK_AREA],
  });
  const isOwnTurn = trickPlay.instruction !== undefined;
  if (!isOwnTurn) return description;
  return {
    ...description,
    instruction: { code: view.state.trick.cards.length === 0 ? 'leadCard' : 'playAnyCard' },
    buttons: describeSwapButtons(view),
  };
}

import { excludeItems, getItem } from '../../collections/arrays';
import { isTeamRound, listTeamSeats } from '../../mechanics/sideCards';
import { getSeatSide, listSeats } from '../../round/seats';
import { STOCK_ZONE, getHandZone } from '../../round/zones';
import { describeTrickPlay, describeTrump } from '../../table/describeTrick';
import type {
  ButtonDescription,
  SeatDescription,
  TableArea,
  TableDescription,
} from '../../table/tableDescription';
import { findSwapMove, validateMove } from './legalMoves';
import { isSingleRound } from './rules';
import { getRanking, getUpcard, sumSidePoints, type BriscolaView } from './state';

function describeSeats(view: BriscolaView): SeatDescription[] {
  const cardPoints = sumSidePoints(view);
  const showsWins = !isTeamRound(view) && !isSingleRound(view.rules.options);
  const partnerIndexes = listPartners(view);
  return listSeats(view).map((seatIndex) => {
    if (partnerIndexes.includes(seatIndex)) return {};
    const sideIndex = getSeatSide(view, seatIndex);
    const value = getItem(cardPoints, sideIndex);
    const total = getItem(view.scores, sideIndex);
    return { note: { code: showsWins && total > 0 ? 'pointsAndWins' : 'points', value, total } };
  });
}

function listPartners(view: BriscolaView): number[] {
  return excludeItems(listTeamSeats(view, view.seatIndex), [view.seatIndex]);
}

/** Describes the stock while it lasts, then the hands that the viewer's partners show. */
function describeSideAreas(view: BriscolaView): TableArea[] {
  if (getUpcard(view) !== null) {
    return [{ kind: 'stack', zoneId: STOCK_ZONE, showsCount: true, showsBottomCard: true }];
  }
  return listPartners(view).map((seatIndex) => ({ kind: 'meld', zoneId: getHandZone(seatIndex) }));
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
  const description: TableDescription = {
    ...trickPlay,
    status: [describeTrump(ranking)],
    seats: describeSeats(view),
    areas: [...trickPlay.areas, ...describeSideAreas(view)],
  };
  const isOwnTurn = trickPlay.instruction !== undefined;
  if (!isOwnTurn) return description;
  return {
    ...description,
    instruction: { code: view.state.trick.cards.length === 0 ? 'leadCard' : 'playAnyCard' },
    buttons: describeSwapButtons(view),
  };
}

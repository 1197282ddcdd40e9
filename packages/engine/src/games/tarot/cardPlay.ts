// Which cards may be played, and who takes a trick.
import { EXCUSE, getSuit, type Card } from '../../cards/card';
import { beatsCard, type CardRanking } from '../../mechanics/cardRanking';
import {
  findRejection,
  listAllowedCards,
  validateHandMove,
  type Restriction,
} from '../../mechanics/restrictions';
import {
  collectTrick,
  createFollowSuitRestriction,
  findWinningPlay,
  getLedSuit,
  playToTrick,
} from '../../mechanics/tricks';
import { emitCall, emitHold } from '../../round/events';
import type { MoveRejection } from '../../round/message';
import type { Move } from '../../round/move';
import { transferZone } from '../../round/transferCards';
import { getHand, getPlayedZone, getSeatHand, getWonZone } from '../../round/zones';
import { revealAsideCards } from './chien';
import {
  findExcusePlayer,
  getCalledCard,
  getRanking,
  getWinningBid,
  hasWonEveryTrick,
  type TarotRound,
  type TarotView,
} from './state';

const TRUMP_RESTRICTION: Restriction = {
  allows: (card) => getSuit(card) === 'T',
  rejection: { code: 'mustTrump' },
};

function listLeadRestrictions(view: TarotView): Restriction[] {
  const { calledCard, completedTricks, trick } = view.state;
  if (calledCard === null || completedTricks.length > 0 || trick.cards.length > 0) return [];
  return [
    {
      allows: (card) => getSuit(card) !== calledCard.suit || card === getCalledCard(view),
      rejection: { code: 'cannotLeadCalledSuit', ...calledCard },
    },
  ];
}

function listRestrictions(view: TarotView): Restriction[] {
  const { trick } = view.state;
  const ranking = getRanking(view);
  const ledSuit = getLedSuit(trick, ranking);
  const winningPlay = findWinningPlay(trick, ranking);
  if (ledSuit === null || winningPlay === null) return listLeadRestrictions(view);

  const restrictions = ledSuit === 'T' ? [] : [createFollowSuitRestriction(ledSuit, ranking)];
  if (getSuit(winningPlay.card) === 'T') {
    restrictions.push({
      allows: (card) => beatsCard(card, winningPlay.card, ranking),
      rejection: { code: 'mustOvertrump' },
    });
  }
  restrictions.push(TRUMP_RESTRICTION);
  return restrictions;
}

/** The Excuse is always playable and never meets an obligation, so restrictions ignore it. */
function listRestrictedCards(view: TarotView): Card[] {
  return getHand(view).filter((card) => card !== EXCUSE);
}

export function listPlayableCards(view: TarotView): readonly Card[] {
  const cards = listAllowedCards(listRestrictedCards(view), listRestrictions(view));
  return getHand(view).includes(EXCUSE) ? [...cards, EXCUSE] : cards;
}

export function validatePlay(view: TarotView, move: Move): MoveRejection | null {
  const [card = ''] = move.cards;
  const rejection = validateHandMove(view, move, 'play', 1);
  if (rejection || card === EXCUSE) return rejection;
  return findRejection(listRestrictedCards(view), card, listRestrictions(view));
}

/** Led to the last trick by a side that has won all the others, the Excuse is the top trump. */
function getLastTrickRanking(round: TarotRound): CardRanking {
  const { cards, seatIndexes } = round.state.trick;
  const ranking = getRanking(round);
  const [leaderIndex = 0] = seatIndexes;
  if (cards[0] !== EXCUSE || !hasWonEveryTrick(round, leaderIndex)) return ranking;
  return { ...ranking, getSuit: (card) => (card === EXCUSE ? 'T' : getSuit(card)) };
}

function returnExcuse(round: TarotRound): void {
  const seatIndex = findExcusePlayer(round.state.trick);
  if (seatIndex === undefined) return;
  emitHold(round, { highlightedCards: [EXCUSE], caption: { code: 'keepsExcuse', seatIndex } });
  transferZone(round, getPlayedZone(seatIndex), getWonZone(seatIndex));
}

export function playCard(round: TarotRound, seatIndex: number, card: Card): void {
  const { state } = round;
  playToTrick(round, seatIndex, card);
  if (state.calledSeatIndex === null && card === getCalledCard(round)) {
    state.calledSeatIndex = seatIndex;
    const isTaker = seatIndex === getWinningBid(round).takerIndex;
    emitCall(round, seatIndex, { code: isTaker ? 'aloneCall' : 'partnerCall' });
  }
  if (state.trick.cards.length < round.seatCount) return;

  if (getSeatHand(round, seatIndex).length > 0) {
    returnExcuse(round);
    collectTrick(round, getRanking(round));
    return;
  }
  collectTrick(round, getLastTrickRanking(round));
  revealAsideCards(round);
}

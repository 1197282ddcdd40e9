// Describes a playable card by the features that `cardWeights.ts` gives a value to.
import type { Features } from '../../bots/featureWeights';
import { EXCUSE, filterBySuit, getRank, getSuit, type Card } from '../../cards/card';
import { countWhere, sumBy } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { findWinningPlay, getLedSuit } from '../../mechanics/tricks';
import { getNextSeat, listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import { getCardValue, getRankStrength } from '../../rules/rules';
import {
  estimateWinProbability,
  getAnyProbability,
  getRuffProbability,
  type CardOdds,
} from './cardOdds';
import { isAlly } from './cardTactics';
import { LOW_CARD_VALUE } from './rules';
import { PETIT, getRanking, type TarotView } from './state';

/** Returns what `card` is worth beyond a low card. */
function getExtraValue(view: TarotView, card: Card): number {
  return getCardValue(view.rules, card) - LOW_CARD_VALUE;
}

function countHigherCards(view: TarotView, cards: readonly Card[], card: Card): number {
  const strength = getRankStrength(view.rules, card);
  return countWhere(cards, (other) => getRankStrength(view.rules, other) > strength);
}

function listOtherSeats(view: TarotView, isAllied: boolean): number[] {
  return listSeats(view).filter(
    (seatIndex) => seatIndex !== view.seatIndex && isAlly(view, seatIndex) === isAllied,
  );
}

function describeExcuse(view: TarotView): Features {
  const hand = getHand(view);
  const isTrumpLed = getLedSuit(view.state.trick, getRanking(view)) === 'T';
  return {
    excuse: 1,
    excuseHandSize: hand.length,
    excuseOnTrumpLead: Number(isTrumpLed),
    excuseBesidePetit: Number(hand.includes(PETIT)),
  };
}

function describePetit(view: TarotView, odds: CardOdds, winProbability: number): Features {
  const hand = getHand(view);
  const trumpCount = filterBySuit(hand, 'T').length;
  const opponentTrumpCount = odds.listUnseenCards('T').length / (view.seatCount - 1);
  return {
    petit: 1,
    petitHandSize: hand.length,
    petitWinHandSize: winProbability * hand.length,
    petitWin: winProbability,
    petitTrumpShare: trumpCount / hand.length,
    petitOutlastsTrumps: Number(trumpCount > opponentTrumpCount + 1),
    petitUnprotected: 1 / trumpCount,
  };
}

function describeTrump(view: TarotView, odds: CardOdds, card: Card): Features {
  const hand = getHand(view);
  const trumps = filterBySuit(hand, 'T');
  const unseenTrumps = odds.listUnseenCards('T');
  const higherCount = countHigherCards(view, unseenTrumps, card);
  const isMaster = higherCount === 0;
  const isPetitUnseen = unseenTrumps.includes(PETIT);
  const opponentTrumpProbability = getAnyProbability(listOtherSeats(view, false), (seatIndex) =>
    odds.getHoldProbability(seatIndex, unseenTrumps),
  );
  return {
    trump: 1,
    trumpRank: 1 - higherCount / (unseenTrumps.length + 1),
    trumpMaster: Number(isMaster),
    trumpShare: trumps.length / hand.length,
    trumpMajority: trumps.length / (trumps.length + unseenTrumps.length),
    trumpHandSize: hand.length,
    trumpOpposed: opponentTrumpProbability,
    trumpWithPetitUnseen: Number(isPetitUnseen),
    trumpMasterWithPetitUnseen: Number(isMaster && isPetitUnseen),
    trumpBesidePetit: Number(hand.includes(PETIT)),
    trumpHandPoints: sumBy(hand, (other) => getExtraValue(view, other)) / hand.length,
  };
}

function describePlainCard(
  view: TarotView,
  odds: CardOdds,
  card: Card,
  winProbability: number,
): Features {
  const hand = getHand(view);
  const suit = getSuit(card);
  const points = getExtraValue(view, card);
  const companions = filterBySuit(hand, suit).filter((other) => other !== card);
  const unseenCards = odds.listUnseenCards(suit);
  const unseenPoints = sumBy(unseenCards, (other) => getExtraValue(view, other));
  const isMaster = countHigherCards(view, unseenCards, card) === 0;
  const getRuffRisk = (seatIndex: number): number => getRuffProbability(odds, seatIndex, suit);
  const opponentRuff = getAnyProbability(listOtherSeats(view, false), getRuffRisk);
  const companionPoints = sumBy(companions, (other) => getExtraValue(view, other));
  const isOpponentLast = !isAlly(view, getNextSeat(view, view.seatIndex, view.seatCount - 1));
  return {
    points,
    pointsWin: points * winProbability,
    pointsMaster: isMaster ? points : 0,
    pointsSureWin: winProbability === 1 ? points : 0,
    pointsWinMaster: isMaster ? points * winProbability : 0,
    pointsWinUnguarded: (points * winProbability) / (companions.length + 1),
    pointsWinUnseenLength: points * winProbability * unseenCards.length,
    pointsOpponentRuff: points * opponentRuff,
    pointsUnguarded: points / (companions.length + 1),
    pointsUnseenLength: points * unseenCards.length,
    suitMaster: Number(isMaster),
    suitLengthShare: companions.length / (companions.length + unseenCards.length + 1),
    suitLength: companions.length,
    suitUnseenLength: unseenCards.length,
    suitEmptied: Number(companions.length === 0 && filterBySuit(hand, 'T').length > 0),
    suitHasKing: Number(companions.some((other) => getRank(other) === 'K')),
    suitOwnPoints: companionPoints,
    suitGuardedPoints: companionPoints / Math.max(1, companions.length),
    suitUnseenPoints: unseenPoints,
    suitUnseenPointsWin: unseenPoints * winProbability,
    opponentRuff,
    opponentRuffUnseenPoints: opponentRuff * unseenPoints,
    opponentRuffLast: isOpponentLast ? opponentRuff : 0,
    opponentRuffWithPetitUnseen: odds.listUnseenCards('T').includes(PETIT) ? opponentRuff : 0,
    allyRuff: getAnyProbability(listOtherSeats(view, true), getRuffRisk),
  };
}

function describeKind(
  view: TarotView,
  odds: CardOdds,
  card: Card,
  winProbability: number,
): Features {
  if (card === EXCUSE) return describeExcuse(view);
  if (card === PETIT) return describePetit(view, odds, winProbability);
  if (getSuit(card) === 'T') return describeTrump(view, odds, card);
  return describePlainCard(view, odds, card, winProbability);
}

export function describeCard(
  view: TarotView,
  odds: CardOdds,
  card: Card,
  isEasyChoice: boolean,
): Features {
  const { trick } = view.state;
  const ranking = getRanking(view);
  const winProbability = estimateWinProbability(view, odds, card);
  const winningPlay = findWinningPlay(trick, ranking);
  const stakedCards = trick.cards.filter((other) => other !== EXCUSE);
  const features = describeKind(view, odds, card, winProbability);
  features.easyChoice = Number(isEasyChoice);
  features.win = winProbability;
  features.winTrickPoints =
    winProbability * sumBy(stakedCards, (other) => getExtraValue(view, other));
  features.winHandSize = winProbability * getHand(view).length;
  features.winPetit = trick.cards.includes(PETIT) ? winProbability : 0;
  features.overtakes = Number(winningPlay !== null && beatsCard(card, winningPlay.card, ranking));
  return features;
}

// Hard's judgement of a card with two seats, before any search: a weighted sum of its features.
import { rankCards, type CardChoice, type Features } from '../../bots/featureWeights';
import { filterBySuit, getRank, getSuit, type Card } from '../../cards/card';
import { countWhere, excludeItems, getItem } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { STOCK_ZONE, getCards, getHand } from '../../round/zones';
import { getCardValue, getDeck, getRankStrength, sumCardValues } from '../../rules/rules';
import { CARD_WEIGHTS } from './cardWeights';
import { getRanking, getUpcard, type BriscolaView } from './state';

/** The least value of a carico: an ace or a three. */
const CARICO_VALUE = 10;

export function listUnseenCards(view: BriscolaView): Card[] {
  const { completedTricks, trick } = view.state;
  const seenCards = new Set([...getHand(view), ...trick.cards, getUpcard(view)]);
  for (const { cards } of completedTricks) cards.forEach((card) => seenCards.add(card));
  return getDeck(view.rules, view.seatCount).filter((card) => !seenCards.has(card));
}

function isTrump(view: BriscolaView, card: Card): boolean {
  return getSuit(card) === view.state.trump;
}

function isCarico(view: BriscolaView, card: Card): boolean {
  return getCardValue(view.rules, card) >= CARICO_VALUE;
}

function countPlainCarichi(view: BriscolaView, cards: readonly Card[]): number {
  return countWhere(cards, (card) => isCarico(view, card) && !isTrump(view, card));
}

function getStockShare(view: BriscolaView): number {
  return getCards(view, STOCK_ZONE).length / getDeck(view.rules, view.seatCount).length;
}

function describeTrump(view: BriscolaView, unseenCards: readonly Card[], card: Card): Features {
  const points = getCardValue(view.rules, card);
  const keptTrumpCount = filterBySuit(getHand(view), getSuit(card)).length - 1;
  return {
    trump: 1,
    trumpPoints: points,
    trumpCarico: Number(isCarico(view, card)),
    trumpStockShare: getStockShare(view),
    trumpPointsStockShare: points * getStockShare(view),
    trumpsKept: keptTrumpCount,
    trumpOnly: Number(keptTrumpCount === 0),
    trumpUnseenCarichi: countPlainCarichi(view, unseenCards) / unseenCards.length,
    trumpStrength: getRankStrength(view.rules, card),
  };
}

function describePlainCard(view: BriscolaView, unseenCards: readonly Card[], card: Card): Features {
  const { rules } = view;
  const strength = getRankStrength(rules, card);
  const keptCards = excludeItems(getHand(view), [card]);
  const unseenSuitCards = filterBySuit(unseenCards, getSuit(card));
  const higherCards = unseenSuitCards.filter((other) => getRankStrength(rules, other) > strength);
  const carico = Number(isCarico(view, card));
  return {
    plainPoints: getCardValue(rules, card),
    plainAce: Number(getRank(card) === 'A'),
    plainCarico: carico,
    plainCaricoStockShare: carico * getStockShare(view),
    plainCarichiKept: carico * countPlainCarichi(view, keptCards),
    plainStrength: strength,
    suitUnseenShare: unseenSuitCards.length / unseenCards.length,
    suitHigherPoints: sumCardValues(rules, higherCards) / unseenCards.length,
    suitCaricoKept: countPlainCarichi(view, filterBySuit(keptCards, getSuit(card))),
  };
}

/** For a lead, this is the probability that the opponent holds no card that beats it. */
function getWinProbability(view: BriscolaView, unseenCards: readonly Card[], card: Card): number {
  const ranking = getRanking(view);
  const [ledCard] = view.state.trick.cards;
  if (ledCard !== undefined) return Number(beatsCard(card, ledCard, ranking));
  const higherCount = countWhere(unseenCards, (other) => beatsCard(other, card, ranking));
  return (1 - higherCount / unseenCards.length) ** getHand(view).length;
}

function describeCard(view: BriscolaView, unseenCards: readonly Card[], card: Card): Features {
  const { rules } = view;
  const win = getWinProbability(view, unseenCards, card);
  const keepsCheapLead = getHand(view).some(
    (other) => other !== card && !isTrump(view, other) && !isCarico(view, other),
  );
  // The loser of the trick before the last draw gets the upcard.
  const upcard = getUpcard(view);
  const isLastDraw = upcard !== null && getCards(view, STOCK_ZONE).length <= view.seatCount;
  const describeKind = isTrump(view, card) ? describeTrump : describePlainCard;
  return Object.assign(describeKind(view, unseenCards, card), {
    win,
    winOwnPoints: win * getCardValue(rules, card),
    winLedPoints: win * sumCardValues(rules, view.state.trick.cards),
    winWithoutCheapLead: keepsCheapLead ? 0 : win,
    winLastDraw: isLastDraw ? win : 0,
    winUpcardPoints: isLastDraw ? win * getCardValue(rules, upcard) : 0,
    keepsCheapLead: Number(keepsCheapLead),
  });
}

/** Requires a stock that is not empty. The roles are leading and following. */
export function describeCardChoice(view: BriscolaView): CardChoice {
  const unseenCards = listUnseenCards(view);
  return {
    roleIndex: view.state.trick.cards.length,
    candidates: getHand(view).map((card) => ({
      card,
      features: describeCard(view, unseenCards, card),
    })),
  };
}

export function chooseRatedCard(view: BriscolaView): Card {
  return getItem(rankCards(describeCardChoice(view), CARD_WEIGHTS), 0);
}

// Counts a finished deal: the attack's cards, the petit au bout and the slam.
import { EXCUSE, type Card } from '../../cards/card';
import { getItem, getLastItem } from '../../collections/arrays';
import type { CompletedTrick } from '../../mechanics/tricks';
import { getCards } from '../../round/zones';
import { getDeck, sumCardValues, type Rules } from '../../rules/rules';
import { LOW_CARD_VALUE, type Contract, type Poignee } from './rules';
import {
  CHIEN_ZONE,
  OUDLERS,
  PETIT,
  findExcusePlayer,
  getWinningBid,
  hasWonEveryTrick,
  isAttacker,
  type TarotData,
} from './state';

type Side = 'attack' | 'defence';

/** Everything that the score of a contract depends on. */
export interface DealOutcome {
  contract: Contract;
  /** The attack's oudlers and card points. */
  oudlers: Card[];
  cardPoints: number;
  targetPoints: number;
  petitAuBoutSide: Side | null;
  poignees: Poignee[];
  isSlamAnnounced: boolean;
  /** The side that won every trick. */
  slamSide: Side | null;
}

/** The points that the taker needs with the full deck, by the number of oudlers. */
const TARGET_POINTS = [56, 51, 41, 36];
const FULL_DECK_POINTS = 91;

export function getTargetPoints(rules: Rules, seatCount: number, oudlerCount: number): number {
  const deckPoints = sumCardValues(rules, getDeck(rules, seatCount));
  return Math.round((getItem(TARGET_POINTS, oudlerCount) * deckPoints) / FULL_DECK_POINTS);
}

function getSide(round: TarotData, seatIndex: number): Side {
  return isAttacker(round, seatIndex) ? 'attack' : 'defence';
}

function findSlamSide(round: TarotData): Side | null {
  const { winnerIndex } = getLastItem(round.state.completedTricks);
  return hasWonEveryTrick(round, winnerIndex) ? getSide(round, winnerIndex) : null;
}

/** The Excuse stays with its side, but changes sides on the last trick of a deal with no slam. */
function isExcuseWithAttack(round: TarotData, trick: CompletedTrick, playerIndex: number): boolean {
  const isLastTrick = trick === getLastItem(round.state.completedTricks);
  const changesSides = isLastTrick && findSlamSide(round) === null;
  return isAttacker(round, playerIndex) !== changesSides;
}

function countAttackCards(round: TarotData): Pick<DealOutcome, 'oudlers' | 'cardPoints'> {
  const ownsAsideCards = getWinningBid(round).contract !== 'gardeContre';
  const cards = ownsAsideCards ? [...getCards(round, CHIEN_ZONE)] : [];
  let exchangePoints = 0;
  for (const trick of round.state.completedTricks) {
    const isWon = isAttacker(round, trick.winnerIndex);
    if (isWon) cards.push(...trick.cards.filter((card) => card !== EXCUSE));
    const playerIndex = findExcusePlayer(trick);
    if (playerIndex === undefined) continue;
    const hasExcuse = isExcuseWithAttack(round, trick, playerIndex);
    if (hasExcuse) cards.push(EXCUSE);
    // The side that takes the Excuse out of the other side's trick replaces it with a low card.
    if (hasExcuse !== isWon) exchangePoints = hasExcuse ? -LOW_CARD_VALUE : LOW_CARD_VALUE;
  }
  return {
    oudlers: OUDLERS.filter((card) => cards.includes(card)),
    cardPoints: sumCardValues(round.rules, cards) + exchangePoints,
  };
}

/** When the Excuse wins the last trick of a slam, the trick before it counts as the end too. */
function findPetitAuBoutSide(round: TarotData): Side | null {
  const { completedTricks } = round.state;
  const lastTrick = getLastItem(completedTricks);
  const isWonByExcuse = findExcusePlayer(lastTrick) === lastTrick.winnerIndex;
  const endTricks = completedTricks.slice(isWonByExcuse ? -2 : -1);
  const trick = endTricks.find(({ cards }) => cards.includes(PETIT));
  return trick ? getSide(round, trick.winnerIndex) : null;
}

export function countOutcome(round: TarotData): DealOutcome {
  const { oudlers, cardPoints } = countAttackCards(round);
  return {
    contract: getWinningBid(round).contract,
    oudlers,
    cardPoints,
    targetPoints: getTargetPoints(round.rules, round.seatCount, oudlers.length),
    petitAuBoutSide: findPetitAuBoutSide(round),
    poignees: round.state.poignees.map(({ poignee }) => poignee),
    isSlamAnnounced: round.state.isSlamAnnounced,
    slamSide: findSlamSide(round),
  };
}

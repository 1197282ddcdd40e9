import { getFace, getSuit, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { createScoreItem, omitBlankItems, sumScoreItems } from '../../mechanics/scoreItems';
import { countTricks } from '../../mechanics/tricks';
import type { RoundResult, ScoreItem } from '../../round/round';
import { listSeats } from '../../round/seats';
import { getCards, getWonZone } from '../../round/zones';
import { getCardValue, getDeck, sumCardValues } from '../../rules/rules';
import { QUEEN_OF_SPADES, type HeartsRound } from './state';

/** Returns, for each seat, the value of the cards that it took and that `matches` selects. */
function sumWonValues(round: HeartsRound, matches: (card: Card) => boolean): number[] {
  return listSeats(round).map((seatIndex) =>
    sumCardValues(round.rules, getCards(round, getWonZone(seatIndex)).filter(matches)),
  );
}

function createMoonItem(round: HeartsRound, shooterIndex: number, penalty: number): ScoreItem {
  const values = listSeats(round).map((seatIndex) => {
    const isShooter = seatIndex === shooterIndex;
    if (round.rules.options.moonSubtracts) return isShooter ? -penalty : 0;
    return isShooter ? 0 : penalty;
  });
  return createScoreItem({ code: 'moonItem' }, values);
}

/** Says whether every card of the deck that `matches` selects has the face `face`. */
function isOnlyFace(round: HeartsRound, face: string, matches: (card: Card) => boolean): boolean {
  return getDeck(round.rules, round.seatCount).every(
    (card) => !matches(card) || getFace(card) === face,
  );
}

export function scoreRound(round: HeartsRound): RoundResult<null> {
  const isPenalty = (card: Card): boolean => getCardValue(round.rules, card) > 0;
  const isOtherPenalty = (card: Card): boolean => isPenalty(card) && getSuit(card) !== 'H';
  const isBonus = (card: Card): boolean => getCardValue(round.rules, card) < 0;
  const heartPoints = sumWonValues(round, (card) => isPenalty(card) && getSuit(card) === 'H');
  const queenPoints = sumWonValues(round, isOtherPenalty);
  const bonusPoints = sumWonValues(round, isBonus);
  const penalties = heartPoints.map((points, index) => points + getItem(queenPoints, index));

  const penalizedSeats = listSeats(round).filter((index) => getItem(penalties, index) > 0);
  const shooterIndex = penalizedSeats.length === 1 ? getItem(penalizedSeats, 0) : null;
  // A playout reads only the points.
  const isQueenOnly = round.isPlayout || isOnlyFace(round, QUEEN_OF_SPADES, isOtherPenalty);
  const isJackOnly = round.isPlayout || isOnlyFace(round, 'JD', isBonus);
  const penaltyItems =
    shooterIndex === null
      ? [
          createScoreItem({ code: 'heartsItem' }, heartPoints),
          createScoreItem({ code: isQueenOnly ? 'queenItem' : 'penaltyCardsItem' }, queenPoints),
        ]
      : [createMoonItem(round, shooterIndex, getItem(penalties, shooterIndex))];
  const items = omitBlankItems([
    ...penaltyItems,
    createScoreItem({ code: isJackOnly ? 'jackItem' : 'bonusCardsItem' }, bonusPoints),
  ]);

  return {
    points: sumScoreItems(items, round.seatCount),
    items,
    headline: shooterIndex === null ? null : { code: 'shotTheMoon', seatIndex: shooterIndex },
    carryOver: null,
    trickCounts: countTricks(round),
  };
}

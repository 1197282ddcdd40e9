import { getSuit, type Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { createScoreItem, omitBlankItems, sumScoreItems } from '../../mechanics/scoreItems';
import { countTricks } from '../../mechanics/tricks';
import type { RoundResult, ScoreItem } from '../../round/round';
import { listSeats } from '../../round/seats';
import { getCards, getWonZone } from '../../round/zones';
import { getCardValue, sumCardValues } from '../../rules/rules';
import type { HeartsRound } from './state';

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

export function scoreRound(round: HeartsRound): RoundResult<null> {
  const isPenalty = (card: Card): boolean => getCardValue(round.rules, card) > 0;
  const heartPoints = sumWonValues(round, (card) => isPenalty(card) && getSuit(card) === 'H');
  const queenPoints = sumWonValues(round, (card) => isPenalty(card) && getSuit(card) !== 'H');
  const bonusPoints = sumWonValues(round, (card) => !isPenalty(card));
  const penalties = heartPoints.map((points, index) => points + getItem(queenPoints, index));

  const penalizedSeats = listSeats(round).filter((index) => getItem(penalties, index) > 0);
  const shooterIndex = penalizedSeats.length === 1 ? getItem(penalizedSeats, 0) : null;
  const penaltyItems =
    shooterIndex === null
      ? [
          createScoreItem({ code: 'heartsItem' }, heartPoints),
          createScoreItem({ code: 'queenItem' }, queenPoints),
        ]
      : [createMoonItem(round, shooterIndex, getItem(penalties, shooterIndex))];
  const items = omitBlankItems([
    ...penaltyItems,
    createScoreItem({ code: 'jackItem' }, bonusPoints),
  ]);

  return {
    points: sumScoreItems(items, round.seatCount),
    items,
    headline: shooterIndex === null ? null : { code: 'shotTheMoon', seatIndex: shooterIndex },
    carryOver: null,
    trickCounts: countTricks(round),
  };
}

// The Hard bot's estimate of what a grid will score, from the cards that it has not seen.
import { listUnknownCards } from '../../bots/sampleRound';
import { HIDDEN_CARD, getRank, type Card } from '../../cards/card';
import { getItem, sumBy } from '../../collections/arrays';
import { listRankSets } from '../../mechanics/rankSets';
import { getCardValue } from '../../rules/rules';
import { listColumns, scoreColumn, type Column } from './grid';
import type { GolfView } from './state';

export interface Outlook {
  /** One unseen card of each rank, with the chance of drawing that rank. */
  draws: { card: Card; probability: number }[];
  /** The expected score if the hole ended now. */
  estimateScore(grid: readonly Card[]): number;
  /** The sum, over the columns, of what one draw is expected to save there. */
  estimateSaving(grid: readonly Card[]): number;
}

function getRankKey(card: Card): string {
  return card === HIDDEN_CARD ? card : getRank(card);
}

function memoizeByRanks(compute: (column: Column) => number): (column: Column) => number {
  const cache = new Map<string, number>();
  return (column) => {
    const key = column.map(getRankKey).join();
    const value = cache.get(key) ?? compute(column);
    cache.set(key, value);
    return value;
  };
}

export function createOutlook(view: GolfView): Outlook {
  const { rules } = view;
  const unknownCards = listUnknownCards(view);
  const draws = listRankSets(unknownCards).map((cards) => ({
    card: getItem(cards, 0),
    probability: cards.length / unknownCards.length,
  }));
  const average = (getValue: (card: Card) => number): number =>
    sumBy(draws, ({ card, probability }) => probability * getValue(card));
  const meanValue = average((card) => getCardValue(rules, card));

  const estimateColumn = memoizeByRanks((column) => {
    const [knownCard, otherKnownCard] = column.filter((card) => card !== HIDDEN_CARD);
    if (!knownCard || otherKnownCard) return scoreColumn(rules, column, meanValue);
    return average((card) => scoreColumn(rules, [knownCard, card]));
  });
  const estimateColumnSaving = memoizeByRanks(([first, second]) => {
    const score = estimateColumn([first, second]);
    return average(
      (card) =>
        score - Math.min(score, estimateColumn([card, second]), estimateColumn([first, card])),
    );
  });

  return {
    draws,
    estimateScore: (grid) => sumBy(listColumns(grid), estimateColumn),
    estimateSaving: (grid) => sumBy(listColumns(grid), estimateColumnSaving),
  };
}

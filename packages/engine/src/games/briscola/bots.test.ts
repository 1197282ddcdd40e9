import { createTestRound, parseCards, playTestCards } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { excludeItems } from '../../collections/arrays';
import { createSeatView } from '../../round/seatView';
import { revealCards } from '../../round/transferCards';
import { getWonZone } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { briscola } from '.';
import { chooseEasyMove } from './bots';
import { solveEndgame } from './endgame';

function chooseAfterCards(hands, playedCards) {
  const round = createTestRound(briscola, { hands, state: { trump: 'D' } });
  playTestCards(briscola, round, playedCards);
  return chooseEasyMove(createSeatView(round, round.state.currentSeatIndex)).cards;
}

test('Easy leads a worthless plain card', () => {
  expect(chooseAfterCards(['AS 2D 5H', ''], '')).toEqual(['5H']);
});

test('Easy takes a plain ace with its lowest trump', () => {
  expect(chooseAfterCards(['AS', 'KD 2D 5H'], 'AS')).toEqual(['2D']);
});

test('Easy keeps its trump when the trick has no points', () => {
  expect(chooseAfterCards(['4S', '2D 5H'], '4S')).toEqual(['5H']);
});

test('Easy wins with a plain ace when it plays last', () => {
  expect(chooseAfterCards(['4S', 'AS 5S 5H'], '4S')).toEqual(['AS']);
});

test('Easy adds points to a trick that its partner has won', () => {
  expect(chooseAfterCards(['4S', 'AH 5C 2D', '5S', 'KS'], '4S KS 5S')).toEqual(['AH']);
});

/** Diamonds are trumps. The cards in neither hand nor the stock are already played. */
function chooseHardCards(hands, stock, playedCards) {
  const liveCards = parseCards([...hands, stock].join(' '));
  const cards = excludeItems(getDeck(briscola.defaultRules, 2), liveCards);
  const round = createTestRound(briscola, {
    hands,
    zones: { stock, [getWonZone(0)]: cards.join(' ') },
    state: { trump: 'D', completedTricks: [{ cards, seatIndexes: [], winnerIndex: 0 }] },
  });
  revealCards(round, 'stock', parseCards(stock).slice(0, 1));
  playTestCards(briscola, round, playedCards);
  const view = createSeatView(round, round.state.currentSeatIndex);
  const request = { level: 'hard', botSeed: 1, playoutBudgetScale: 1 } as const;
  return finishSearch(chooseBotMove(briscola, view, request)).cards;
}

test('Hard loses the trick before the last draw to get the ace of trumps', () => {
  expect(chooseHardCards(['JS 4H 5H', 'KS 2C 4C'], 'AD 5C', 'JS')).not.toEqual(['KS']);
});

test('Hard draws the last trump before it leads an ace', () => {
  expect(chooseHardCards(['KD AS', '2D 4H'], '', '')).toEqual(['KD']);
});

test('solveEndgame counts an ace that the opponent can always trump as lost', () => {
  const round = createTestRound(briscola, { state: { trump: 'D' } });

  expect(solveEndgame(round, { hand: ['AS', '4S'], otherHand: ['2D', '4D'] })).toBe(-11);
});

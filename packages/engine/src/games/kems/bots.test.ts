import { createTestRound, parseCards, playTestMove } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { KNOWN_BY_EVERYONE } from '../../round/knowledge';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { kems } from '.';
import { COUNTER_MOVE, KEMS_MOVE, createGestureMove, createSwapMove } from './legalMoves';

const HANDS = ['5S 5H 3S 3D', 'KS KH KD KC', 'QS QH QD QC', '2C 3C 4C 6C'];

/** The team of seat 0 has the signal `wink`. */
function createPlayingRound({
  hands = HANDS,
  center = '7S 8S 9S 10S',
  discard = '',
  options,
} = {}) {
  const state = { choosingSeatIndexes: [], layoutCount: 1 };
  const round = createTestRound(kems, { hands, zones: { center, discard }, state, options });
  if (!options?.realLifeSignals)
    round.privateStates.splice(0, 4, 'wink', 'snooze', 'wink', 'snooze');
  return round;
}

function showCards(round, text) {
  for (const card of parseCards(text)) round.knownBy[card] = KNOWN_BY_EVERYONE;
}

function chooseMove(level, round, seatIndex = 0) {
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(kems, createSeatView(round, seatIndex), request));
}

test('a bot keeps the signal that its partner chose', () => {
  const round = createTestRound(kems);
  playTestMove(kems, round, createGestureMove('wave'), 2);

  expect(chooseMove('easy', round)).toEqual(createGestureMove('wave'));
});

test('a bot takes a third card of a rank', () => {
  const round = createPlayingRound({ center: '7S 5D 9S 10S' });

  expect(chooseMove('easy', round)).toEqual(createSwapMove('3S', '5D'));
});

test('a bot gives up a rank of which a card has been cleared', () => {
  const round = createPlayingRound({ discard: '5C' });

  expect(chooseMove('easy', round).cards).toEqual(['5S']);
});

test('a bot with four of a kind makes the signal', () => {
  expect(chooseMove('easy', createPlayingRound(), 2)).toEqual(createGestureMove('wink'));
});

test.each([
  ['the signal', 2, 'wink', KEMS_MOVE],
  ['a decoy', 2, 'wave', PASS_MOVE],
  ['the same gesture from an opponent', 3, 'wink', PASS_MOVE],
])('a bot that has passed answers %s', (_title, seatIndex, gesture, expectedMove) => {
  const round = createPlayingRound();
  playTestMove(kems, round, PASS_MOVE, 0);
  playTestMove(kems, round, createGestureMove(gesture), seatIndex);

  expect(chooseMove('easy', round)).toEqual(expectedMove);
});

test('Hard counters an opponent who gestures after taking four of a kind', () => {
  const round = createPlayingRound();
  showCards(round, 'KS KH KD KC');
  playTestMove(kems, round, createGestureMove('snooze'), 1);

  expect(chooseMove('hard', round)).toEqual(COUNTER_MOVE);
});

test('without in-app signals, a bot calls Kems on the cards that its partner took', () => {
  const round = createPlayingRound({ options: { realLifeSignals: true } });
  showCards(round, 'QS QH QD QC');

  expect(chooseMove('easy', round)).toEqual(KEMS_MOVE);
});

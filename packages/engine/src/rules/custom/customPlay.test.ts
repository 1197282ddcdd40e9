import { createCustomTestRules } from '../../../test/createCustomTestRules';
import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { listOpenBidValues } from '../../games/coinche/bids';
import { getKnockLimit } from '../../games/ginRummy/state';
import { hasFourOfAKind } from '../../games/kems/state';
import { getGame } from '../../games/registry';
import { listSums } from '../../games/scopa/captures';
import { getTargetPoints } from '../../games/tarot/outcome';
import { rateHand } from '../../games/thirtyOne/handValue';
import { scoreHand } from '../../games/cribbage/combinations';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { EMPTY_SELECTION } from '../../table/tableDescription';
import { getDeck } from '../rules';

function createCustomRound(gameId, overrides, setup = {}) {
  const rules = createCustomTestRules(gameId, overrides, setup.options);
  return createTestRound(getGame(gameId), { ...setup, context: { rules } });
}

/** Plays one trick, which is the whole round, from seat 0. `cards` are in the order of play. */
function scoreTrick(gameId, overrides, cards, setup = {}) {
  const game = getGame(gameId);
  const state = { currentSeatIndex: 0, ...setup.state };
  const round = createCustomRound(gameId, overrides, { ...setup, hands: cards.split(' '), state });
  playTestCards(game, round, cards);
  return getTestResult(game, round);
}

describe('Hearts with a trump suit and two decks', () => {
  const overrides = { trump: 'D', copyCount: 2 };
  const setup = { options: { noPassing: true } };
  const scoreHeartsTrick = (cards, edits = {}) =>
    scoreTrick('hearts', { ...overrides, ...edits }, cards, setup);

  test('a low trump takes the trick', () => {
    expect(scoreHeartsTrick('AC KC 2D 5C').trickCounts).toEqual([0, 0, 1, 0]);
  });

  test('the first played of identical cards wins', () => {
    expect(scoreHeartsTrick('3C AC#2 AC 5C').trickCounts).toEqual([0, 1, 0, 0]);
  });

  test('each queen of spades costs 13', () => {
    const zones = { 'won:0': 'QS QS#2', 'won:1': '2H 2H#2' };
    const round = createCustomRound('hearts', overrides, {
      ...setup,
      hands: ['', '', '', ''],
      zones,
    });

    expect(getTestResult(getGame('hearts'), round).points).toEqual([26, 2, 0, 0]);
  });

  test('the table shows the trump', () => {
    const view = createSeatView(createCustomRound('hearts', overrides), 0);

    expect(getGame('hearts').describeTable(view, EMPTY_SELECTION).status).toContainEqual({
      code: 'trump',
      suit: 'D',
    });
  });

  test('a joker beats the ace of trumps', () => {
    expect(scoreHeartsTrick('3C AD JK1 5C', { jokerCount: 1 }).trickCounts).toEqual([0, 0, 1, 0]);
  });

  test('a joker wins without a trump suit', () => {
    expect(scoreHeartsTrick('AC 3D JK1 5C', { jokerCount: 1, trump: 'none' }).trickCounts).toEqual([
      0, 0, 1, 0,
    ]);
  });

  test('played for the most tricks, a trick of hearts scores 1', () => {
    expect(scoreHeartsTrick('AC 2H 3H 4H', { mostTricks: true }).points).toEqual([1, 0, 0, 0]);
  });
});

describe('Briscola with sevens worth 20', () => {
  const overrides = { cardValues: { 7: 20 } };
  const state = { trump: 'D' };

  test('a seven adds 20 to the trick', () => {
    expect(
      scoreTrick('briscola', overrides, '7S KS', { state, options: { matchLength: 1 } }).points,
    ).toEqual([0, 24]);
  });

  test('a seven outscores an ace for the round', () => {
    const zones = { 'won:0': '7S 2S', 'won:1': 'AS KS' };
    const round = createCustomRound('briscola', overrides, { hands: ['', ''], zones });

    expect(getTestResult(getGame('briscola'), round).points).toEqual([1, 0]);
  });
});

describe('a threshold scales with the deck', () => {
  test('Coinche bids with two decks dealt out', () => {
    const round = createCustomRound('coinche', { copyCount: 2, dealSize: 16 });

    expect(listOpenBidValues(round)).toEqual([150, 170, 190, 210, 230, 250, 270, 290, 310, 400]);
  });

  test('the Tarot target with kings worth 10', () => {
    expect(getTargetPoints(createCustomTestRules('tarot', { cardValues: { K: 10 } }), 4, 0)).toBe(
      70,
    );
  });

  test('the Gin Rummy knock limit with courts worth 30', () => {
    const round = createCustomRound('ginRummy', { cardValues: { J: 30, Q: 30, K: 30 } });

    expect(getKnockLimit(round)).toBe(17);
  });

  test('three of a kind in Thirty-One with aces worth 20', () => {
    const rules = createCustomTestRules('thirtyOne', { cardValues: { A: 20 } });

    expect(rateHand(rules, parseCards('7S 7H 7D'))).toBe(39.5);
  });
});

test('Belote with a fixed trump is thrown in after one round of passes', () => {
  const round = createCustomRound('belote', { trump: 'H' });

  for (let index = 0; index < 4; index += 1) playTestMove(getGame('belote'), round, PASS_MOVE);

  expect(getTestResult(getGame('belote'), round).isRedeal).toBe(true);
});

test('Spades played for the most tricks has no bidding', () => {
  const round = createCustomRound('spades', { mostTricks: true });

  expect(getGame('spades').listLegalMoves(createSeatView(round, 0))[0].action).toBe('play');
});

test('President played to go out ends with the first empty hand', () => {
  const round = createCustomRound(
    'president',
    { firstToEmptyHand: true },
    { hands: ['5S', '6S', '7S'] },
  );

  playTestCards(getGame('president'), round, '5S');

  expect(getTestResult(getGame('president'), round).points).toEqual([1, 0, 0]);
});

test('a joker makes a true claim in Cheat', () => {
  const game = getGame('cheat');
  const round = createCustomRound('cheat', { jokerCount: 1 }, { hands: ['JK1 5S', '6S', '7S'] });
  playTestMove(game, round, { action: 'play', cards: ['JK1'], claimedRank: 'A' });

  playTestMove(game, round, { action: 'declare', cards: [] }, 1);

  expect(round.state.pickUp.seatIndex).toBe(1);
});

test('a joker completes a hand in Kems', () => {
  const round = createCustomRound(
    'kems',
    { jokerCount: 1 },
    { seatCount: 4, hands: ['5S 5H 5D JK1'] },
  );

  expect(hasFourOfAKind(round, 0)).toBe(true);
});

test('a wild card cannot name a suit that the deck lacks', () => {
  const setup = { hands: ['8S 2S', '3S'], zones: { discard: '5H' } };
  const round = createCustomRound('crazyEights', { suits: ['S', 'H', 'D'] }, setup);

  const rejection = validateTestMove(getGame('crazyEights'), round, {
    action: 'play',
    cards: ['8S'],
    suit: 'C',
  });

  expect(rejection).toEqual({ code: 'mustNameSuit' });
});

test('a trump wins a battle in War', () => {
  const round = createCustomRound(
    'war',
    { trump: 'H' },
    { zones: { 'pile:0': 'AS', 'pile:1': '2H' } },
  );

  for (const seatIndex of [0, 1])
    playTestMove(getGame('war'), round, { action: 'draw', cards: [] }, seatIndex);

  expect(getTestResult(getGame('war'), round).points).toEqual([0, 2]);
});

test('a large crib scores two separate runs', () => {
  const rules = createCustomTestRules('cribbage', { cardValues: { 2: 10, 3: 10, 4: 10 } });

  expect(scoreHand(rules, parseCards('2S 3H 4D 10S QD'), 'JC', true)).toBe(6);
});

test('the sums of a layout with millions of them are cut short', () => {
  const rules = createCustomTestRules('scopa', {
    copyCount: 2,
    cardValues: { 3: 2, 4: 2, 5: 2, 6: 2 },
  });

  expect(listSums(rules, getDeck(rules, 2), 14)).toHaveLength(200);
});

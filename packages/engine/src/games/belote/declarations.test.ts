import {
  createTestRound,
  parseCards,
  playTestCards,
  playTestMove,
} from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { getSeatHand } from '../../round/zones';
import { belote } from '.';
import { createSilentMove, listDeclarations } from './declarations';

/** Hearts are trumps, and the order of play is seats 0, 3, 2, 1. */
function createDeclaringRound(hands, options = { declarations: true }) {
  const state = { contract: { takerIndex: 0, trump: 'H' } };
  return createTestRound(belote, { hands, options, state });
}

function playFirstTrick(round) {
  while (round.state.completedTricks.length === 0) {
    const view = createSeatView(round, round.state.currentSeatIndex);
    playTestMove(belote, round, belote.listLegalMoves(view)[0]);
  }
  return round;
}

const listScoringSeats = (round) => round.state.declarations.map(({ seatIndex }) => seatIndex);

describe('a hand', () => {
  test.each([
    ['7S 8S 9S', [20]],
    ['9S 10S JS QS', [50]],
    ['10S JS QS KS AS', [100]],
    ['7S 8S 9S 10S JS QS KS AS', [100, 20]],
    ['7S 8S 9S JS QS KS', [20, 20]],
    ['JS JH JD JC', [200]],
    ['9S 9H 9D 9C', [150]],
    ['QS QH QD QC', [100]],
    ['8S 8H 8D 8C', []],
    ['KS 10S AS', []],
    ['7S 8S 9D', []],
  ])('of %s declares %j', (hand, expectedPoints) => {
    const declarations = listDeclarations(createDeclaringRound(), parseCards(hand));

    expect(declarations.map(({ points }) => points)).toEqual(expectedPoints);
  });

  test('counts a card in only one declaration', () => {
    const declarations = listDeclarations(createDeclaringRound(), parseCards('KS KH KD KC QS AS'));

    expect(declarations.map(({ kind }) => kind)).toEqual(['fourOfAKind']);
  });
});

describe('the first trick', () => {
  test.each([
    ['a longer sequence beats a higher one', ['QS KS AS', '7D 8D 9D 10D', '7C', '8C'], [1]],
    ['the higher of two tierces wins', ['7S 8S 9S', '8D 9D 10D', '7C', '8C'], [1]],
    ['the trump sequence wins between equals', ['7S 8S 9S', '7H 8H 9H', '7C', '8C'], [1]],
    ['four of a kind beats a hundred', ['7S 8S 9S 10S JS', 'QS QH QD QC', '7C', '8C'], [1]],
    ['four tens beat four kings', ['KS KH KD KC', '10S 10H 10D 10C', '7C', '8C'], [1]],
    ['an exact tie cancels every declaration', ['QS KS AS', 'QD KD AD', '7C 8C 9C', '7S'], []],
    ['the partner of the best scores too', ['QS KS AS', 'JD QD KD', '7C 8C 9C', '7S'], [0, 2]],
    ['equal sequences of partners both score', ['QS KS AS', '7D', 'QC KC AC', '7S'], [0, 2]],
  ])('%s', (_title, hands, expectedSeatIndexes) => {
    const round = playFirstTrick(createDeclaringRound(hands));

    expect(listScoringSeats(round)).toEqual(expectedSeatIndexes);
  });

  test('announces the kind of a declaration but not its cards', () => {
    const round = createDeclaringRound(['7S 8S 9S AC', '', '', '']);

    playTestCards(belote, round, 'AC');

    expect(round.state.announcements).toEqual([{ seatIndex: 0, kind: 'tierce' }]);
  });

  test('shows the cards of the winning declaration only', () => {
    const round = playFirstTrick(createDeclaringRound(['AC QS KS AS', '9C 7D 8D 9D', '7C', '8C']));

    const view = createSeatView(round, 2);

    expect([getSeatHand(view, 0), getSeatHand(view, 1)]).toEqual([
      ['AS', 'KS', 'QS'],
      ['?', '?', '?'],
    ]);
  });

  test('scores nothing for a seat that stays silent', () => {
    const round = createDeclaringRound(['QS KS AS', '7D 8D 9D', '7C', '8C']);

    playTestMove(belote, round, createSilentMove('AS'));

    expect(listScoringSeats(playFirstTrick(round))).toEqual([1]);
  });

  test('has no declarations without the house rule', () => {
    const round = playFirstTrick(createDeclaringRound(['QS KS AS', '7D', '7C', '8C'], {}));

    expect(listScoringSeats(round)).toEqual([]);
  });
});

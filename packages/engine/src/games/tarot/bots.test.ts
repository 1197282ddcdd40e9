import { createTarotRound } from '../../../test/createTarotRound';
import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { tarot } from '.';
import { chooseEasyMove } from './bots';
import { createHoldConstraint } from './inference';

function createViewAfterCards(hands, cards, state) {
  const round = createTarotRound({ hands, state });
  playTestCards(tarot, round, cards);
  return createSeatView(round, round.state.currentSeatIndex);
}

const chooseAfterCards = (...setup) => chooseEasyMove(createViewAfterCards(...setup));

describe('Easy', () => {
  test.each([
    ['T2 T5 T9 2S 3S 4S JS 2H 3H 4H QH 2D 3D 4D 2C 3C 4C 5C', undefined],
    ['T21 EX T18 T12 T9 T5 T4 T3 KS 2S 3S KH 2H 2D 3D 2C 3C 4C', 'garde'],
  ])('with %s bids %s', (hand, expectedContract) => {
    const round = createTestRound(tarot, { hands: [hand, '', '', ''] });

    expect(chooseEasyMove(createSeatView(round, 0)).choice).toBe(expectedContract);
  });

  test.each([
    ['passes as the first seat', [null, null, null, null], undefined],
    ['takes a petite after three passes', [null, 'pass', 'pass', 'pass'], 'petite'],
  ])('with a marginal hand, %s', (_title, bids, expectedContract) => {
    const hand = 'EX T9 T6 T5 T4 T3 KS 2S 3S KH 3H 4H 2D 3D 4D 2C 3C 4C';
    const round = createTestRound(tarot, { hands: [hand, '', '', ''], state: { bids } });

    expect(chooseEasyMove(createSeatView(round, 0)).choice).toBe(expectedContract);
  });

  test('calls the king beside its own queen', () => {
    const move = chooseAfterCards(['KS 2H QD 2C', '', '', '', ''], '', { phase: 'calling' });

    expect(move).toMatchObject({ claimedRank: 'K', suit: 'D' });
  });

  test('empties a short suit in the écart', () => {
    const state = { phase: 'discarding', chienCards: ['2S', '3S'] };

    const move = chooseAfterCards(['KS 2S 3S 4S QH 2H T5', '', '', ''], '', state);

    expect(move.cards).toEqual(['QH', '2H']);
  });

  test('loads a trick that the taker has lost', () => {
    expect(chooseAfterCards(['2H', '', '3H QH', '5H'], '2H 5H').cards).toEqual(['QH']);
  });

  test('saves the Petit by trumping a new suit', () => {
    expect(chooseAfterCards(['2H', '', '', 'T1 T8 T20'], '2H').cards).toEqual(['T1']);
  });

  test('plays the Excuse instead of losing the Petit', () => {
    expect(chooseAfterCards(['T21', '', '', 'T1 EX 2S'], 'T21').cards).toEqual(['EX']);
  });

  test('feeds the taker as the secret partner', () => {
    const state = { calledCard: { rank: 'K', suit: 'S' } };

    const move = chooseAfterCards(['KH', '', '', '', 'KS QH 2H'], 'KH', state);

    expect(move.cards).toEqual(['QH']);
  });
});

describe('Hard', () => {
  function chooseMove(view) {
    const request = { level: 'hard', botSeed: 1, playoutBudgetScale: 1 } as const;
    return finishSearch(chooseBotMove(tarot, view, request));
  }

  function chooseContract(hand) {
    const round = createTestRound(tarot, { hands: [hand, '', '', ''] });
    return chooseMove(createSeatView(round, 0)).choice;
  }

  test('passes a hand of court cards and high trumps that has no oudler', () => {
    const hand = 'T20 T19 T18 T17 T16 KS QS NS JS KH QH NH QD ND JD QC NC JC';

    expect(chooseContract(hand)).toBeUndefined();
  });

  test('takes a garde with two oudlers, five trumps and a king', () => {
    const hand = 'T21 EX T9 T6 T4 T3 KS 2S 3S 2H 3H 4H 2D 3D 4D 2C 3C 4C';

    expect(chooseContract(hand)).toBe('garde');
  });

  describe('in the last deal', () => {
    function chooseLastContract(hand, scores) {
      const context = { roundIndex: 4, scores };
      const round = createTestRound(tarot, { hands: [hand, '', '', ''], context });
      return chooseMove(createSeatView(round, 0)).choice;
    }

    test('risks a garde with a marginal hand when only that can win the match', () => {
      const hand = 'EX T9 T6 T5 T4 T3 KS 2S 3S KH 3H 4H 2D 3D 4D 2C 3C 4C';

      expect(chooseLastContract(hand, [-100, 100, 0, 0])).toBe('garde');
    });

    test('does not risk a narrow lead on the same hand', () => {
      const hand = 'EX T9 T6 T5 T4 T3 KS 2S 3S KH 3H 4H 2D 3D 4D 2C 3C 4C';

      expect(chooseLastContract(hand, [90, -30, -30, -30])).toBeUndefined();
    });
  });

  test('makes a void in the écart before it banks a queen', () => {
    const state = { phase: 'discarding', chienCards: ['2S', '3S'] };
    const hand = 'QS NS 2S 3S 2H 3H KD 2D 3D KC 2C 3C T5';

    const move = chooseMove(createViewAfterCards([hand, '', '', ''], '', state));

    expect([...move.cards].sort()).toEqual(['2H', '3H']);
  });

  test('does not lead the Petit while higher trumps are out', () => {
    const hands = ['T1 T8 T9 KS 2S 3S 2H 3H 4D 5C', '', '', ''];

    expect(chooseMove(createViewAfterCards(hands, '', {})).cards).not.toEqual(['T1']);
  });

  test('loads a trick that the taker has lost', () => {
    const hands = ['2H', '3H QH T5 T6 2S 3S 4S 2D 3D 2C', '4H', '5H'];

    expect(chooseMove(createViewAfterCards(hands, '2H 5H 4H', {})).cards).toEqual(['QH']);
  });
});

describe('Hard infers that', () => {
  test('a seat that undertrumps has no higher trump', () => {
    const canHold = createHoldConstraint(createViewAfterCards(['T10', '', '', 'T2'], 'T10 T2'));

    expect([canHold(3, 'T9'), canHold(3, 'T11')]).toEqual([true, false]);
  });

  test('a seat that discards has no trump', () => {
    const canHold = createHoldConstraint(createViewAfterCards(['2H', '', '', '2S'], '2H 2S'));

    expect(canHold(3, 'T1')).toBe(false);
  });

  test('no defender holds a card of the chien', () => {
    const view = createViewAfterCards(['2H', '', '', ''], '2H', { chienCards: ['KS'] });

    expect(createHoldConstraint(view)(2, 'KS')).toBe(false);
  });
});

import { createTarotRound } from '../../../test/createTarotRound';
import { parseCards, playTestMove, validateTestMove } from '../../../test/createTestRound';
import { TAROT_TRUMP_RANKS } from '../../cards/card';
import { createSeatView } from '../../round/seatView';
import { getSeatHand } from '../../round/zones';
import { tarot } from '.';
import { MISERE_MOVE, listDeclarationMoves } from './declarations';

const NINE_TRUMPS = 'T2 T3 T4 T5 T6 T7 T8 T9 T10';
const TEN_TRUMPS = `${NINE_TRUMPS} T11`;

const createRound = (hand, setup) => createTarotRound({ hands: [hand], seatCount: 4, ...setup });
const listMoves = (round) => listDeclarationMoves(createSeatView(round, 0));
const createPoigneeMove = (cards) => ({
  action: 'declare',
  cards: parseCards(cards),
  choice: 'simplePoignee',
});

describe('a poignée', () => {
  test.each([
    [3, [13, 15, 18]],
    [4, [10, 13, 15]],
    [5, [8, 10, 13]],
  ])('with %i players shows %j trumps', (seatCount, expectedSizes) => {
    const round = createRound(TAROT_TRUMP_RANKS.join(' '), { seatCount });

    expect(listMoves(round).map((move) => move.cards.length)).toEqual(expectedSizes);
  });

  test('may be completed by the Excuse', () => {
    const hand = `${NINE_TRUMPS} EX`;

    expect(validateTestMove(tarot, createRound(hand), createPoigneeMove(hand))).toBeNull();
  });

  test('may not show the Excuse while it hides a trump', () => {
    const move = createPoigneeMove(`${NINE_TRUMPS} EX`);

    const rejection = validateTestMove(tarot, createRound(`${TEN_TRUMPS} EX`), move);

    expect(rejection).toEqual({ code: 'excuseHidesTrump' });
  });

  test('may not include a suit card', () => {
    const hand = `${NINE_TRUMPS} KH`;

    const rejection = validateTestMove(tarot, createRound(hand), createPoigneeMove(hand));

    expect(rejection).toEqual({ code: 'poigneeNeedsTrumps' });
  });

  test('hides the Petit when there is a trump to spare', () => {
    expect(listMoves(createRound(`T1 ${TEN_TRUMPS}`))).toEqual([createPoigneeMove(TEN_TRUMPS)]);
  });

  test('shows only its own cards to the table', () => {
    const round = createRound(`T1 ${TEN_TRUMPS}`);

    playTestMove(tarot, round, createPoigneeMove(TEN_TRUMPS));

    const seenCards = getSeatHand(createSeatView(round, 1), 0);
    expect([...seenCards].sort()).toEqual(['?', ...parseCards(TEN_TRUMPS).sort()]);
  });

  test('leaves the seat to play its card', () => {
    const round = createRound(TEN_TRUMPS);

    playTestMove(tarot, round, createPoigneeMove(TEN_TRUMPS));

    expect(tarot.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0, isContinuation: true });
  });

  test('is shown only once', () => {
    const round = createRound(TEN_TRUMPS);

    playTestMove(tarot, round, createPoigneeMove(TEN_TRUMPS));

    expect(listMoves(round)).toEqual([]);
  });

  test('is not offered after the first trick', () => {
    const completedTricks = [{ seatIndexes: [0], cards: ['2C'], winnerIndex: 0 }];

    expect(listMoves(createRound(TEN_TRUMPS, { state: { completedTricks } }))).toEqual([]);
  });
});

describe('a misère', () => {
  const options = { misere: true };

  test('is not offered without the house rule', () => {
    expect(listMoves(createRound('2H 3S'))).toEqual([]);
  });

  test.each([
    ['KH 3S', ['trumpMisere']],
    ['T5 3S', ['courtMisere']],
    ['2H 3S', ['trumpMisere', 'courtMisere']],
  ])('with %s declares %j', (hand, expectedMiseres) => {
    const round = createRound(hand, { options });

    playTestMove(tarot, round, MISERE_MOVE);

    expect(round.state.miseres.map(({ misere }) => misere)).toEqual(expectedMiseres);
  });

  test('is spoiled by the Excuse', () => {
    expect(listMoves(createRound('EX 3S', { options }))).toEqual([]);
  });
});

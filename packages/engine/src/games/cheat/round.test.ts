import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { redactEvents } from '../../round/events';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { getCards, getSeatHand } from '../../round/zones';
import { getDeck } from '../../rules/rules';
import { cheat } from '.';
import { CHALLENGE_MOVE, createClaimMove } from './legalMoves';
import { listClaimableRanks } from './state';

const HANDS = ['AS AH 7S 8S 9S', '2H 3H', '4D 5D'];

function claimAces(cards, hands = HANDS) {
  const round = createTestRound(cheat, { hands, zones: { pile: 'KC' }, hiddenZoneIds: ['pile'] });
  playTestMove(cheat, round, createClaimMove(parseCards(cards), 'A'));
  return round;
}

function passClaim(round) {
  playTestMove(cheat, round, PASS_MOVE, 1);
  playTestMove(cheat, round, PASS_MOVE, 2);
  return round;
}

function challengeClaim(round) {
  playTestMove(cheat, round, CHALLENGE_MOVE, 2);
  return round;
}

test.each([
  [5, 52],
  [6, 104],
])('%i players use %i cards', (seatCount, expectedCount) => {
  expect(getDeck(cheat.defaultRules, seatCount)).toHaveLength(expectedCount);
});

describe('a claim', () => {
  test.each([
    ['true cards', 'AS AH', 'A', null],
    ['false cards', '7S 8S', 'A', null],
    ['no cards', '', 'A', 'wrongClaimSize'],
    ['five cards', 'AS AH 7S 8S 9S', 'A', 'wrongClaimSize'],
    ['a rank out of turn', '7S', '7', 'wrongClaimedRank'],
    ['a card of another hand', '2H', 'A', 'cardNotHeld'],
  ])('of %s (%s as %s) is rejected with %s', (_title, cards, rank, expectedCode) => {
    const round = createTestRound(cheat, { hands: HANDS });

    const rejection = validateTestMove(cheat, round, createClaimMove(parseCards(cards), rank));

    expect(rejection?.code ?? null).toBe(expectedCode);
  });

  test('cannot be replaced by a pass', () => {
    const round = createTestRound(cheat, { hands: HANDS });

    expect(validateTestMove(cheat, round, PASS_MOVE)).toEqual({ code: 'moveUnavailable' });
  });

  test.each([
    ['7', {}, ['8']],
    ['K', {}, ['A']],
    ['A', { adjacentRank: true }, ['K', '2']],
    ['7', { sameRank: true }, ['7', '8']],
    ['7', { adjacentRank: true, sameRank: true }, ['6', '7', '8']],
  ])('after rank %s with %j may name %j', (rank, options, expectedRanks) => {
    const state = { lastClaim: { seatIndex: 2, rank, cardCount: 1 } };

    expect(listClaimableRanks(createTestRound(cheat, { options, state }))).toEqual(expectedRanks);
  });

  test('opens a five-second race among the other players', () => {
    const prompt = cheat.getPrompt(claimAces('AS'));

    expect(prompt).toMatchObject({ kind: 'race', seatIndexes: [1, 2], timeoutMs: 5000 });
  });

  test('that everyone passes gives the turn to the next player', () => {
    expect(cheat.getPrompt(passClaim(claimAces('7S')))).toEqual({ kind: 'turn', seatIndex: 1 });
  });

  test('that everyone passes is revealed by no event', () => {
    const events = redactEvents(passClaim(claimAces('7S 8S')).events, 1);

    expect(events.flatMap((event) => event.cards)).toEqual(['?', '?']);
  });
});

describe('a challenge', () => {
  test('to a claim with one false card gives the pile to the liar', () => {
    const round = challengeClaim(claimAces('AS 7S', ['AS 7S 9S', '2H', '4D']));

    expect(getSeatHand(round, 0)).toEqual(['9S', 'AS', '7S', 'KC']);
  });

  test('to a true claim gives the pile to the challenger', () => {
    const round = challengeClaim(claimAces('AS AH'));

    expect(getSeatHand(round, 2)).toEqual(['4D', '5D', 'AS', 'AH', 'KC']);
  });

  test('shows the table only the cards of the claim', () => {
    const view = createSeatView(challengeClaim(claimAces('AS AH')), 1);

    expect(getSeatHand(view, 2)).toEqual(['AH', 'AS', '?', '?', '?']);
  });

  test('is rejected after another one', () => {
    const round = challengeClaim(claimAces('7S'));

    expect(validateTestMove(cheat, round, CHALLENGE_MOVE, 1)).toEqual({ code: 'moveUnavailable' });
  });

  test('empties the pile', () => {
    expect(getCards(challengeClaim(claimAces('7S')), 'pile')).toEqual([]);
  });

  test('is followed by the next rank', () => {
    expect(listClaimableRanks(challengeClaim(claimAces('7S')))).toEqual(['2']);
  });
});

describe('the last card', () => {
  test('can be challenged, and the round goes on if it is false', () => {
    const round = challengeClaim(claimAces('7S', ['7S', '2H', '4D']));

    expect(cheat.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 1 });
  });

  test('wins when it is challenged and true', () => {
    const round = challengeClaim(claimAces('AS', ['AS', '2H', '4D']));

    expect(getTestResult(cheat, round).points).toEqual([1, 0, 0]);
  });

  test('wins when it is false and nobody challenges', () => {
    const round = passClaim(claimAces('7S', ['7S', '2H', '4D']));

    expect(getTestResult(cheat, round).points).toEqual([1, 0, 0]);
  });
});

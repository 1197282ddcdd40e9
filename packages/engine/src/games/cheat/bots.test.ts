import { createTestRound } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { cheat } from '.';
import { CHALLENGE_MOVE } from './legalMoves';

function chooseMove(level, round) {
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(cheat, createSeatView(round, 0), request));
}

/** Seat 2 has claimed that the top two cards of `pile` are aces. */
function createClaimRound(hands, pile) {
  const lastClaim = { seatIndex: 2, rank: 'A', cardCount: 2 };
  const state = { lastClaim, undecidedSeatIndexes: [0, 1] };
  return createTestRound(cheat, { hands, zones: { pile }, hiddenZoneIds: ['pile'], state });
}

test('Easy plays all its true cards', () => {
  const round = createTestRound(cheat, { hands: ['AS 5H AD', '2H', '3H'] });

  expect(chooseMove('easy', round).cards).toEqual(['AS', 'AD']);
});

test.each(['easy', 'hard'])('%s challenges a claim that its own hand disproves', (level) => {
  const round = createClaimRound(['AS AH AD', '2H', '3H'], '7C 8C');

  expect(chooseMove(level, round)).toEqual(CHALLENGE_MOVE);
});

test.each(['easy', 'hard'])('%s challenges the last cards of a player', (level) => {
  const round = createClaimRound(['5S', '2H', ''], '7C 8C');

  expect(chooseMove(level, round)).toEqual(CHALLENGE_MOVE);
});

test('Hard counts the cards that it put in the pile', () => {
  const round = createClaimRound(['AS', '2H', '3H 4H 5H'], 'AH AD 9C 10C JC QC 7C 8C');
  Object.assign(round.knownBy, { AH: 1, AD: 1 });

  expect(chooseMove('hard', round)).toEqual(CHALLENGE_MOVE);
});

test('Hard bluffs with the card that it will need last', () => {
  // With three players, its next ranks after aces are fours, sevens and tens.
  const round = createTestRound(cheat, { hands: ['4S 10S 7S', '2H', '3H'] });

  expect(chooseMove('hard', round).cards).toEqual(['10S']);
});

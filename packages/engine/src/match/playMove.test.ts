import { createTestConfig, simulateMatch } from '../../test/simulateMatch';
import { getGame } from '../games/registry';
import { PASS_MOVE } from '../round/move';
import { getSeatHand } from '../round/zones';
import { createMatch } from './match';
import { MAX_MOVE_COUNT, playLegalMove, playMove } from './playMove';

const config = createTestConfig(getGame('hearts'));
const dealHearts = () => createMatch(config).match;
const createPass = (match, seatIndex) => ({
  action: 'pass',
  cards: getSeatHand(match.round, seatIndex).slice(0, 3),
});
const passFrom = (match, seatIndexes) =>
  seatIndexes.reduce(
    (next, index) => playLegalMove(next, index, createPass(next, index)).match,
    match,
  );

function findStep(matches, matchConfig = config) {
  for (const step of simulateMatch(matchConfig)) if (matches(step)) return step;
  throw new Error('no step of the simulated match matches');
}

const findSummary = () => findStep(({ match }) => match.phase === 'roundSummary').match;
const continueFrom = (match, seatIndexes) =>
  seatIndexes.reduce((next, index) => playLegalMove(next, index, PASS_MOVE).match, match);

test('leaves the given match unchanged', () => {
  const match = dealHearts();

  playMove(match, 0, createPass(match, 0));

  expect(match).toEqual(dealHearts());
});

test('rejects a second answer to a simultaneous prompt', () => {
  const match = passFrom(dealHearts(), [0]);

  expect(playMove(match, 0, createPass(match, 0)).rejection).toEqual({ code: 'notYourTurn' });
});

test.each([
  ['an unknown code', ['2C', 'XX', '3C']],
  ['a repeated card', ['2C', '2C', '2C']],
])('rejects a move with %s', (_title, cards) => {
  const outcome = playMove(dealHearts(), 0, { action: 'pass', cards });

  expect(outcome.rejection).toEqual({ code: 'moveUnavailable' });
});

test('keeps the promptId while other seats still have to answer', () => {
  expect(passFrom(dealHearts(), [2, 0, 3]).promptId).toBe(0);
});

test('changes the promptId with the last answer', () => {
  expect(passFrom(dealHearts(), [2, 0, 3, 1]).promptId).toBe(1);
});

test('restarts the timer when a seat wins a trick with its last card and leads again', () => {
  const { previous, match } = findStep(
    (step) =>
      step.previous.prompt.kind === 'turn' && step.match.prompt.seatIndex === step.seatIndex,
  );

  expect(match.timerId - previous.timerId).toBe(1);
});

test('keeps the timer between the steps of one turn', () => {
  const rummyConfig = createTestConfig(getGame('rummy'));

  const { previous, match } = findStep((step) => step.move.action === 'draw', rummyConfig);

  expect(match.timerId - previous.timerId).toBe(0);
});

test('stays on the round summary until every seat continues', () => {
  expect(continueFrom(findSummary(), [0, 1, 2]).phase).toBe('roundSummary');
});

test('deals the next round when the last seat continues', () => {
  expect(continueFrom(findSummary(), [0, 1, 2, 3]).round.roundIndex).toBe(1);
});

test('passes the deal to the next seat', () => {
  const summary = findSummary();

  const { round } = continueFrom(summary, [0, 1, 2, 3]);

  expect((round.dealerIndex - summary.round.dealerIndex + 4) % 4).toBe(1);
});

test('lets the current scores decide at the move cap', () => {
  const match = { ...dealHearts(), seq: MAX_MOVE_COUNT - 1, scores: [9, 3, 7, 20] };

  expect(passFrom(match, [0])).toMatchObject({ phase: 'finished', winningSideIndexes: [1] });
});

test('rejects a move after the end', () => {
  const match = { ...dealHearts(), phase: 'finished', prompt: null };

  expect(playMove(match, 0, PASS_MOVE).rejection).toEqual({ code: 'matchFinished' });
});

test('refuses to deal for a seat count that the game does not have', () => {
  expect(() => createMatch({ ...config, seatCount: 2 })).toThrow(
    'seatCount 2 is not valid for gameId hearts',
  );
});

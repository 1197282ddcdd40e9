import { getOutcome, getStanding } from './matchOutcome';

function createView({ scores, seatIndex = 0, winningScore = 'lowest', ...fields }) {
  const round = { scores, seatIndex, rules: { winCondition: { winningScore } } };
  return { phase: 'finished', roundPoints: [], scores, round, ...fields };
}

test.each([
  [[0], 'win'],
  [[1], 'loss'],
  [[0, 1], 'sharedWin'],
  [[1, 2], 'sharedLoss'],
  [[0, 1, 2], 'draw'],
])('winning sides %j are a %s for seat 0 of 3', (winningSideIndexes, expectedOutcome) => {
  const view = createView({ scores: [0, 0, 0], winningSideIndexes });

  expect(getOutcome(view)).toBe(expectedOutcome);
});

test('a partner shares the win of the team', () => {
  const view = createView({ scores: [0, 0], seatIndex: 3, winningSideIndexes: [1] });

  expect(getOutcome(view)).toBe('win');
});

test('a match that did not finish is abandoned', () => {
  const view = createView({ scores: [0, 0], phase: 'playing', winningSideIndexes: [] });

  expect(getOutcome(view)).toBe('abandoned');
});

test.each([
  ['lowest', [15, 45, 62, 34], { rank: 1, margin: 19 }],
  ['highest', [45, 15, 62, 45], { rank: 2, margin: 17 }],
])('when the %s score wins, %j ranks seat 0 as %j', (winningScore, scores, expectedStanding) => {
  expect(getStanding(createView({ scores, winningScore }))).toMatchObject(expectedStanding);
});

test('counts the rounds in which the side scored best', () => {
  const roundPoints = [
    [0, 26],
    [20, 6],
    [13, 13],
  ];

  expect(getStanding(createView({ scores: [33, 45], roundPoints })).wonRoundCount).toBe(2);
});

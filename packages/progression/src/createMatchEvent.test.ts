import { GAMES, getGame } from '@card-table/engine';
import { createMatchEvent, hasCustomRules } from './createMatchEvent';

const hearts = getGame('hearts');
const moonShot = {
  points: [0, 26, 26, 26],
  items: [],
  headline: { code: 'shotTheMoon', seatIndex: 0 },
  carryOver: null,
};
const match = {
  config: { gameId: 'hearts', rules: hearts.defaultRules },
  results: [moonShot],
  scores: moonShot.points,
  winningSideIndexes: [0],
};
const participation = {
  matchId: 'match',
  finishedAt: Date.parse('2030-01-10T23:30Z'),
  isOnline: false,
  isAssisted: false,
  seatIndex: 0,
  botLevels: [null, 'hard', 'hard', 'hard'],
  timeZone: 'Europe/Rome',
};

test("dates a match in the player's zone", () => {
  expect(createMatchEvent(match, participation).date).toBe('2030-01-11');
});

test.each([
  [[null, 'hard', 'hard', 'hard'], 'hardBots'],
  [[null, 'hard', 'easy', 'hard'], 'easyBots'],
  [[null, null, 'easy', 'hard'], 'people'],
])('the seats %j are %s', (botLevels, expectedOpposition) => {
  expect(createMatchEvent(match, { ...participation, botLevels }).opposition).toBe(
    expectedOpposition,
  );
});

test('an edited game reports no feats', () => {
  const config = { gameId: 'hearts', rules: { ...hearts.defaultRules, dealSize: 1 } };

  expect(createMatchEvent({ ...match, config }, participation)).toMatchObject({
    isCustom: true,
    tally: {},
  });
});

test.each(GAMES.map((game) => [game.id, game]))(
  'no stored house rule of %s is custom',
  (gameId, game) => {
    const storedRules = Object.entries(game.optionValues).flatMap(([optionId, values]) =>
      values.map((value) => {
        const rules = game.createRules({ ...game.defaultRules.options, [optionId]: value });
        return JSON.parse(JSON.stringify(rules));
      }),
    );

    expect(storedRules.filter((rules) => hasCustomRules({ gameId, rules }))).toEqual([]);
  },
);

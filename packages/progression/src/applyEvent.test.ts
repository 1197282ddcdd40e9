import { createRange } from '@card-table/engine';
import { applyEvents, createHistory, createTestMatch } from '../test/events';
import { applyEvent } from './applyEvent';
import { getChestStreak } from './chest';
import { CHEST_COSMETICS } from './cosmetics';
import { createProgress, getSeasonXp, listOpenChallenges, pruneProgress } from './progress';

// Friday's challenges: shoot the moon, and take 120 tricks. The third quest: finish 8 games.
const FRIDAY = '2030-01-11';
const MATCHES_QUEST_ID = 'weekly:2030-01-07:2';
const MOON_SHOT = { gameId: 'hearts', tally: { moonShots: 1 } };

const createMatches = (count, changes = {}) =>
  createRange(count).map(() => createTestMatch(FRIDAY, changes));
const createChest = (date) => ({ kind: 'chestOpened', date });
const createClaim = (date) => ({ kind: 'rewardClaimed', date, questId: MATCHES_QUEST_ID });
const getResult = (history, event, options?) =>
  applyEvent(applyEvents(history), event, options).result;

describe('a match', () => {
  test.each([
    [{}, 30],
    [{ outcome: 'win' }, 70],
    [{ roundCount: 50 }, 80],
    [{ opposition: 'people' }, 50],
    [{ isCustom: true, outcome: 'win', roundCount: 50 }, 10],
  ])('with %j earns %d XP', (changes, expectedXp) => {
    expect(applyEvents(createMatches(1, changes)).xp).toBe(expectedXp);
  });

  test('earns its badges with their cosmetics', () => {
    expect(getResult([], createTestMatch(FRIDAY, { outcome: 'win' })).reward).toMatchObject({
      badgeIds: ['firstMatch', 'firstWin'],
      cosmeticIds: ['back:harlequin'],
    });
  });

  test('earns the cosmetic of the tier that it reaches', () => {
    expect(getResult(createMatches(6), createTestMatch(FRIDAY)).reward.cosmeticIds).toEqual([
      'back:waves',
    ]);
  });

  test('counts toward the season of its own date', () => {
    const progress = applyEvents([createTestMatch('2030-04-01'), createTestMatch('2030-03-31')]);

    expect(getSeasonXp(progress, '2030-04-01')).toBe(30);
  });

  test('earns nothing past the daily limit', () => {
    expect(getResult(createMatches(20), createTestMatch(FRIDAY)).reason).toBe('offlineLimit');
  });

  test('counts again on the next day', () => {
    expect(getResult(createMatches(20), createTestMatch('2030-01-12')).isApplied).toBe(true);
  });

  test('that the server ran is exempt from the limit', () => {
    expect(
      getResult(createMatches(20), createTestMatch(FRIDAY), { isVerified: true }).isApplied,
    ).toBe(true);
  });
});

describe('a custom game', () => {
  test('counts toward no goal and no badge', () => {
    const progress = applyEvents(createMatches(1, { ...MOON_SHOT, isCustom: true }));

    expect([progress.quests, progress.badgeIds]).toEqual([{}, []]);
  });

  test('is limited to five a day, also on the server', () => {
    const [event, ...history] = createMatches(6, { isCustom: true });

    expect(getResult(history, event, { isVerified: true }).reason).toBe('customLimit');
  });
});

describe('a challenge', () => {
  test('pays when it is completed', () => {
    expect(applyEvents(createMatches(1, MOON_SHOT)).xp).toBe(180);
  });

  test('is no longer open once it is completed', () => {
    const challenges = listOpenChallenges(applyEvents(createMatches(1, MOON_SHOT)), FRIDAY);

    expect(challenges.map(({ period }) => period)).toEqual(['weekend']);
  });

  test('pays once', () => {
    expect(applyEvents(createMatches(2, MOON_SHOT)).xp).toBe(210);
  });

  test('ignores an assisted match', () => {
    expect(applyEvents(createMatches(1, { ...MOON_SHOT, isAssisted: true })).xp).toBe(30);
  });

  test('ignores another game', () => {
    expect(applyEvents(createMatches(1, { ...MOON_SHOT, gameId: 'spades' })).xp).toBe(30);
  });

  test('of the weekend adds up Friday to Sunday, without Thursday', () => {
    const dates = ['2030-01-10', FRIDAY, '2030-01-13'];

    const progress = applyEvents(
      dates.map((date) => createTestMatch(date, { tally: { tricks: 40 } })),
    );

    expect(progress.quests['weekend:2030-01-11:0']).toEqual({ count: 80, isClaimed: false });
  });
});

describe('a quest', () => {
  test('counts an assisted match', () => {
    expect(applyEvents(createMatches(1, { isAssisted: true })).quests[MATCHES_QUEST_ID].count).toBe(
      1,
    );
  });

  test('pays when it is claimed', () => {
    expect(getResult(createMatches(8), createClaim(FRIDAY)).reward.xp).toBe(200);
  });

  test('cannot be claimed before it is complete', () => {
    expect(getResult(createMatches(7), createClaim(FRIDAY)).reason).toBe('questNotClaimable');
  });

  test('cannot be claimed twice', () => {
    const history = [...createMatches(8), createClaim(FRIDAY), ...createMatches(1)];

    expect(getResult(history, createClaim(FRIDAY)).reason).toBe('questNotClaimable');
  });

  test.each([
    ['2030-01-20', true],
    ['2030-01-21', false],
  ])('can be claimed until the end of the next week (%s: %s)', (date, expectedIsApplied) => {
    expect(getResult(createMatches(8), createClaim(date)).isApplied).toBe(expectedIsApplied);
  });
});

describe('the chest', () => {
  test.each([FRIDAY, '2030-01-10'])('once opened on Friday, cannot be opened on %s', (date) => {
    expect(getResult([createChest(FRIDAY)], createChest(date)).reason).toBe('chestAlreadyOpened');
  });

  test.each([
    ['2030-01-12', 3],
    ['2030-01-13', 0],
  ])('after three days to Friday, has on %s a streak of %d', (date, expectedStreak) => {
    expect(getChestStreak(applyEvents(createHistory(FRIDAY, 3, 0)), date)).toBe(expectedStreak);
  });

  test('gives each of its cosmetics once within a year', () => {
    const chestIds = CHEST_COSMETICS.map(({ id }) => id);

    const { cosmeticIds } = applyEvents(createHistory(FRIDAY, 365, 0));

    expect(cosmeticIds.filter((id) => chestIds.includes(id)).sort()).toEqual(chestIds.sort());
  });
});

test('an event leaves the previous progress unchanged', () => {
  const progress = createProgress();

  applyEvent(progress, createTestMatch(FRIDAY, MOON_SHOT));

  expect(progress).toEqual(createProgress());
});

test('pruning after every event changes no total', () => {
  const history = createHistory(FRIDAY, 30, 3);

  const pruned = history.reduce(
    (progress, event) => pruneProgress(applyEvent(progress, event).progress, event.date),
    createProgress(),
  );

  expect(pruned).toEqual(pruneProgress(applyEvents(history), FRIDAY));
});

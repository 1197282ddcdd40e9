// Every setting that a game offers must change a seeded match between Easy bots.
import { createTestConfig, simulateMatch } from '../../../test/simulateMatch';
import { GAMES } from '../../games/registry';
import {
  SETTING_IDS,
  createCustomRules,
  getDeclaration,
  getRuleSettings,
  resolveCustomRules,
} from '.';

const SEAT_BOUND_IDS = ['minSeatCount', 'maxSeatCount'];

const interleave = (items) =>
  [0, 1].flatMap((parity) => items.filter((_item, index) => index % 2 === parity));

/** For each setting, the values to try in turn, from the base's settings and the declared bounds. */
const EDITS = {
  ranks: ({ ranks }) => [ranks.slice(1)],
  suits: ({ suits }) => [suits.slice(0, -1)],
  removedCards: () => [['AC']],
  copyCount: () => [2],
  jokerCount: () => [2],
  cardValues: ({ ranks }, { min }) => [
    Object.fromEntries(ranks.map((rank, index) => [rank, Math.max(min, 14 - index)])),
  ],
  rankOrder: ({ rankOrder }) => [interleave(rankOrder)],
  trump: () => ['D', 'C'],
  direction: ({ direction }) => [direction === 'clockwise' ? 'counterClockwise' : 'clockwise'],
  dealSize: ({ dealSize }, { min, step }) => [
    dealSize === 'all' ? min : dealSize - step,
    dealSize + step,
  ],
  targetScore: (_settings, { min }) => [min, 2],
  roundCount: () => [1, 2],
  firstToEmptyHand: () => [true],
  mostTricks: () => [true],
};

function describeStep({ value }) {
  return JSON.stringify(
    value && [value.seatIndex, value.move, value.match.phase, value.match.scores],
  );
}

/** Plays both matches only up to their first difference. */
function playsDifferently(game, rules, otherRules) {
  const [steps, otherSteps] = [rules, otherRules].map((matchRules) =>
    simulateMatch(createTestConfig(game, { rules: matchRules })),
  );
  for (;;) {
    const step = steps.next();
    if (describeStep(step) !== describeStep(otherSteps.next())) return true;
    if (step.done) return false;
  }
}

/** Lists the overrides to edit from: one seat count, then no target, then also a small deal. */
function listBaselines(game) {
  const seatCount = game.defaultRules.seatCounts.find((count) => count > 2) ?? 2;
  const { seatCounts, dealSize } = game.customization.settings;
  const seats = seatCounts.isAvailable ? { minSeatCount: seatCount, maxSeatCount: seatCount } : {};
  const rounds = {
    ...seats,
    roundCount: 10,
    ...(game.customization.settings.targetScore.isAvailable && { targetScore: null }),
  };
  return [seats, rounds, { ...rounds, dealSize: dealSize.min }];
}

function changesPlay(game, settingId, baseline, value) {
  const [base, edited] = [baseline, { ...baseline, [settingId]: value }].map((overrides) =>
    resolveCustomRules({ baseGameId: game.id, options: {}, overrides }),
  );
  return base.isValid && edited.isValid && playsDifferently(game, base.rules, edited.rules);
}

describe.each(GAMES.map((game) => [game.id, game]))('%s', (gameId, game) => {
  const declarations = game.customization.settings;
  const settings = getRuleSettings(createCustomRules(gameId));
  const offeredIds = SETTING_IDS.filter((id) => getDeclaration(declarations, id).isAvailable);

  test.each(offeredIds.filter((id) => !SEAT_BOUND_IDS.includes(id)))(
    '%s changes play',
    (settingId) => {
      const listValues = (overrides) =>
        EDITS[settingId](
          getRuleSettings({ ...createCustomRules(gameId), overrides }),
          declarations[settingId],
        );

      const isChanged = listBaselines(game).some((baseline) =>
        listValues(baseline).some((value) => changesPlay(game, settingId, baseline, value)),
      );

      expect(isChanged).toBe(true);
    },
  );

  if (!declarations.seatCounts.isAvailable) return;

  test.each(SEAT_BOUND_IDS)('%s limits the seat counts', (settingId) => {
    const seatCount = settings[SEAT_BOUND_IDS.find((id) => id !== settingId)];

    const { rules } = resolveCustomRules({
      baseGameId: gameId,
      options: {},
      overrides: { [settingId]: seatCount },
    });

    expect(rules.seatCounts).toEqual([seatCount]);
  });
});

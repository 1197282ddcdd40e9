import fc, { type Arbitrary } from 'fast-check';
import { SUITS, type Rank } from '../src/cards/card';
import { excludeItems } from '../src/collections/arrays';
import type { Game } from '../src/games/game';
import type { CustomRules, RuleOverrides } from '../src/rules/custom/customRules';
import type { CardValueBounds, Range, Setting } from '../src/rules/custom/declaration';
import { getShortestLength } from './simulateMatch';

/** Keeps the generated matches short. */
const MAX_ROUND_COUNT = 3;

/** Each setting is left alone twice as often as it is edited. */
function editSometimes<Bounds, Value>(
  setting: Setting<Bounds>,
  createArbitrary: (bounds: Bounds) => Arbitrary<Value>,
): Arbitrary<Value | undefined> {
  if (!setting.isAvailable) return fc.constant(undefined);
  return fc.oneof(
    { weight: 2, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: createArbitrary(setting) },
  );
}

function createNumber({ min, max, step = 1 }: Range & { step?: number }): Arbitrary<number> {
  return fc.nat(Math.floor((max - min) / step)).map((index) => min + index * step);
}

/** Favours large subsets, which are more often playable. */
function createSubset<Item>(items: readonly Item[]): Arbitrary<Item[]> {
  const mostItems = fc.subarray([...items], { minLength: Math.ceil(items.length / 2) });
  return fc.oneof(mostItems, mostItems, fc.subarray([...items]));
}

function listFaces(ranks: readonly Rank[]): string[] {
  return ranks.flatMap((rank) => SUITS.map((suit) => rank + suit));
}

function createCardValues(
  ranks: readonly Rank[],
  bounds: CardValueBounds,
): Arbitrary<Record<string, number>> {
  const keysByScope = { rank: [...ranks, 'JK'], suit: SUITS, face: listFaces(ranks) };
  const key = fc.oneof(...bounds.scopes.map((scope) => fc.constantFrom(...keysByScope[scope])));
  return fc.dictionary(key, createNumber(bounds), { minKeys: 1, noNullPrototype: true });
}

function createOverrides(game: Game): Arbitrary<RuleOverrides> {
  const { settings } = game.customization;
  const ranks = settings.ranks.isAvailable ? settings.ranks.values : [];
  const seatCount = editSometimes(settings.seatCounts, ({ values }) => fc.constantFrom(...values));
  const shortTarget = game.createRules({ ...game.defaultRules.options, ...getShortestLength(game) })
    .winCondition.targetScore;
  const overrides = fc.record({
    ranks: editSometimes(settings.ranks, () => createSubset(ranks)),
    suits: editSometimes(settings.suits, () => createSubset(SUITS)),
    removedCards: editSometimes(settings.removedCards, () =>
      fc.subarray(listFaces(ranks), { maxLength: 12 }),
    ),
    copyCount: editSometimes(settings.copyCount, createNumber),
    jokerCount: editSometimes(settings.jokerCount, createNumber),
    cardValues: editSometimes(settings.cardValues, (bounds) => createCardValues(ranks, bounds)),
    rankOrder: editSometimes(settings.rankOrder, () => fc.shuffledSubarray<Rank>([...ranks, 'JK'])),
    trump: editSometimes(settings.trump, ({ values }) => fc.constantFrom(...values)),
    direction: editSometimes(settings.direction, () =>
      fc.constantFrom('clockwise' as const, 'counterClockwise' as const),
    ),
    dealSize: editSometimes(settings.dealSize, (bounds): Arbitrary<number | 'all'> =>
      bounds.allowsAll
        ? fc.oneof(createNumber({ ...bounds, max: bounds.max / 2 }), fc.constant('all' as const))
        : createNumber(bounds),
    ),
    minSeatCount: seatCount,
    maxSeatCount: seatCount,
    targetScore: editSometimes(settings.targetScore, ({ min }) =>
      fc.option(createNumber({ min, max: Math.max(min, shortTarget ?? MAX_ROUND_COUNT) })),
    ),
    roundCount: editSometimes(settings.roundCount, ({ min }) =>
      fc.option(createNumber({ min, max: MAX_ROUND_COUNT })),
    ),
    firstToEmptyHand: editSometimes(settings.firstToEmptyHand, () => fc.boolean()),
    mostTricks: editSometimes(settings.mostTricks, () => fc.boolean()),
  });
  return overrides.map((record) =>
    Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined)),
  );
}

/** Generates short custom games of `game`, with every setting within its declared bounds. */
export function createCustomRulesArbitrary(game: Game): Arbitrary<CustomRules> {
  const optionIds = excludeItems(Object.keys(game.optionValues), ['matchLength']);
  const optionEntries = optionIds.map(
    (id) => [id, fc.constantFrom(...(game.optionValues[id] ?? []))] as const,
  );
  return fc.record({
    baseGameId: fc.constant(game.id),
    options: fc
      .record(Object.fromEntries(optionEntries))
      .map((options) => ({ ...options, ...getShortestLength(game) })),
    overrides: createOverrides(game),
  });
}

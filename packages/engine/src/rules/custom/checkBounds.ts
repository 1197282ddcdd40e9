// Checks each override against its declaration, before anything is built from it.
import { RANKS, SUITS, getFace, getSuit, isCard } from '../../cards/card';
import { CUSTOM_RULES_LIMITS, SETTING_IDS, type RuleOverrides } from './customRules';
import { createError, type CustomRulesError, type CustomRulesField } from './customRulesError';
import type {
  CardValueBounds,
  CardValueScope,
  Range,
  Setting,
  SettingDeclarations,
} from './declaration';
import { getDeclaration } from './ruleSettings';

type Check<Value, Bounds> = (
  field: CustomRulesField,
  value: Value,
  bounds: Bounds,
) => CustomRulesError[];

function checkValid(field: CustomRulesField, isValid: boolean): CustomRulesError[] {
  return isValid ? [] : [createError(field, 'invalidValue')];
}

function checkRange(
  field: CustomRulesField,
  value: number | null,
  { min, max, step = 1 }: Range & { step?: number },
): CustomRulesError[] {
  if (value === null) return [];
  if (!(value >= min && value <= max)) return [createError(field, 'outOfRange', { min, max })];
  return checkValid(field, Number.isInteger((value - min) / step));
}

function checkChoice<Value>(
  field: CustomRulesField,
  value: Value,
  bounds: { values: readonly Value[] },
): CustomRulesError[] {
  return checkValid(field, bounds.values.includes(value));
}

function isSetOf<Item>(items: readonly Item[], isMember: (item: Item) => boolean): boolean {
  if (items.length > CUSTOM_RULES_LIMITS.maxListLength) return false;
  return items.every(isMember) && new Set(items).size === items.length;
}

function isFace(code: string): boolean {
  return isCard(code) && getFace(code) === code && SUITS.some((suit) => suit === getSuit(code));
}

function getScope(key: string): CardValueScope | null {
  if (RANKS.some((rank) => rank === key)) return 'rank';
  if (SUITS.some((suit) => suit === key)) return 'suit';
  return isFace(key) ? 'face' : null;
}

export function checkCardValues(
  field: CustomRulesField,
  cardValues: NonNullable<RuleOverrides['cardValues']>,
  bounds: CardValueBounds,
): CustomRulesError[] {
  const isInScope = (key: string): boolean =>
    bounds.scopes.some((scope) => scope === getScope(key));
  if (!isSetOf(Object.keys(cardValues), isInScope)) return checkValid(field, false);
  const errors = Object.values(cardValues).flatMap((value) =>
    checkRange(field, value ?? NaN, bounds),
  );
  return errors.slice(0, 1);
}

function checkSetting<Value, Bounds>(
  field: CustomRulesField,
  value: Value | undefined,
  setting: Setting<Bounds>,
  check: Check<Value, Bounds>,
): CustomRulesError[] {
  return value !== undefined && setting.isAvailable ? check(field, value, setting) : [];
}

function checkDeck(overrides: RuleOverrides, settings: SettingDeclarations): CustomRulesError[] {
  return [
    ...checkSetting('ranks', overrides.ranks, settings.ranks, (field, ranks, bounds) => {
      const count = bounds.minCount;
      if (ranks.length < count) return [createError(field, 'tooFewRanks', { count })];
      const isOffered = isSetOf(ranks, (rank) => bounds.values.includes(rank));
      return checkValid(field, isOffered);
    }),
    ...checkSetting('suits', overrides.suits, settings.suits, (field, suits, bounds) => {
      const count = bounds.minCount;
      if (suits.length < count) return [createError(field, 'tooFewSuits', { count })];
      const isOffered = isSetOf(suits, (suit) => SUITS.includes(suit));
      return checkValid(field, isOffered);
    }),
    ...checkValid('removedCards', isSetOf(overrides.removedCards ?? [], isFace)),
    ...checkSetting('copyCount', overrides.copyCount, settings.copyCount, checkRange),
    ...checkSetting('jokerCount', overrides.jokerCount, settings.jokerCount, checkRange),
  ];
}

export function checkBounds(
  overrides: RuleOverrides,
  settings: SettingDeclarations,
): CustomRulesError[] {
  const unavailableIds = SETTING_IDS.filter(
    (id) => overrides[id] !== undefined && !getDeclaration(settings, id).isAvailable,
  );
  const isRankOrder = isSetOf(overrides.rankOrder ?? [], (rank) => RANKS.includes(rank));
  return [
    ...unavailableIds.map((id) => createError(id, 'settingUnavailable')),
    ...checkDeck(overrides, settings),
    ...checkSetting('cardValues', overrides.cardValues, settings.cardValues, checkCardValues),
    ...checkValid('rankOrder', isRankOrder),
    ...checkSetting('trump', overrides.trump, settings.trump, checkChoice),
    ...checkSetting('dealSize', overrides.dealSize, settings.dealSize, (field, size, bounds) =>
      size === 'all' ? checkValid(field, bounds.allowsAll) : checkRange(field, size, bounds),
    ),
    ...checkSetting('minSeatCount', overrides.minSeatCount, settings.seatCounts, checkChoice),
    ...checkSetting('maxSeatCount', overrides.maxSeatCount, settings.seatCounts, checkChoice),
    ...checkSetting('targetScore', overrides.targetScore, settings.targetScore, checkRange),
    ...checkSetting('roundCount', overrides.roundCount, settings.roundCount, checkRange),
  ];
}

import {
  excludeItems,
  getGame,
  groupBy,
  listDifferences,
  type CardValues,
  type CustomRules,
  type DeckStyle,
  type Game,
  type RuleDifference,
  type Rules,
  type SettingId,
} from '@card-table/engine';
import type { TFunction } from 'i18next';

import { getSuitName } from '../../ui';
import { formatNumber } from '../table/text/formatMessage';
import { capitalizeText, getGroupName, getRankLabel } from './cardLabels';
import { getMatchLengthLabel, getValueLabel, listHouseRules } from './describeHouseRules';

export interface DifferenceLine {
  field: RuleDifference['field'];
  label: string;
  value: string;
  /** Absent where `value` already states the change. */
  baseValue?: string;
}

interface TextContext {
  t: TFunction;
  game: Game;
}

export function getTrumpLabel(t: TFunction, trump: Rules['trump'], deckStyle: DeckStyle): string {
  if (trump === 'none' || trump === 'variable') return t(`ruleDifferences.trumps.${trump}`);
  return capitalizeText(getSuitName(t, trump, deckStyle));
}

function formatGroups({ t, game }: TextContext, keys: readonly string[]): string {
  return capitalizeText(keys.map((key) => getGroupName(t, key, game.catalog.deckStyle)).join(', '));
}

function describeDeckChange(
  context: TextContext,
  field: DifferenceLine['field'],
  baseKeys: readonly string[],
  keys: readonly string[],
): DifferenceLine[] {
  const changes = [
    { kind: 'added', changedKeys: excludeItems(keys, baseKeys) },
    { kind: 'removed', changedKeys: excludeItems(baseKeys, keys) },
  ] as const;
  return changes
    .filter(({ changedKeys }) => changedKeys.length > 0)
    .map(({ kind, changedKeys }) => ({
      field,
      label: context.t(`ruleDifferences.labels.${kind}`),
      value: formatGroups(context, changedKeys),
    }));
}

/** Returns one line for each new value, with the cards that have it. */
function describeCardValues(
  context: TextContext,
  baseValues: CardValues,
  values: CardValues,
): DifferenceLine[] {
  const changedKeys = Object.keys(values).filter((key) => values[key] !== baseValues[key]);
  return [...groupBy(changedKeys, (key) => values[key] ?? 0)].map(([points, keys]) => ({
    field: 'cardValues',
    label: context.t('ruleDifferences.worth', { count: points, value: formatNumber(points) }),
    value: formatGroups(context, keys),
  }));
}

function describeOption(
  { t, game }: TextContext,
  { optionId, value, baseValue }: Extract<RuleDifference, { field: 'options' }>,
): DifferenceLine {
  const rule = listHouseRules(game).find(({ id }) => id === optionId);
  const formatValue = (optionValue: typeof value): string =>
    rule ? getValueLabel(t, rule, optionValue) : getMatchLengthLabel(game, optionValue);
  const label = rule?.label ?? t('setup.matchLength');
  return { field: 'options', label, value: formatValue(value), baseValue: formatValue(baseValue) };
}

function formatAmount(t: TFunction, amount: number | boolean | 'all' | null): string {
  if (amount === 'all') return t('ruleDifferences.wholeDeck');
  if (typeof amount === 'number') return formatNumber(amount);
  return amount ? t('common.on') : t('common.off');
}

function createLine(
  t: TFunction,
  field: Exclude<SettingId, 'ranks' | 'suits' | 'removedCards' | 'cardValues'>,
  value: string,
  baseValue?: string,
): DifferenceLine {
  return { field, label: t(`ruleDifferences.labels.${field}`), value, baseValue };
}

function describeDifference(context: TextContext, difference: RuleDifference): DifferenceLine[] {
  const { t, game } = context;
  const { deckStyle } = game.catalog;
  const { field, value, baseValue } = difference;
  switch (field) {
    case 'ranks':
    case 'suits':
      return describeDeckChange(context, field, baseValue, value);
    case 'removedCards':
      return describeDeckChange(context, field, value, baseValue);
    case 'cardValues':
      return describeCardValues(context, baseValue, value);
    case 'options':
      return [describeOption(context, difference)];
    case 'rankOrder': {
      const indexes = value.map((rank) => getRankLabel(t, rank, deckStyle));
      return [createLine(t, field, indexes.reverse().join(' › '))];
    }
    case 'trump': {
      const baseText = getTrumpLabel(t, baseValue, deckStyle);
      return [createLine(t, field, getTrumpLabel(t, value, deckStyle), baseText)];
    }
    case 'direction':
      return [createLine(t, field, t(`ruleDifferences.directions.${value}`))];
    default:
      return [createLine(t, field, formatAmount(t, value), formatAmount(t, baseValue))];
  }
}

export function describeDifferences(t: TFunction, customRules: CustomRules): DifferenceLine[] {
  const context = { t, game: getGame(customRules.baseGameId) };
  return listDifferences(customRules).flatMap((difference) =>
    describeDifference(context, difference),
  );
}

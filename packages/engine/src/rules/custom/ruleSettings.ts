// The settings of a custom game as the editor shows them: the base's, under the overrides.
import { SUITED_RANKS, SUITS, getFace, type Rank } from '../../cards/card';
import { excludeItems, getItem } from '../../collections/arrays';
import type { Game } from '../../games/game';
import { getGame } from '../../games/registry';
import { resolveRules } from '../resolveRules';
import { getDealSize, type DealSize, type OptionValue, type Rules } from '../rules';
import {
  CUSTOM_RULES_LIMITS,
  type CustomRules,
  type RuleOverrides,
  type RuleSettings,
  type SettingId,
} from './customRules';
import {
  refuse,
  type Setting,
  type SettingDeclarations,
  type UnavailableOptions,
} from './declaration';
import { toCanonicalJson } from './hashRules';
import { completeRankOrder } from './rankOrder';

/** Returns the base game's rules under the options, or its defaults if an option is invalid. */
export function getBaseRules(custom: CustomRules): Rules {
  const game = getGame(custom.baseGameId);
  const resolution = resolveRules(game, custom.options);
  return resolution.isValid ? resolution.rules : game.defaultRules;
}

function isScoringReplaced({ overrides }: CustomRules): boolean {
  return overrides.firstToEmptyHand === true || overrides.mostTricks === true;
}

/** Returns which settings apply. A win condition that replaces the scoring rules out card values. */
export function getSettingDeclarations(custom: CustomRules): SettingDeclarations {
  const { settings } = getGame(custom.baseGameId).customization;
  if (!isScoringReplaced(custom) || !settings.cardValues.isAvailable) return settings;
  return { ...settings, cardValues: refuse('scoringReplaced') };
}

export function getUnavailableOptions(custom: CustomRules): UnavailableOptions {
  const { customization } = getGame(custom.baseGameId);
  const settings = getRuleSettings(custom);
  const deck = { ...settings, faces: listDeckFaces(settings) };
  const { options } = getBaseRules(custom);
  return customization.getUnavailableOptions?.(custom.overrides, deck, options) ?? {};
}

export function getDeclaration(declarations: SettingDeclarations, settingId: SettingId): Setting {
  const isSeatBound = settingId === 'minSeatCount' || settingId === 'maxSeatCount';
  return declarations[isSeatBound ? 'seatCounts' : settingId];
}

/** Lists the options that the editor offers. The win conditions usually replace `matchLength`. */
export function listCustomOptionIds(game: Game): string[] {
  const optionIds = Object.keys(game.optionValues);
  return game.customization.keepsMatchLength ? optionIds : excludeItems(optionIds, ['matchLength']);
}

/** Leaves out the Tarot trumps and the Excuse, which no setting affects. */
function listSuitedRanks(ranks: readonly Rank[]): Rank[] {
  return SUITED_RANKS.filter((rank) => ranks.includes(rank));
}

function listOrderedRanks(game: Game, deck: Pick<RuleSettings, 'ranks' | 'jokerCount'>): Rank[] {
  const jokers = game.customization.settings.jokerCount;
  const hasRankedJokers = jokers.isAvailable && jokers.role === 'ranked' && deck.jokerCount > 0;
  const ranks = listSuitedRanks(deck.ranks);
  return hasRankedJokers ? [...ranks, 'JK'] : ranks;
}

/** Reads the settings that `rules` has at its default seat count. */
function readRuleSettings(game: Game, rules: Rules): RuleSettings {
  const { deck, winCondition, seatCounts } = rules;
  return {
    ranks: listSuitedRanks(deck.ranks),
    suits: SUITS.filter((suit) => deck.suits.includes(suit)),
    removedCards: [...new Set(deck.removedCards.map(getFace))],
    copyCount: deck.copyCount,
    jokerCount: deck.jokerCount,
    cardValues: rules.cardValues,
    rankOrder: completeRankOrder(rules.rankOrder, [], listOrderedRanks(game, deck)),
    trump: rules.trump,
    direction: rules.direction,
    dealSize: getDealSize(rules, getItem(seatCounts, 0)),
    minSeatCount: Math.min(...seatCounts),
    maxSeatCount: Math.max(...seatCounts),
    targetScore: winCondition.targetScore,
    roundCount: winCondition.roundCount,
    firstToEmptyHand: winCondition.roundGoal === 'firstToEmptyHand',
    mostTricks: winCondition.roundGoal === 'mostTricks',
  };
}

/** Lists the faces (`QH`) of the suited cards in the deck. */
export function listDeckFaces(
  deck: Pick<RuleSettings, 'ranks' | 'suits' | 'removedCards'>,
): string[] {
  const faces = deck.ranks.flatMap((rank) => deck.suits.map((suit) => rank + suit));
  return excludeItems(faces, deck.removedCards);
}

/** A table larger than the base allows starts from the base's largest. */
export function getBaseSeatCount(baseRules: Rules, seatCount: number): number {
  return Math.min(seatCount, Math.max(...baseRules.seatCounts));
}

/** Returns the deal size at `seatCount`, as it is without an override. */
export function getInheritedDealSize(
  game: Game,
  baseRules: Rules,
  settings: RuleSettings,
  seatCount: number,
): DealSize {
  const { customization } = game;
  if (!customization.fitDealSize)
    return getDealSize(baseRules, getBaseSeatCount(baseRules, seatCount));
  const unsuitedCardCount = excludeItems(baseRules.deck.ranks, SUITED_RANKS).length;
  const faceCount = listDeckFaces(settings).length + unsuitedCardCount;
  const deckSize = faceCount * settings.copyCount + settings.jokerCount;
  return customization.fitDealSize(deckSize, seatCount, baseRules.options);
}

/** Returns the base's default seat count if the bounds allow it, and otherwise the smallest. */
function getDefaultSeatCount(baseRules: Rules, settings: RuleSettings): number {
  const { minSeatCount, maxSeatCount } = settings;
  const baseDefault = getItem(baseRules.seatCounts, 0);
  if (baseDefault >= minSeatCount && baseDefault <= maxSeatCount) return baseDefault;
  return Math.max(CUSTOM_RULES_LIMITS.minSeatCount, minSeatCount);
}

/** Returns the value of every setting, with each list in its canonical order. */
export function getRuleSettings(custom: CustomRules): RuleSettings {
  const baseRules = getBaseRules(custom);
  const game = getGame(custom.baseGameId);
  const base = readRuleSettings(game, baseRules);
  // The base's target is in points, which a replaced scoring does not award.
  const targetScore = isScoringReplaced(custom) ? null : base.targetScore;
  const merged = { ...base, targetScore, ...custom.overrides };
  const seatCount = getDefaultSeatCount(baseRules, merged);
  const hasCardValues = getSettingDeclarations(custom).cardValues.isAvailable;
  const order = custom.overrides.rankOrder ?? baseRules.rankOrder;
  return {
    ...merged,
    ranks: listSuitedRanks(merged.ranks),
    suits: SUITS.filter((suit) => merged.suits.includes(suit)),
    removedCards: [...merged.removedCards].sort(),
    dealSize: custom.overrides.dealSize ?? getInheritedDealSize(game, baseRules, merged, seatCount),
    cardValues: { ...base.cardValues, ...(hasCardValues && custom.overrides.cardValues) },
    rankOrder: completeRankOrder(order, baseRules.rankOrder, listOrderedRanks(game, merged)),
  };
}

function omitOverride(custom: CustomRules, settingId: string): CustomRules {
  const entries = Object.entries(custom.overrides).filter(([id]) => id !== settingId);
  return { ...custom, overrides: Object.fromEntries(entries) };
}

/** Returns the value that a setting would have without its override. */
export function getInheritedSetting<Id extends SettingId>(
  custom: CustomRules,
  settingId: Id,
): RuleSettings[Id] {
  return getRuleSettings(omitOverride(custom, settingId))[settingId];
}

export function isSettingEdited(custom: CustomRules, settingId: SettingId): boolean {
  if (custom.overrides[settingId] === undefined) return false;
  const value = getRuleSettings(custom)[settingId];
  return toCanonicalJson(value) !== toCanonicalJson(getInheritedSetting(custom, settingId));
}

/** Sets an override. `undefined`, or the base's value, removes it. */
export function setOverride<Id extends SettingId>(
  custom: CustomRules,
  settingId: Id,
  value: RuleOverrides[Id],
): CustomRules {
  const edited = { ...custom, overrides: { ...custom.overrides, [settingId]: value } };
  return isSettingEdited(edited, settingId) ? edited : omitOverride(custom, settingId);
}

/** Stores only the options that differ from the default, so that equal rules have equal hashes. */
export function setOption(custom: CustomRules, optionId: string, value: OptionValue): CustomRules {
  const defaults = getGame(custom.baseGameId).defaultRules.options;
  const entries = Object.entries({ ...custom.options, [optionId]: value });
  const changedEntries = entries.filter(([id, optionValue]) => optionValue !== defaults[id]);
  return { ...custom, options: Object.fromEntries(changedEntries) };
}

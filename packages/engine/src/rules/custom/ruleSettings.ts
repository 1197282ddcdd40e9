// The settings of a custom game as the editor shows them: the base's, under the overrides.
import { SUITED_RANKS, SUITS, getFace, type Rank } from '../../cards/card';
import { excludeItems, getItem } from '../../collections/arrays';
import type { Game } from '../../games/game';
import { getGame } from '../../games/registry';
import { resolveRules } from '../resolveRules';
import { getDealSize, type Rules } from '../rules';
import type { CustomRules, RuleOverrides, RuleSettings, SettingId } from './customRules';
import { refuse, type Setting, type SettingDeclarations } from './declaration';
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
export function readRuleSettings(game: Game, rules: Rules): RuleSettings {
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

/** Returns the value of every setting, with each list in its canonical order. */
export function getRuleSettings(custom: CustomRules): RuleSettings {
  const baseRules = getBaseRules(custom);
  const game = getGame(custom.baseGameId);
  const base = readRuleSettings(game, baseRules);
  // The base's target is in points, which a replaced scoring does not award.
  const targetScore = isScoringReplaced(custom) ? null : base.targetScore;
  const { minSeatCount, maxSeatCount } = { ...base, ...custom.overrides };
  const seatCount = baseRules.seatCounts.find(
    (count) => count >= minSeatCount && count <= maxSeatCount,
  );
  const dealSize = getDealSize(baseRules, seatCount ?? base.maxSeatCount);
  const merged = { ...base, targetScore, dealSize, ...custom.overrides };
  const hasCardValues = getSettingDeclarations(custom).cardValues.isAvailable;
  const order = custom.overrides.rankOrder ?? baseRules.rankOrder;
  return {
    ...merged,
    ranks: listSuitedRanks(merged.ranks),
    suits: SUITS.filter((suit) => merged.suits.includes(suit)),
    removedCards: [...merged.removedCards].sort(),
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

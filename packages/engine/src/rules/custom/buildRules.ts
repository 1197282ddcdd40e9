// Applies overrides that are within their bounds to the base game's rules.
import { ALL_CARDS, SUITED_RANKS, getFace, type Rank } from '../../cards/card';
import type { DeckRules } from '../../cards/deck';
import { excludeItems, getItem, sortBy } from '../../collections/arrays';
import type { Game } from '../../games/game';
import type { CardValues, GameOptions, RoundGoal, Rules, WinCondition } from '../rules';
import { SETTING_IDS, type CustomRules, type RuleSettings, type SettingId } from './customRules';
import {
  getBaseRules,
  getBaseSeatCount,
  getInheritedDealSize,
  getRuleSettings,
  getUnavailableOptions,
  isSettingEdited,
} from './ruleSettings';

/** Equal values make the bots of a point-trick game play for tricks. */
const EQUAL_CARD_VALUES: CardValues = { S: 1, H: 1, D: 1, C: 1, JK: 1 };

function listSeatCounts(game: Game, base: Rules, settings: RuleSettings): number[] {
  const declaration = game.customization.settings.seatCounts;
  const offeredCounts = declaration.isAvailable ? declaration.values : base.seatCounts;
  const seatCounts = offeredCounts.filter(
    (seatCount) => seatCount >= settings.minSeatCount && seatCount <= settings.maxSeatCount,
  );
  const baseDefault = getItem(base.seatCounts, 0);
  return sortBy(seatCounts, (seatCount) => (seatCount === baseDefault ? 0 : seatCount));
}

function createDeck(settings: RuleSettings, fixedRanks: readonly Rank[]): DeckRules {
  const { ranks, suits, copyCount, jokerCount } = settings;
  const removedCards = ALL_CARDS.filter((card) => settings.removedCards.includes(getFace(card)));
  return { ranks: [...ranks, ...fixedRanks], suits, copyCount, jokerCount, removedCards };
}

/** Keeps what the base varies by seat count in the deck, except for the settings that were edited. */
function inheritDeck(
  base: Rules,
  seatCount: number,
  editedIds: readonly string[],
): Partial<DeckRules> {
  const { deck = {} } = base.seatCountOverrides[getBaseSeatCount(base, seatCount)] ?? {};
  return Object.fromEntries(Object.entries(deck).filter(([id]) => !editedIds.includes(id)));
}

/** Switches off each option that has no effect, so that neither play nor the rules page has it. */
function createOptions(custom: CustomRules, baseOptions: GameOptions): GameOptions {
  const enabledIds = Object.keys(getUnavailableOptions(custom)).filter(
    (id) => baseOptions[id] === true,
  );
  return { ...baseOptions, ...Object.fromEntries(enabledIds.map((id) => [id, false])) };
}

function getRoundGoal(settings: RuleSettings): RoundGoal | null {
  if (settings.mostTricks) return 'mostTricks';
  return settings.firstToEmptyHand ? 'firstToEmptyHand' : null;
}

function createWinCondition(game: Game, base: WinCondition, settings: RuleSettings): WinCondition {
  const { targetScore, roundCount } = settings;
  const roundGoal = getRoundGoal(settings);
  if (roundGoal === null) return { ...base, targetScore, roundCount };
  // On its own, the goal decides the match in the first round that leaves one side ahead.
  const isOnlyCondition =
    targetScore === null && roundCount === null && !game.customization.hasOwnEnding;
  return {
    targetScore: isOnlyCondition ? 1 : targetScore,
    roundCount,
    winningScore: 'highest',
    initialScore: 0,
    roundGoal,
  };
}

export function buildRules(game: Game, custom: CustomRules): Rules {
  const base = getBaseRules(custom);
  const editedIds: SettingId[] = SETTING_IDS.filter((id) => isSettingEdited(custom, id));
  if (editedIds.length === 0) return base;

  const settings = getRuleSettings(custom);
  const seatCounts = listSeatCounts(game, base, settings);
  const fixedRanks = excludeItems(base.deck.ranks, SUITED_RANKS);
  const overrides = seatCounts.map((seatCount) => {
    const deck = inheritDeck(base, seatCount, editedIds);
    if (editedIds.includes('dealSize')) return [seatCount, { deck }] as const;
    const dealSize = getInheritedDealSize(game, base, settings, seatCount);
    return [seatCount, { deck, dealSize }] as const;
  });
  const rules: Rules = {
    seatCounts,
    deck: createDeck(settings, fixedRanks),
    dealSize: editedIds.includes('dealSize') ? settings.dealSize : base.dealSize,
    seatCountOverrides: Object.fromEntries(overrides),
    rankOrder: [...settings.rankOrder, ...fixedRanks],
    cardValues: settings.mostTricks ? EQUAL_CARD_VALUES : settings.cardValues,
    trump: settings.trump,
    direction: settings.direction,
    winCondition: createWinCondition(game, base.winCondition, settings),
    options: createOptions(custom, base.options),
  };
  return game.customization.completeRules?.(rules) ?? rules;
}

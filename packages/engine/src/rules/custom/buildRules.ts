// Applies overrides that are within their bounds to the base game's rules.
import { ALL_CARDS, getFace } from '../../cards/card';
import type { DeckRules } from '../../cards/deck';
import { getItem, sortBy } from '../../collections/arrays';
import type { Game } from '../../games/game';
import type { RoundGoal, Rules, SeatCountOverride, WinCondition } from '../rules';
import { SETTING_IDS, type CustomRules, type RuleSettings, type SettingId } from './customRules';
import { getBaseRules, getRuleSettings, isSettingEdited } from './ruleSettings';

function listSeatCounts(game: Game, base: Rules, settings: RuleSettings): number[] {
  const declaration = game.customization.settings.seatCounts;
  const offeredCounts = declaration.isAvailable ? declaration.values : base.seatCounts;
  const seatCounts = offeredCounts.filter(
    (seatCount) => seatCount >= settings.minSeatCount && seatCount <= settings.maxSeatCount,
  );
  const baseDefault = getItem(base.seatCounts, 0);
  return sortBy(seatCounts, (seatCount) => (seatCount === baseDefault ? 0 : seatCount));
}

function createDeck(settings: RuleSettings): DeckRules {
  const { ranks, suits, copyCount, jokerCount } = settings;
  const removedCards = ALL_CARDS.filter((card) => settings.removedCards.includes(getFace(card)));
  return { ranks, suits, copyCount, jokerCount, removedCards };
}

/** Keeps what the base varies by seat count, except for the settings that were edited. */
function inheritSeatCountOverride(
  override: SeatCountOverride,
  editedIds: readonly string[],
): SeatCountOverride {
  const { deck = {}, dealSize } = override;
  const deckEntries = Object.entries(deck).filter(([id]) => !editedIds.includes(id));
  return {
    deck: Object.fromEntries(deckEntries),
    ...(dealSize !== undefined && !editedIds.includes('dealSize') && { dealSize }),
  };
}

function getRoundGoal(settings: RuleSettings): RoundGoal | null {
  if (settings.mostTricks) return 'mostTricks';
  return settings.firstToEmptyHand ? 'firstToEmptyHand' : null;
}

function createWinCondition(base: WinCondition, settings: RuleSettings): WinCondition {
  const { targetScore, roundCount } = settings;
  const roundGoal = getRoundGoal(settings);
  if (roundGoal === null) return { ...base, targetScore, roundCount };
  // On its own, the goal decides the match in the first round that leaves one side ahead.
  const isOnlyCondition = targetScore === null && roundCount === null;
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
  const overrides = seatCounts.map((seatCount) => {
    const override = base.seatCountOverrides[seatCount] ?? {};
    return [seatCount, inheritSeatCountOverride(override, editedIds)] as const;
  });
  const rules: Rules = {
    seatCounts,
    deck: createDeck(settings),
    dealSize: editedIds.includes('dealSize') ? settings.dealSize : base.dealSize,
    seatCountOverrides: Object.fromEntries(overrides),
    rankOrder: settings.rankOrder,
    cardValues: settings.cardValues,
    trump: settings.trump,
    direction: settings.direction,
    winCondition: createWinCondition(base.winCondition, settings),
    options: base.options,
  };
  return game.customization.completeRules?.(rules) ?? rules;
}

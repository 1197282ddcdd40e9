import { getHandSize, getItem, type Game, type Rules } from '@card-table/engine';
import type { TFunction } from 'i18next';

import { getGameText } from '../../i18n';
import type { GameText } from '../../i18n/gameText';
import { listCardSentences, listDealSentences } from './describeCustomDeck';
import { getMatchLengthLabel } from './describeHouseRules';

export type RuleSection = GameText['rules'][number];

function listWinningSentences(t: TFunction, rules: Rules): string[] {
  const { targetScore, roundCount, roundGoal, winningScore, initialScore } = rules.winCondition;
  const sentences: string[] = [];
  if (roundGoal) sentences.push(t(`customRules.page.${roundGoal}`));
  if (roundGoal && targetScore === 1 && roundCount === null) {
    return [...sentences, t('customRules.page.highest'), t('customRules.page.singleRound')];
  }
  if (initialScore > 0) sentences.push(t('customRules.page.lives', { count: initialScore }));
  if (targetScore !== null) sentences.push(t('customRules.page.target', { targetScore }));
  if (roundCount !== null) {
    const key = targetScore === null && initialScore === 0 ? 'rounds' : 'maxRounds';
    sentences.push(t(`customRules.page.${key}`, { count: roundCount }));
  }
  return [...sentences, t(`customRules.page.${winningScore}`)];
}

/** See `RuleParagraphs` for the keys. */
function isParagraphInForce(key: string, rules: Rules): boolean {
  const [settingId = '', expectedValue] = key.split('=');
  if (expectedValue === undefined) return true;
  if (settingId !== 'trump') return String(rules.options[settingId]) === expectedValue;
  const isFixed = rules.trump !== 'variable' && rules.trump !== 'none';
  return (isFixed ? 'fixed' : rules.trump) === expectedValue;
}

function listParagraphs(
  t: TFunction,
  game: Game,
  rules: Rules,
  part: keyof GameText['customRules'],
): string[] {
  const thresholds = game.customization.getThresholds?.(rules, getItem(rules.seatCounts, 0));
  return Object.keys(getGameText(game.id).customRules[part])
    .filter((key) => isParagraphInForce(key, rules))
    .map((key) =>
      t(`games.${game.id}.customRules.${part}.${key}`, {
        replace: { ...rules.options, ...thresholds },
      }),
    );
}

/** Writes the rules page of a custom game from its resolved rules. */
export function listCustomRuleSections(t: TFunction, game: Game, rules: Rules): RuleSection[] {
  const isScoringReplaced = rules.winCondition.roundGoal !== undefined;
  const scoring = isScoringReplaced ? [] : listParagraphs(t, game, rules, 'scoring');
  const sections = [
    { title: t('customRules.page.titles.winning'), body: listWinningSentences(t, rules).join(' ') },
    {
      title: t('customRules.page.titles.cards'),
      body: listCardSentences(t, game, rules).join('\n'),
    },
    {
      title: t('customRules.page.titles.deal'),
      body: listDealSentences(t, game, rules).join('\n'),
    },
    {
      title: t('customRules.page.titles.play'),
      body: listParagraphs(t, game, rules, 'play').join('\n\n'),
    },
    { title: t('customRules.page.titles.scoring'), body: scoring.join('\n\n') },
  ];
  return sections.filter(({ body }) => body !== '');
}

/** Names the length of a match played by `rules`, which may be a custom game's. */
export function describeMatchLength(t: TFunction, game: Game, rules: Rules): string {
  const classic = game.createRules(rules.options);
  const { targetScore, roundCount: count, roundGoal } = rules.winCondition;
  if (roundGoal && targetScore === 1) return t(`customRules.matchLengths.${roundGoal}`);
  if (
    targetScore === classic.winCondition.targetScore &&
    count === classic.winCondition.roundCount
  ) {
    // Without a win condition, the hands or the lives set the length.
    const isSetByHands =
      targetScore === null && count === null && rules.dealSize !== classic.dealSize;
    if (!isSetByHands) return getMatchLengthLabel(game, rules.options.matchLength);
  }
  if (targetScore === null) {
    return count === null
      ? t('customRules.matchLengths.cards', {
          count: getHandSize(rules, getItem(rules.seatCounts, 0)),
        })
      : t('customRules.matchLengths.rounds', { count });
  }
  return count === null
    ? t('customRules.matchLengths.target', { targetScore })
    : t('customRules.matchLengths.targetOrRounds', { targetScore, count });
}

import { getItem, type Game, type MatchView } from '@card-table/engine';
import type { TFunction } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { getSizeClass, spacing, Text, useWindowLayout } from '../../ui';
import { describeMatchLength } from '../game/ruleSections';
import { getPlayerName, type TablePlayer } from '../table';
import { getOutcome, isVictory, listWinners } from './matchOutcome';
import { SuitConfetti } from './SuitConfetti';
import { WinnerEmblem } from './WinnerEmblem';

const EMBLEM_SIZES = { compact: 112, phone: 150, tablet: 260 };
const MS_PER_MINUTE = 60_000;

interface ResultHeroProps {
  game: Game;
  /** The name of a custom game, which replaces that of its base game. */
  customName?: string;
  view: MatchView;
  players: readonly TablePlayer[];
  durationMs?: number;
}

function getTitle(t: TFunction, { view, players }: ResultHeroProps): string {
  const outcome = getOutcome(view);
  const hasTeams = view.scores.length < players.length;
  if (outcome === 'win') return t(hasTeams ? 'result.title.teamWin' : 'result.title.win');
  if (outcome !== 'loss') return t(`result.title.${outcome}`);

  const sideIndex = getItem(view.winningSideIndexes, 0);
  if (!hasTeams) return t('result.title.loss', { name: getPlayerName(t, players, sideIndex) });
  if (view.scores.length === 2) return t('result.title.teamLoss');
  return t('result.title.loss', { name: t('table.team', { count: sideIndex + 1 }) });
}

function getSubtitle(
  t: TFunction,
  { game, customName, view, durationMs }: ResultHeroProps,
): string {
  if (view.phase !== 'finished') return t('result.abandonedMessage');
  const params = {
    game: customName ?? getGameText(game.id).name,
    matchLength: describeMatchLength(t, game, view.round.rules),
  };
  if (durationMs === undefined) return t('result.subtitle', params);
  const minutes = Math.max(1, Math.round(durationMs / MS_PER_MINUTE));
  return t('result.subtitleWithDuration', { ...params, minutes });
}

export function ResultHero(props: ResultHeroProps): ReactNode {
  const { view, players } = props;
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const outcome = getOutcome(view);
  const winners = listWinners(view, players);
  const title = getTitle(t, props);

  // The result replaces the table without a navigation, which a screen reader would announce.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.hero}>
      <View style={styles.emblem}>
        {isVictory(outcome) && <SuitConfetti />}
        <WinnerEmblem
          players={outcome === 'abandoned' ? players : winners}
          size={EMBLEM_SIZES[getSizeClass(layout)]}
          isMuted={outcome === 'abandoned'}
        />
      </View>
      <Text variant="display" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {getSubtitle(t, props)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center' },
  emblem: { alignItems: 'center', marginBottom: spacing.xs },
});

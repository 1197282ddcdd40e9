import { findGame } from '@card-table/engine';
import type { GameSummary } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Panel, ProgressBar, Sheet, spacing, Text, Touchable } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';
import { SummaryPanel } from './SummaryPanel';
import { WeeksChart } from './WeeksChart';
import { formatRate, getWinRate } from './winRate';

function GameRow({ summary, onPress }: { summary: GameSummary; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { gameId, matchCount, bestStreak } = summary;
  // A newer server may know games that this version of the app does not.
  const game = findGame(gameId);
  if (!game) return null;

  const { name } = getGameText(gameId);
  const rate = formatRate(t, getWinRate(summary));
  const detail = t('statistics.gameDetail', { count: matchCount, bestStreak });
  return (
    <Touchable
      accessibilityLabel={t('statistics.gameLabel', { name, rate })}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
    >
      <GameThumbnail game={game} />
      <View style={styles.details}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <Text variant="bodyStrong" color="accent" isTabular>
            {rate}
          </Text>
        </View>
        <ProgressBar fraction={getWinRate(summary)} />
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row opens the game's own figures and chart. */
export function GameRows({ games }: { games: GameSummary[] }): ReactNode {
  const { t } = useTranslation();
  const [openGameId, setOpenGameId] = useState<string | null>(null);
  const openSummary = games.find(({ gameId }) => gameId === openGameId);
  return (
    <Panel title={t('statistics.byGame')} style={styles.panel}>
      {games.map((summary) => (
        <GameRow
          key={summary.gameId}
          summary={summary}
          onPress={() => setOpenGameId(summary.gameId)}
        />
      ))}
      {openSummary && (
        <Sheet
          isVisible
          title={getGameText(openSummary.gameId).name}
          onClose={() => setOpenGameId(null)}
        >
          <SummaryPanel summary={openSummary} />
          <WeeksChart weeks={openSummary.weeks} />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  titles: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});

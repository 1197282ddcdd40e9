import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, spacing, useWindowLayout } from '../../ui';
import { GamePickerSheet } from '../catalog/GamePickerSheet';
import { InboxButton } from '../invites/InboxButton';
import { ProfileButton } from '../profile/ProfileButton';
import { DailyTiles } from '../progress/DailyTiles';
import { QuestPanel } from '../progress/QuestPanel';
import { UpdateCard } from '../update/UpdateCard';
import { ActionTile } from './ActionTile';
import { ContinueCard } from './ContinueCard';
import { GameShelf } from './GameShelf';
import { Hero } from './Hero';
import { useResumeTargets } from './useResumeTargets';

const MIN_COLUMN_WIDTH = 340;
/** At the regular text size. Below it, the three action tiles are stacked. */
const MIN_TILE_ROW_WIDTH = 250;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide, isTablet, contentWidth, fontScale } = useWindowLayout();
  const targets = useResumeTargets();
  const [isPickingSoloGame, setIsPickingSoloGame] = useState(false);

  // The sections wrap into columns, so that a rotation remounts none and closes no dialog.
  const halfWidth = Math.floor((contentWidth - spacing.md) / 2);
  const hasColumns = isWide && halfWidth >= MIN_COLUMN_WIDTH;
  const tilesWidth = hasColumns ? halfWidth : contentWidth;
  const heroWidth = isTablet ? contentWidth : tilesWidth;
  const questsWidth = isTablet ? tilesWidth : contentWidth;
  const areTilesStacked = tilesWidth < MIN_TILE_ROW_WIDTH * fontScale;

  const header = (
    <View style={styles.header}>
      <ProfileButton />
      <View style={styles.headerActions}>
        <InboxButton />
        <IconButton
          icon={Settings}
          accessibilityLabel={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );

  const tiles = (
    <View style={[styles.tiles, !areTilesStacked && styles.row]}>
      <ActionTile
        isRow={areTilesStacked}
        icon={ScanLine}
        title={t('home.join.title')}
        subtitle={t('home.join.subtitle')}
        onPress={() => router.navigate('/join')}
      />
      <ActionTile
        isRow={areTilesStacked}
        icon={Zap}
        title={t('quickMatch.title')}
        subtitle={t('quickMatch.tileSubtitle')}
        onPress={() => router.navigate('/quick-match')}
      />
      <ActionTile
        isRow={areTilesStacked}
        icon={Bot}
        title={t('home.solo.title')}
        subtitle={t('home.solo.subtitle')}
        onPress={() => setIsPickingSoloGame(true)}
      />
    </View>
  );

  return (
    <Screen hasTabBar header={header}>
      <UpdateCard />
      {targets.map((target) => (
        <ContinueCard key={target.path} {...target} />
      ))}
      <View style={styles.sections}>
        <View style={{ width: heroWidth }}>
          <Hero width={heroWidth} isBanner={isWide && !isTablet && !hasColumns} />
        </View>
        <View style={[styles.tileRows, { width: tilesWidth }]}>
          {tiles}
          <DailyTiles />
        </View>
        <View style={{ width: questsWidth }}>
          <QuestPanel />
        </View>
      </View>
      <GameShelf />
      <GamePickerSheet
        isVisible={isPickingSoloGame}
        title={t('home.solo.pickGame')}
        onSelect={(gameId) => router.navigate(`/games/${gameId}/solo`)}
        onClose={() => setIsPickingSoloGame(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  headerActions: { flexDirection: 'row', gap: spacing.sm },
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tileRows: { gap: spacing.md },
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
});

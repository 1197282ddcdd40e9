import type { Game } from '@card-table/engine';
import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getGameText } from '../../i18n';
import {
  BackButton,
  Button,
  colors,
  Columns,
  sizes,
  spacing,
  Text,
  useWindowLayout,
  type WindowLayout,
} from '../../ui';
import { GameFacts, TierBadge } from '../catalog/GameFacts';
import { GameBanner } from './GameBanner';
import { GameSections } from './GameSections';

const MAX_CARD_WIDTH = 130;
// The banner's card width, as fractions of the window.
const CARD_WIDTH_PER_WINDOW_WIDTH = 0.225;
const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.115;
/** Below this height, the two actions share one row to leave room for the text. */
const MIN_HEIGHT_FOR_STACKED_ACTIONS = 700;

function getBannerCardWidth({ width, height }: WindowLayout): number {
  return Math.min(
    MAX_CARD_WIDTH,
    width * CARD_WIDTH_PER_WINDOW_WIDTH,
    height * CARD_WIDTH_PER_WINDOW_HEIGHT,
  );
}

function GameIntroduction({ game }: { game: Game }): ReactNode {
  const { name, tagline } = getGameText(game.id);
  return (
    <View style={styles.introduction}>
      <View style={styles.titleRow}>
        <Text variant="display" role="heading">
          {name}
        </Text>
        <TierBadge game={game} />
      </View>
      <GameFacts game={game} />
      <Text color="textSecondary" style={styles.tagline}>
        {tagline}
      </Text>
    </View>
  );
}

function GameActions({ game, isRow }: { game: Game; isRow: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.actions, isRow && styles.actionRow]}>
      <Button
        label={t('gamePage.createTable')}
        onPress={() => router.push(`/games/${game.id}/create`)}
        style={styles.action}
      />
      <Button
        label={t('gamePage.playSolo')}
        variant="secondary"
        icon={Bot}
        onPress={() => router.push(`/games/${game.id}/solo`)}
        style={styles.action}
      />
    </View>
  );
}

export function GameScreen({ game }: { game: Game }): ReactNode {
  const insets = useSafeAreaInsets();
  const layout = useWindowLayout();
  const top = Math.max(insets.top, spacing.md);
  const margins = { paddingHorizontal: layout.sideMargin };

  return (
    <View style={styles.screen}>
      <ScrollView>
        <GameBanner
          game={game}
          cardWidth={getBannerCardWidth(layout)}
          paddingTop={layout.isShort ? top : top + sizes.touchTarget}
        />
        <View style={[margins, styles.content]}>
          <Columns left={<GameIntroduction game={game} />} right={<GameSections game={game} />} />
        </View>
      </ScrollView>
      <View style={[margins, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <GameActions
          game={game}
          isRow={layout.isWide || layout.height < MIN_HEIGHT_FOR_STACKED_ACTIONS}
        />
      </View>
      <View style={[styles.backButton, { top, left: layout.sideMargin }]}>
        <BackButton variant="onMat" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  backButton: { position: 'absolute' },
  content: { paddingBottom: spacing.md },
  introduction: { gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  tagline: { marginTop: spacing.xs },
  actions: {
    width: '100%',
    maxWidth: sizes.columnWidth,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    gap: spacing.sm,
  },
  actionRow: { flexDirection: 'row-reverse' },
  action: { flexGrow: 1, flexShrink: 1 },
});

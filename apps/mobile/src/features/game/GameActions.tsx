import type { Game } from '@card-table/engine';
import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, useWindowLayout } from '../../ui';

/** Below this height, the two actions share one row to leave room for the text. */
const MIN_STACKED_HEIGHT = 700;

export function GameActions({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { isWide, height } = useWindowLayout();
  const isRow = isWide || height < MIN_STACKED_HEIGHT;

  return (
    <View style={[styles.actions, isRow && styles.row]}>
      <Button
        label={t('gamePage.createTable')}
        onPress={() => router.navigate(`/games/${game.id}/create`)}
        style={isRow && styles.rowAction}
      />
      <Button
        label={t('gamePage.playSolo')}
        variant="secondary"
        icon={Bot}
        onPress={() => router.navigate(`/games/${game.id}/solo`)}
        style={isRow && styles.rowAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse' },
  rowAction: { flex: 1 },
});

import { PREMIUM_GAMES } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { Panel, spacing, Text } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';

/** The premium games that the pass includes, six to a row on a tablet. */
export function IncludedGames(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('shop.games.title')}>
      <View style={styles.grid}>
        {PREMIUM_GAMES.map((game) => (
          <View key={game.id} style={styles.game}>
            <GameThumbnail game={game} />
            <Text variant="caption" color="textSecondary" align="center">
              {getGameText(game.id).name}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  game: { gap: spacing.xs },
});

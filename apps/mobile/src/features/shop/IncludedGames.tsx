import { PREMIUM_GAMES } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { FittedText, Panel, spacing } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';

const COLUMN_COUNT = 4;

/** The premium games that the pass includes. */
export function IncludedGames(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('shop.games.title')}>
      <View style={styles.grid}>
        {PREMIUM_GAMES.map((game) => (
          <View key={game.id} style={styles.game}>
            <GameThumbnail game={game} />
            <FittedText
              maxLineCount={2}
              style={styles.name}
              variant="caption"
              color="textSecondary"
              align="center"
            >
              {getGameText(game.id).name}
            </FittedText>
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
    rowGap: spacing.sm,
  },
  game: { width: `${100 / COLUMN_COUNT}%`, alignItems: 'center', gap: spacing.xs },
  name: { alignSelf: 'stretch' },
});

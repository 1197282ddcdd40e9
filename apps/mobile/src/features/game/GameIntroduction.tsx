import type { Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { spacing, Text } from '../../ui';
import { GameFacts, TierBadge } from '../catalog/GameFacts';

export function GameIntroduction({ game }: { game: Game }): ReactNode {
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

const styles = StyleSheet.create({
  introduction: { gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  tagline: { marginTop: spacing.xs },
});

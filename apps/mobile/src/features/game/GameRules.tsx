import type { Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { spacing, Text } from '../../ui';

export function GameRules({ game }: { game: Game }): ReactNode {
  return (
    <View style={styles.sections}>
      {getGameText(game.id).rules.map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  section: { gap: spacing.xs },
});

import { listDifferences, resolveCustomRules, type Game } from '@card-table/engine';
import type { CustomGameContent } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { spacing, Text } from '../../ui';
import { listCustomRuleSections, type RuleSection } from './ruleSections';

interface GameRulesProps {
  game: Game;
  customGame?: Pick<CustomGameContent, 'rules'> | null;
}

function listSections(t: TFunction, { game, customGame }: GameRulesProps): RuleSection[] {
  const classicSections = getGameText(game.id).rules;
  if (!customGame || listDifferences(customGame.rules).length === 0) return classicSections;
  const resolution = resolveCustomRules(customGame.rules);
  // A guest at a table may have an app that is too old for the host's game.
  if (!resolution.isValid) {
    const title = t('gamePage.custom.unsupportedTitle');
    return [{ title, body: t('gamePage.custom.unsupportedMessage') }];
  }
  return listCustomRuleSections(t, game, resolution.rules);
}

export function GameRules(props: GameRulesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.sections}>
      {listSections(t, props).map(({ title, body }) => (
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

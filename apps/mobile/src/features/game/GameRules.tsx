import type { Game } from '@card-table/engine';
import type { CustomGameContent } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { spacing, Text } from '../../ui';
import { RuleDifferences } from './RuleDifferences';

interface GameRulesProps {
  game: Game;
  customGame?: Pick<CustomGameContent, 'rules'> | null;
}

function RuleSection({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{body}</Text>
    </View>
  );
}

export function GameRules({ game, customGame }: GameRulesProps): ReactNode {
  const { t } = useTranslation();
  const { name: base, rules: sections } = getGameText(game.id);
  return (
    <View style={styles.sections}>
      {customGame && (
        <>
          <RuleDifferences customRules={customGame.rules} />
          <RuleSection
            title={t('gamePage.custom.baseRules', { base })}
            body={t('gamePage.custom.baseRulesNote')}
          />
        </>
      )}
      {sections.map((section) => (
        <RuleSection key={section.title} {...section} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  section: { gap: spacing.xs },
});

import type { CustomRules, Game, OptionSelection } from '@card-table/engine';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui';
import { getMatchLengthLabel, listChangedRules } from './describeHouseRules';
import { IconLine } from './IconLine';
import { RuleDifferences } from './RuleDifferences';

interface HouseRulesSummaryProps {
  game: Game;
  /** A table's house rules, or the `options` of its resolved rules. */
  options: OptionSelection;
  /** For a custom game, whose rules replace the house rules. */
  customRules?: CustomRules;
}

/** Lists the match length and the rules that differ from the standard game. */
export function HouseRulesSummary({
  game,
  options,
  customRules,
}: HouseRulesSummaryProps): ReactNode {
  const { t } = useTranslation();
  if (customRules) return <RuleDifferences customRules={customRules} />;
  const matchLength = options.matchLength ?? game.defaultRules.options.matchLength;
  const changedRules = listChangedRules(t, game, options);

  return (
    <View style={styles.list}>
      <IconLine icon={Flag} iconColor="accent" text={getMatchLengthLabel(game, matchLength)} />
      {changedRules.length === 0 && (
        <IconLine icon={Check} iconColor="success" text={t('setup.standardRules')} />
      )}
      {changedRules.map(({ label, description }) => (
        <IconLine key={label} icon={Check} iconColor="success" text={label} detail={description} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

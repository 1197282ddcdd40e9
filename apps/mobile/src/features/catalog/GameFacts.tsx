import type { Game } from '@card-table/engine';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text } from '../../ui';
import { formatSeatCounts } from './seatCounts';

export function Fact({ icon: Icon, label }: { icon: LucideIcon; label: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon size={14} color={colors.textMuted} />
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** The player range and the duration of a game. */
export function GameFacts({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const range = formatSeatCounts(game.defaultRules.seatCounts);
  return (
    <View style={styles.facts}>
      <Fact icon={Users} label={t('catalog.playerRange', { range })} />
      <Fact icon={Clock} label={t('catalog.duration', { minutes: game.catalog.durationMinutes })} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  label: { flexShrink: 1 },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import type { CustomRules } from '@card-table/engine';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Coins from 'lucide-react-native/icons/coins';
import Crown from 'lucide-react-native/icons/crown';
import Equal from 'lucide-react-native/icons/equal';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Layers from 'lucide-react-native/icons/layers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import { colors, radii, spacing, Text, useWindowLayout } from '../../ui';
import { describeDifferences, type DifferenceLine } from './describeDifferences';
import { IconLine } from './IconLine';

const ICON_SIZE = 18;
const TILE_SIZE = 36;

const FIELD_ICONS: Record<DifferenceLine['field'], LucideIcon> = {
  ranks: Layers,
  suits: Layers,
  removedCards: Layers,
  copyCount: Layers,
  jokerCount: Layers,
  cardValues: Coins,
  rankOrder: ArrowDownWideNarrow,
  trump: Crown,
  direction: RefreshCw,
  dealSize: Hand,
  minSeatCount: Users,
  maxSeatCount: Users,
  targetScore: Flag,
  roundCount: Flag,
  firstToEmptyHand: Trophy,
  mostTricks: Trophy,
  options: Sparkles,
};

function DifferenceRow({ field, label, value, baseValue }: DifferenceLine): ReactNode {
  const { t } = useTranslation();
  const Icon = FIELD_ICONS[field];
  const { isNarrow } = useWindowLayout();
  const baseValueText = baseValue !== undefined && (
    <Text variant="caption" color="textMuted" style={!isNarrow && styles.baseValue}>
      {t('ruleDifferences.baseValue', { value: baseValue })}
    </Text>
  );
  return (
    <View accessible style={styles.row}>
      <View style={styles.tile}>
        <Icon size={ICON_SIZE} color={colors.accent} />
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
        {isNarrow && baseValueText}
      </View>
      {!isNarrow && baseValueText}
    </View>
  );
}

/** Lists what a custom game changes in its base game. */
export function RuleDifferences({ customRules }: { customRules: CustomRules }): ReactNode {
  const { t } = useTranslation();
  const lines = describeDifferences(t, customRules);
  if (lines.length === 0) {
    const base = getGameText(customRules.baseGameId).name;
    return (
      <IconLine icon={Equal} iconColor="textMuted" text={t('ruleDifferences.none', { base })} />
    );
  }
  return (
    <View style={styles.list}>
      {lines.map((line) => (
        <DifferenceRow key={line.field + line.label} {...line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  labels: { flex: 1 },
  baseValue: { maxWidth: '35%', textAlign: 'right' },
});

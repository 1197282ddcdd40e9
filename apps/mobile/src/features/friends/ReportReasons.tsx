import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, surfaceStyle, Text, Touchable } from '../../ui';

/** Gives one column on a phone in portrait, and two in landscape. */
const MIN_COLUMN_WIDTH = 220;

export interface ReasonOption<Reason> {
  value: Reason;
  label: string;
}

interface ReportReasonsProps<Reason> {
  options: ReasonOption<Reason>[];
  value: Reason | null;
  onChange: (reason: Reason) => void;
}

export function ReportReasons<Reason extends string>({
  options,
  value,
  onChange,
}: ReportReasonsProps<Reason>): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" accessibilityLabel={t('friends.report.reason')} style={styles.group}>
      {options.map(({ value: reason, label }) => {
        const isSelected = reason === value;
        const Icon = isSelected ? CircleCheck : Circle;
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            style={styles.row}
            onPress={() => onChange(reason)}
          >
            <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textMuted} />
            <Text variant="bodyStrong" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    ...surfaceStyle,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  row: {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});

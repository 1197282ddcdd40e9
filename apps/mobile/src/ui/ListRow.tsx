import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { colors, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

function RowContent({ label, description, icon: Icon, isDestructive }: RowContentProps): ReactNode {
  return (
    <>
      {Icon && <Icon size={sizes.icon} color={isDestructive ? colors.danger : colors.accent} />}
      <View style={styles.labels}>
        <FittedText
          maxLineCount={4}
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'textPrimary'}
        >
          {label}
        </FittedText>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Rendered at the end of the row. A pressable row defaults to a chevron. */
  accessory?: ReactNode;
}

export function ListRow({ onPress, accessory, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {accessory}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={content.label}
      accessibilityHint={content.description}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {accessory ?? <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </Touchable>
  );
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that the touch target is larger than the switch. */
export function ToggleRow({ value, onChange, ...content }: ToggleRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={content.label}
      accessibilityHint={content.description}
      onPress={() => {
        onChange(!value);
      }}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1, gap: 2 },
});

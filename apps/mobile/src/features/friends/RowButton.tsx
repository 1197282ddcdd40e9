import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, colors, IconButton, sizes, useWindowLayout } from '../../ui';

/** Stands in for a row's icon buttons while their request is in flight. */
export function RowSpinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      color={colors.accent}
      accessibilityLabel={t('common.loading')}
      style={styles.spinner}
    />
  );
}

interface RowButtonProps {
  label: string;
  /** Replaces `label` in a narrow column. */
  icon: LucideIcon;
  accessibilityLabel: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** The action of a `PlayerRow`. */
export function RowButton({ icon, ...buttonProps }: RowButtonProps): ReactNode {
  const { accessibilityLabel, isDisabled, isLoading, onPress } = buttonProps;
  if (!useWindowLayout().isNarrow)
    return <Button {...buttonProps} variant="secondary" size="small" />;
  if (isLoading) return <RowSpinner />;
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });

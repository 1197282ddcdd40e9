import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { surfaceStyle } from './Panel';
import { Text } from './Text';
import { radii, shadows, spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const confirmButton = (
    <Button
      label={props.confirmLabel}
      variant={props.isDestructive ? 'danger' : 'primary'}
      isLoading={props.isLoading}
      onPress={props.onConfirm}
    />
  );
  const cancelButton = (
    <Button
      label={props.cancelLabel ?? t('common.cancel')}
      variant="secondary"
      onPress={props.onCancel}
    />
  );

  return (
    <Overlay isVisible={props.isVisible} position="center" onClose={props.onCancel}>
      <View
        role="alertdialog"
        onAccessibilityEscape={props.onCancel}
        style={[styles.dialog, isShort && styles.wideDialog]}
      >
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.stack}>
          <Text variant="title" role="heading" align="center">
            {props.title}
          </Text>
          <Text color="textSecondary" align="center">
            {props.message}
          </Text>
          {props.children}
        </ScrollView>
        {isShort ? (
          <ButtonRow>
            {cancelButton}
            {confirmButton}
          </ButtonRow>
        ) : (
          <View style={styles.stack}>
            {confirmButton}
            {cancelButton}
          </View>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    ...surfaceStyle,
    flexShrink: 1,
    width: '90%',
    maxWidth: 360,
    marginBottom: spacing.xl,
    padding: 20,
    gap: spacing.lg,
    borderRadius: radii.panel,
    boxShadow: shadows.floating,
  },
  wideDialog: { maxWidth: 500 },
  scrollView: { flexGrow: 0 },
  stack: { gap: spacing.sm },
});

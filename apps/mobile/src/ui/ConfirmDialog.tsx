import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { surfaceStyle } from './Panel';
import { Text } from './Text';
import { radii, shadows, spacing } from './tokens';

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
  return (
    <Overlay isVisible={props.isVisible} position="center" onClose={props.onCancel}>
      <ScrollView
        role="alertdialog"
        onAccessibilityEscape={props.onCancel}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="title" role="heading" align="center">
          {props.title}
        </Text>
        <Text color="textSecondary" align="center">
          {props.message}
        </Text>
        {props.children}
        <View style={styles.actions}>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={props.onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    ...surfaceStyle,
    flexGrow: 0,
    width: '88%',
    maxWidth: 360,
    marginBottom: spacing.xl,
    borderRadius: radii.panel,
    boxShadow: shadows.floating,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  actions: { marginTop: spacing.md, gap: spacing.sm },
});

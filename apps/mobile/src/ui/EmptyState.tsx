import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { illustrations } from '../../generated';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

interface EmptyStateProps {
  illustration: keyof typeof illustrations;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the place of content that is empty, unreachable or failed to load. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const { isShort } = useWindowLayout();
  return (
    <View style={styles.container}>
      <Image
        source={illustrations[illustration]}
        style={isShort ? styles.smallIllustration : styles.illustration}
      />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: { width: 176, height: 176 },
  smallIllustration: { width: 88, height: 88 },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: spacing.md },
});

import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { illustrations } from '../../generated';
import { Button, type ButtonProps } from './Button';
import { getSizeClass } from './sizeClass';
import { Text } from './Text';
import { spacing } from './tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useWindowLayout } from './useWindowLayout';

const ILLUSTRATION_SIZES = { compact: 112, phone: 176, tablet: 176 };

interface EmptyStateProps {
  illustration: keyof typeof illustrations;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the place of content that is empty, unreachable or failed to load. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const layout = useWindowLayout();
  const size = ILLUSTRATION_SIZES[getSizeClass(layout)];
  const hasIllustration = !useIsKeyboardVisible() || layout.isTablet;

  return (
    <View style={[styles.container, layout.isShort && styles.row]}>
      {hasIllustration && (
        <Image source={illustrations[illustration]} style={{ width: size, height: size }} />
      )}
      <View style={[styles.content, layout.isShort && styles.shortContent]}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
        {action && <Button {...action} style={styles.action} />}
      </View>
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
  // The illustration stands beside the text, or wraps above it in a narrow column.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.xl,
    paddingVertical: 0,
  },
  content: { width: 320, maxWidth: '100%', alignItems: 'center', gap: spacing.sm },
  shortContent: { width: 360, gap: 2 },
  action: { minWidth: 200, maxWidth: '100%', paddingHorizontal: 20, marginTop: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FooterFade } from './FooterFade';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';
import { sizes, spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

interface SplitScreenProps {
  header?: ReactNode;
  background?: ReactNode;
  first: ReactNode;
  second: ReactNode;
  footer: ReactNode;
  /** Defaults to the width of one column. */
  maxPortraitWidth?: number;
}

/**
 * Stacks `first`, `second` and `footer` in portrait. In landscape, `first` takes the left column
 * and the others share the right one. Rotation remounts all three, so keep their state above.
 */
export function SplitScreen({
  first,
  second,
  footer,
  maxPortraitWidth = sizes.columnWidth,
  ...screenProps
}: SplitScreenProps): ReactNode {
  const { width, height } = useWindowLayout();

  if (height >= width) {
    return (
      <Screen {...screenProps} footer={footer} maxContentWidth={maxPortraitWidth}>
        {first}
        {second}
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} isScrollable={false}>
      <View style={styles.row}>
        <View style={styles.column}>
          <FormScrollView contentContainerStyle={styles.content}>{first}</FormScrollView>
        </View>
        <View style={styles.column}>
          <FormScrollView contentContainerStyle={[styles.content, styles.aboveFooter]}>
            {second}
          </FormScrollView>
          {footer && (
            <View style={styles.footer}>
              <FooterFade />
              {footer}
            </View>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xs, gap: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md },
});

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, FittedText, radii, sizes, spacing, Touchable, useWindowLayout } from '../../ui';

/** Five labels share the width of a phone. iOS shows a label enlarged on a long press. */
const MAX_LABEL_SCALE = 1.1;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { isShort, sideMargin } = useWindowLayout(sizes.columnWidth);
  // A tab has blank space beside its label, which stands in for the screen's margin.
  const padding = { paddingBottom: insets.bottom, paddingHorizontal: sideMargin - spacing.md };

  return (
    <View role="tablist" style={[styles.bar, padding]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const title = options?.title ?? route.name;
        const isSelected = index === state.index;
        const colorName = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={options?.tabBarAccessibilityLabel ?? title}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isShort ? styles.inlineTab : styles.stackedTab]}
          >
            <View>
              {options?.tabBarIcon?.({ focused: isSelected, color: colors[colorName], size: 24 })}
              {options?.tabBarBadge !== undefined && <View style={styles.badge} />}
            </View>
            <FittedText
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              variant="captionStrong"
              color={colorName}
              style={styles.label}
            >
              {title}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  stackedTab: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: 2,
    gap: spacing.xs,
  },
  inlineTab: { flexDirection: 'row', gap: spacing.sm },
  badge: {
    position: 'absolute',
    top: -3,
    right: -5,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.tabBar,
    backgroundColor: colors.danger,
  },
  label: { flexShrink: 1, fontSize: 11 },
});

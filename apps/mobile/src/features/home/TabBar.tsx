import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, Text, Touchable, useWindowLayout } from '../../ui';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { isShort, sideMargin } = useWindowLayout(sizes.columnWidth);
  const padding = { paddingBottom: insets.bottom, paddingHorizontal: sideMargin };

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
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isShort ? styles.inlineTab : styles.stackedTab]}
          >
            <View>
              {options?.tabBarIcon?.({ focused: isSelected, color: colors[colorName], size: 24 })}
              {options?.tabBarBadge !== undefined && <View style={styles.badge} />}
            </View>
            <Text variant="captionStrong" color={colorName} style={styles.label}>
              {title}
            </Text>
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
  stackedTab: { paddingTop: spacing.sm, paddingBottom: 2, gap: 2 },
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
  label: { fontSize: 11 },
});

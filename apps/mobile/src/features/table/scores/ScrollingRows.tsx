import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../../../ui';

const FADE_HEIGHT = 20;
const FADE_COLORS = [`${colors.surface}00`, colors.surface] as const;

interface ScrollingRowsProps {
  /** Without it, the rows take the height that they need. */
  maxHeight?: number;
  children: ReactNode;
}

/** Rows on a panel that scroll beyond `maxHeight`, and then fade out at the bottom. */
export function ScrollingRows({ maxHeight, children }: ScrollingRowsProps): ReactNode {
  const [rowsHeight, setRowsHeight] = useState(0);
  if (maxHeight === undefined) return children;

  const isOverflowing = rowsHeight > maxHeight;
  return (
    <View>
      <ScrollView
        nestedScrollEnabled
        scrollEnabled={isOverflowing}
        style={{ maxHeight }}
        contentContainerStyle={isOverflowing && styles.content}
      >
        <View onLayout={(event) => setRowsHeight(event.nativeEvent.layout.height)}>{children}</View>
      </ScrollView>
      {isOverflowing && <LinearGradient colors={FADE_COLORS} style={styles.fade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FADE_HEIGHT / 2 },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});

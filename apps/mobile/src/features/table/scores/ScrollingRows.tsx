import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../../../ui';

const FADE_HEIGHT = 28;
const FADE_COLORS = [`${colors.surface}00`, colors.surface] as const;
/** Two measurements of the same height can differ by this much. */
const ROUNDING_TOLERANCE = 1;

interface ScrollingRowsProps {
  /** Without it, the rows take the height that their parent leaves them. */
  maxHeight?: number;
  children: ReactNode;
}

/** Rows on a panel that scroll where they do not fit, and then fade out at the bottom. */
export function ScrollingRows({ maxHeight, children }: ScrollingRowsProps): ReactNode {
  const [rowsHeight, setRowsHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const isOverflowing = rowsHeight > visibleHeight + ROUNDING_TOLERANCE;
  return (
    <View style={styles.container}>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        scrollEnabled={isOverflowing}
        onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
        style={{ flexGrow: 0, maxHeight }}
        contentContainerStyle={isOverflowing && styles.content}
      >
        <View onLayout={(event) => setRowsHeight(event.nativeEvent.layout.height)}>{children}</View>
      </ScrollView>
      {isOverflowing && <LinearGradient colors={FADE_COLORS} style={styles.fade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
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

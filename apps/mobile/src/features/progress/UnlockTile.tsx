import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaceStyle, Text, Touchable, useWindowLayout } from '../../ui';

export const UNLOCK_PICTURE_SIZE = 48;

/** At the default text size. */
const MIN_TILE_WIDTH = 160;

interface UnlockTileProps {
  picture: ReactNode;
  caption: string;
  name: string;
  onPress: () => void;
}

/** A badge or a cosmetic. It grows to fill its parent, which must be a row. */
export function UnlockTile({ picture, caption, name, onPress }: UnlockTileProps): ReactNode {
  const { fontScale } = useWindowLayout();
  return (
    <Touchable
      accessibilityLabel={caption}
      aria-valuetext={name}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      {picture}
      <View style={styles.labels}>
        <Text variant="caption" color="accent">
          {caption}
        </Text>
        <Text variant="bodyStrong">{name}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaceStyle,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderColor: colors.accentBorder,
    backgroundColor: '#272B1B',
  },
  labels: { flex: 1 },
});

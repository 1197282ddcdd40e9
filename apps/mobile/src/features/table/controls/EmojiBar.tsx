import { EMOJI_IDS, type EmojiId } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Emoji, Touchable, colors, radii, shadows, sizes, spacing } from '../../../ui';

const COLUMN_COUNT = 4;
const EMOJI_SIZE = 32;
const CELL_SIZE = sizes.touchTarget + spacing.xs;

export function EmojiBar({ onSelect }: { onSelect: (emojiId: EmojiId) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {EMOJI_IDS.map((emojiId) => (
        <Touchable
          key={emojiId}
          accessibilityLabel={t(`table.emojis.${emojiId}`)}
          onPress={() => onSelect(emojiId)}
          style={styles.cell}
        >
          <Emoji emojiId={emojiId} size={EMOJI_SIZE} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: COLUMN_COUNT * CELL_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  cell: { width: CELL_SIZE, height: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
});

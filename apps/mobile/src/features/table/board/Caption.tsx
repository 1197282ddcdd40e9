import type { Message } from '@card-table/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../ui';
import { MessageText } from '../text/MessageText';
import { MAT_FONT_SCALE } from '../text/textScale';

export const pillStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  flexShrink: 1,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xs,
  borderRadius: radii.control,
  backgroundColor: colors.tintDark,
} as const;

/** What just happened. */
export function Caption({ message, isLarge }: { message: Message; isLarge: boolean }): ReactNode {
  return (
    <View style={styles.pill}>
      <MessageText
        message={message}
        variant={isLarge ? 'heading' : 'captionStrong'}
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAT_FONT_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pill: pillStyle });

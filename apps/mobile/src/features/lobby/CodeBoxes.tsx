import { createRange } from '@card-table/engine';
import { TABLE_CODE_LENGTH } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, Text } from '../../ui';

const BOX_WIDTH = 48;
const BOX_GAP = 6;

interface CodeBoxesProps {
  /** A whole or partial table code. */
  code: string;
  /** The box that receives the next character. */
  activeIndex?: number;
  isInvalid?: boolean;
  /** Readable from across a table. */
  isLarge?: boolean;
}

/** Draws a table code one character to a box. The parent provides the accessibility label. */
export function CodeBoxes(props: CodeBoxesProps): ReactNode {
  const { code, activeIndex, isInvalid = false, isLarge = false } = props;
  return (
    <View aria-hidden style={styles.row}>
      {createRange(TABLE_CODE_LENGTH).map((index) => (
        <View
          key={index}
          style={[
            styles.box,
            isLarge && styles.largeBox,
            index === activeIndex && styles.active,
            isInvalid && styles.invalid,
          ]}
        >
          <Text
            maxFontSizeMultiplier={1}
            style={[styles.character, isLarge && styles.largeCharacter]}
          >
            {code.charAt(index)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: BOX_GAP },
  box: {
    flex: 1,
    maxWidth: BOX_WIDTH,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.tintDark,
  },
  largeBox: { maxWidth: 68, height: 80 },
  largeCharacter: { fontSize: 44, lineHeight: 52 },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  character: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32 },
});

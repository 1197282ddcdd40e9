import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, type ColorName } from './tokens';

const VARIANTS = {
  display: { fontFamily: fonts.display, fontSize: 30, lineHeight: 35 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

type Variant = keyof typeof VARIANTS;

/** Large type grows less than body text, as it does in the text styles of iOS and Android. */
const MAX_TITLE_SCALES: Partial<Record<Variant, number>> = { display: 1.1, title: 1.2 };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for scores and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { lineHeight, ...fontStyle } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        fontStyle,
        // adjustsFontSizeToFit does not shrink a fixed line height along with the font.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

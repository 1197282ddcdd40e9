import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

interface FittedTextProps extends Omit<TextProps, 'adjustsFontSizeToFit' | 'numberOfLines'> {
  maxLineCount?: number;
  children: string;
}

/** A label that wraps between words, then shrinks. A single word shrinks instead of breaking. */
export function FittedText({ maxLineCount = 1, ...textProps }: FittedTextProps): ReactNode {
  const wordCount = textProps.children.split(' ').length;
  return (
    <Text adjustsFontSizeToFit numberOfLines={Math.min(wordCount, maxLineCount)} {...textProps} />
  );
}

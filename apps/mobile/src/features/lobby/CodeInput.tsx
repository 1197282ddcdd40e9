import { TABLE_CODE_LENGTH } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CodeBoxes } from './CodeBoxes';

interface CodeInputProps extends TextInputProps {
  value: string;
  isInvalid: boolean;
}

/** Six boxes under one invisible input, which has no maxLength so that any text can be pasted. */
export function CodeInput({ value, isInvalid, ...inputProps }: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, TABLE_CODE_LENGTH - 1) : undefined;

  return (
    <View>
      <CodeBoxes code={value} activeIndex={activeIndex} isInvalid={isInvalid} />
      <TextInput
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        disableFullscreenUI
        keyboardAppearance="dark"
        selectionColor="transparent"
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', fontSize: 16, opacity: 0.02 },
});

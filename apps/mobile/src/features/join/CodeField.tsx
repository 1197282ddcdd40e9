import { normalizeTableCodeInput, TABLE_CODE_LENGTH } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CodeBoxes } from '../lobby/CodeBoxes';

// Android keyboards with suggestions duplicate characters when the app changes their case.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Six boxes under one invisible input, which has no maxLength so that a link can be pasted. */
export function CodeField({ code, isInvalid, onChange, onSubmit }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, TABLE_CODE_LENGTH - 1) : undefined;

  return (
    <View>
      <CodeBoxes code={code} activeIndex={activeIndex} isInvalid={isInvalid} />
      <TextInput
        accessibilityLabel={t('join.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(normalizeTableCodeInput(text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        disableFullscreenUI
        keyboardAppearance="dark"
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="go"
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', fontSize: 16, opacity: 0.02 },
});

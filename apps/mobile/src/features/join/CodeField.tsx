import { normalizeTableCodeInput } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { CodeInput } from '../lobby/CodeInput';

// Android keyboards with suggestions duplicate characters when the app changes their case.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Takes a table code, typed or in a pasted link. */
export function CodeField({ code, isInvalid, onChange, onSubmit }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CodeInput
      accessibilityLabel={t('join.codeLabel')}
      value={code}
      isInvalid={isInvalid}
      onChangeText={(text) => onChange(normalizeTableCodeInput(text))}
      onSubmitEditing={onSubmit}
      autoCapitalize="characters"
      autoComplete="off"
      keyboardType={KEYBOARD_TYPE}
      returnKeyType="go"
    />
  );
}

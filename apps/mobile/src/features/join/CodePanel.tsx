import { parseTableCode } from '@card-table/protocol';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  Button,
  getSizeClass,
  showToast,
  spacing,
  Text,
  useIsKeyboardVisible,
  useWindowLayout,
} from '../../ui';
import { readClipboard } from '../lobby/clipboard';
import { MatError } from '../lobby/MatError';
import { MatPanel } from '../lobby/MatPanel';
import { CodeField } from './CodeField';

interface CodePanelProps {
  code: string;
  errorMessage: string | null;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function CodePanel({ code, errorMessage, onChange, onSubmit }: CodePanelProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = getSizeClass(layout) === 'compact';
  const hasError = errorMessage !== null;
  const hasTitles = !isCompact || !(isKeyboardVisible || hasError);

  // In landscape, the keyboard would cover the error.
  useEffect(() => {
    if (hasError && layout.isShort) Keyboard.dismiss();
  }, [hasError, layout.isShort]);

  async function pasteCode(): Promise<void> {
    const pastedCode = parseTableCode(await readClipboard());
    if (pastedCode === null) showToast({ message: t('join.noCodeInClipboard') });
    else onChange(pastedCode);
  }

  return (
    <MatPanel style={!isCompact && styles.panel}>
      {hasTitles && (
        <View style={styles.titles}>
          <Text variant={isCompact ? 'title' : 'display'} role="heading" align="center">
            {t('join.heading')}
          </Text>
          <Text variant={isCompact ? 'caption' : 'body'} color="textOnMat" align="center">
            {t('join.instructions')}
          </Text>
        </View>
      )}
      <CodeField code={code} isInvalid={hasError} onChange={onChange} onSubmit={onSubmit} />
      {hasError && <MatError message={errorMessage} />}
      <Button
        label={t('join.paste')}
        variant="onMat"
        size="small"
        icon={ClipboardPaste}
        style={styles.paste}
        onPress={() => void pasteCode()}
      />
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  titles: { gap: spacing.xs },
  paste: { alignSelf: 'center' },
});

import { parseTableCode } from '@card-table/protocol';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, showToast, spacing, Text, useWindowLayout } from '../../ui';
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
  const { isShort } = useWindowLayout();

  async function pasteCode(): Promise<void> {
    const pastedCode = parseTableCode(await readClipboard());
    if (pastedCode === null) showToast({ message: t('join.noCodeInClipboard') });
    else onChange(pastedCode);
  }

  return (
    <MatPanel style={styles.panel}>
      <View style={styles.titles}>
        <Text variant="display" role="heading" align="center">
          {t('join.heading')}
        </Text>
        {!(isShort && errorMessage !== null) && (
          <Text color="textOnMat" align="center">
            {t('join.instructions')}
          </Text>
        )}
      </View>
      <CodeField
        code={code}
        isInvalid={errorMessage !== null}
        onChange={onChange}
        onSubmit={onSubmit}
      />
      {errorMessage !== null && <MatError message={errorMessage} />}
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

import Check from 'lucide-react-native/icons/check';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getGameText } from '../../i18n';
import { Button, IconButton, ScreenHeader, useWindowLayout } from '../../ui';
import type { Editor } from './useEditor';

interface EditorHeaderProps {
  editor: Editor;
  onSave: () => void;
}

function SaveButton({ editor: { isSaved }, onSave }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isWide, isNarrow } = useWindowLayout();
  const accessibilityLabel = isSaved ? t('editor.saved') : t('editor.saveDraft');

  if (isNarrow && !isWide) {
    return (
      <IconButton
        icon={isSaved ? Check : Save}
        color={isSaved ? 'success' : 'textPrimary'}
        accessibilityLabel={accessibilityLabel}
        disabled={isSaved}
        onPress={onSave}
        style={styles.iconButton}
      />
    );
  }
  return (
    <Button
      label={isSaved ? t('editor.saved') : t('common.save')}
      accessibilityLabel={accessibilityLabel}
      variant="secondary"
      size="small"
      icon={isSaved ? Check : undefined}
      iconColor="success"
      isDisabled={isSaved}
      onPress={onSave}
    />
  );
}

export function EditorHeader({ editor, onSave }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      title={editor.content.name.trim() || t('editor.untitled')}
      subtitle={t('myGames.basedOn', { base: getGameText(editor.game.id).name })}
      right={<SaveButton editor={editor} onSave={onSave} />}
    />
  );
}

const styles = StyleSheet.create({
  // The check mark of the disabled button is a status, so it is not dimmed.
  iconButton: { opacity: 1 },
});

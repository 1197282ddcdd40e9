import { isSettingEdited, setOverride, type SettingId } from '@card-table/engine';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, Panel, sizes, spacing, Text, Touchable } from '../../../ui';
import type { EditorField } from '../listProblems';
import type { Editor } from '../useEditor';
import { FieldErrors } from './Notes';

interface SettingPanelProps {
  editor: Editor;
  title: string;
  /** The settings that the panel holds, which Reset returns to the base game's values. */
  settingIds: readonly SettingId[];
  /** Further fields whose errors the panel shows. */
  otherFields?: readonly EditorField[];
  /** Puts the errors above content that is taller than the screen. */
  isTall?: boolean;
  children: ReactNode;
}

export function SettingPanel(props: SettingPanelProps): ReactNode {
  const { editor, title, settingIds, otherFields = [], isTall = false } = props;
  const { t } = useTranslation();
  const customRules = editor.content.rules;
  const fields = [...settingIds, ...otherFields];
  const isEdited = settingIds.some((settingId) => isSettingEdited(customRules, settingId));
  const hasError = editor.problems.some(({ field }) => fields.includes(field));

  function resetSettings(): void {
    editor.setRules(
      settingIds.reduce(
        (rules, settingId) => setOverride(rules, settingId, undefined),
        customRules,
      ),
    );
  }

  const errors = <FieldErrors problems={editor.problems} fields={fields} />;
  const resetButton = (
    <Touchable
      accessibilityLabel={t('editor.resetLabel', { setting: title })}
      onPress={resetSettings}
      style={styles.reset}
    >
      <Undo size={sizes.smallIcon} color={colors.accent} />
      <Text variant="captionStrong" color="accent">
        {t('editor.reset')}
      </Text>
    </Touchable>
  );

  return (
    <Panel
      title={title}
      accessory={isEdited && resetButton}
      style={[isEdited && styles.edited, hasError && styles.invalid]}
    >
      {isTall && errors}
      {props.children}
      {!isTall && errors}
    </Panel>
  );
}

const TITLE_HEIGHT = 17;

const styles = StyleSheet.create({
  edited: { borderColor: colors.accentBorder },
  invalid: { borderColor: colors.danger },
  // The touch target overflows the title row, so that its appearance moves nothing under a finger.
  reset: {
    height: sizes.touchTarget,
    marginVertical: (TITLE_HEIGHT - sizes.touchTarget) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});

import {
  GAME_NOTES_MAX_LENGTH,
  GAME_TIP_MAX_LENGTH,
  MAX_GAME_TIP_COUNT,
} from '@card-table/protocol';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Panel, Text, TextField } from '../../../ui';
import { FieldErrors } from '../controls/Notes';
import type { EditorField } from '../listProblems';
import type { Editor } from '../useEditor';

const NOTES_LINE_COUNT = 4;
const TIP_LINE_COUNT = 2;

function LengthCounter({ text, max }: { text: string; max: number }): ReactNode {
  const { t } = useTranslation();
  const length = Array.from(text).length;
  return (
    <Text variant="caption" color={length > max ? 'danger' : 'textMuted'} align="right" isTabular>
      {t('editor.text.length', { length, max })}
    </Text>
  );
}

function TipsPanel({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const [hasAddedTip, setHasAddedTip] = useState(false);
  const { tips } = editor.content;

  function changeTip(index: number, text: string): void {
    editor.setText({ tips: tips.map((tip, tipIndex) => (tipIndex === index ? text : tip)) });
  }

  function removeTip(index: number): void {
    editor.setText({ tips: tips.filter((_tip, tipIndex) => tipIndex !== index) });
  }

  function addTip(): void {
    setHasAddedTip(true);
    editor.setText({ tips: [...tips, ''] });
  }

  return (
    <Panel title={t('editor.text.tips')}>
      {tips.map((tip, index) => (
        <TextField
          key={index}
          label={t('editor.text.tip', { number: index + 1 })}
          isLabelHidden
          placeholder={t('editor.text.tipPlaceholder')}
          value={tip}
          lineCount={TIP_LINE_COUNT}
          maxLength={GAME_TIP_MAX_LENGTH}
          autoFocus={hasAddedTip}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={(text) => changeTip(index, text)}
          accessory={
            <IconButton
              icon={X}
              variant="plain"
              color="textMuted"
              accessibilityLabel={t('editor.text.removeTip', { number: index + 1 })}
              onPress={() => removeTip(index)}
            />
          }
        />
      ))}
      <FieldErrors problems={editor.problems} fields={['tips']} />
      {tips.length < MAX_GAME_TIP_COUNT && (
        <Button label={t('editor.text.addTip')} variant="secondary" icon={Plus} onPress={addTip} />
      )}
    </Panel>
  );
}

export function TextStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { name, notes } = editor.content;
  const findError = (field: EditorField): string | undefined =>
    editor.problems.find((problem) => problem.field === field)?.message;

  return (
    <>
      <Panel>
        <TextField
          label={t('editor.text.name')}
          value={name}
          errorMessage={findError('name')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(text) => editor.setText({ name: text })}
        />
      </Panel>
      <Panel>
        <TextField
          label={t('editor.text.notes')}
          placeholder={t('editor.text.notesPlaceholder')}
          value={notes}
          errorMessage={findError('notes')}
          lineCount={NOTES_LINE_COUNT}
          onChangeText={(text) => editor.setText({ notes: text })}
        />
        <LengthCounter text={notes} max={GAME_NOTES_MAX_LENGTH} />
      </Panel>
      <TipsPanel editor={editor} />
    </>
  );
}

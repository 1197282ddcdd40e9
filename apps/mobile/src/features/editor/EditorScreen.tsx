import type { CustomGameContent } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FittedText, showToast, sizes, spacing, useFeedback, useWindowLayout } from '../../ui';
import { saveDraft } from '../myGames/libraryActions';
import { ChangesButton, ChangesPanel } from './ChangesPanel';
import { EditorHeader } from './EditorHeader';
import { EditorLayout } from './EditorLayout';
import { EditorNotice } from './EditorNotice';
import type { StepId } from './editorSteps';
import { FinishActions } from './FinishActions';
import { DealPreview } from './preview/DealPreview';
import { StepBar } from './StepBar';
import { StepButtons } from './StepButtons';
import { StepContent } from './StepContent';
import { useEditor } from './useEditor';
import { useEditorAnnouncements } from './useEditorAnnouncements';
import { useSubmitGame } from './useSubmitGame';

interface EditorScreenProps {
  id: string;
  /** Shown while no game has this `id`. */
  initialContent: CustomGameContent;
  initialStepId: StepId;
}

export function EditorScreen({ id, initialContent, initialStepId }: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const { triggerHaptic } = useFeedback();
  const editor = useEditor(id, initialContent);
  const [stepId, setStepId] = useState(initialStepId);
  // Held here, since a rotation remounts the footer.
  const submission = useSubmitGame(id, editor.content.rules);
  const isFinish = stepId === 'finish';
  useEditorAnnouncements(editor);

  function showStep(nextStepId: StepId): void {
    Keyboard.dismiss();
    if (submission.isError) submission.reset();
    setStepId(nextStepId);
  }

  function trySave(): boolean {
    const [problem] = editor.problems;
    if (!problem) {
      saveDraft(id, editor.content);
      return true;
    }
    triggerHaptic('rejection');
    showStep(problem.stepId);
    const message = t('editor.saveBlocked', { count: editor.problems.length });
    showToast({ message, tone: 'danger' });
    return false;
  }

  function saveAndConfirm(): void {
    if (trySave()) showToast({ message: t('editor.savedToast'), tone: 'success' });
  }

  const stepProps = { editor, stepId, onShowStep: showStep };
  return (
    <EditorLayout
      header={<EditorHeader editor={editor} onSave={saveAndConfirm} />}
      stepBar={<StepBar {...stepProps} />}
      preview={<DealPreview editor={editor} onShowStep={showStep} />}
      changes={<ChangesPanel editor={editor} />}
      footer={
        isFinish ? (
          <FinishActions editor={editor} submission={submission} trySave={trySave} />
        ) : (
          <StepButtons stepId={stepId} onShowStep={showStep} />
        )
      }
      stepId={stepId}
    >
      <View style={styles.titleRow}>
        <FittedText variant="title" role="heading" maxLineCount={2} style={styles.title}>
          {t(`editor.steps.${stepId}.title`)}
        </FittedText>
        {!isTablet && !isFinish && <ChangesButton editor={editor} />}
      </View>
      {stepId === initialStepId && <EditorNotice myGame={editor.myGame} />}
      <StepContent {...stepProps} trySave={trySave} />
      {!isTablet && isFinish && <ChangesPanel editor={editor} />}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});

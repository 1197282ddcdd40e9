import type { CustomGameContent } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import {
  Button,
  IconButton,
  navigateBack,
  ScreenHeader,
  showToast,
  sizes,
  spacing,
  Text,
  useFeedback,
  useWindowLayout,
} from '../../ui';
import { saveDraft } from '../myGames/libraryActions';
import { ChangesButton, ChangesPanel } from './ChangesPanel';
import { EditorLayout } from './EditorLayout';
import { EditorNotice } from './EditorNotice';
import type { StepId } from './editorSteps';
import { FinishActions } from './FinishActions';
import { DealPreview } from './preview/DealPreview';
import { StepBar } from './StepBar';
import { StepButtons } from './StepButtons';
import { StepContent } from './StepContent';
import { useEditor, type Editor } from './useEditor';

interface EditorScreenProps {
  id: string;
  /** Shown while no game has this `id`. */
  initialContent: CustomGameContent;
  initialStepId: StepId;
}

function EditorHeader({ editor, onSave }: { editor: Editor; onSave: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isSaved, content, game } = editor;

  function leaveEditor(): void {
    if (editor.myGame?.workingCopy) showToast({ message: t('editor.keptToast') });
    navigateBack();
  }

  return (
    <ScreenHeader
      left={
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={leaveEditor}
        />
      }
      title={content.name.trim() || t('editor.untitled')}
      subtitle={t('myGames.basedOn', { base: getGameText(game.id).name })}
      right={
        <Button
          label={isSaved ? t('editor.saved') : t('common.save')}
          accessibilityLabel={isSaved ? t('editor.saved') : t('editor.saveDraft')}
          variant="secondary"
          size="small"
          icon={isSaved ? Check : undefined}
          iconColor="success"
          isDisabled={isSaved}
          onPress={onSave}
        />
      }
    />
  );
}

export function EditorScreen({ id, initialContent, initialStepId }: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const { triggerHaptic } = useFeedback();
  const editor = useEditor(id, initialContent);
  const [stepId, setStepId] = useState(initialStepId);
  const isFinish = stepId === 'finish';

  function showStep(nextStepId: StepId): void {
    Keyboard.dismiss();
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
          <FinishActions editor={editor} trySave={trySave} />
        ) : (
          <StepButtons stepId={stepId} onShowStep={showStep} />
        )
      }
      stepId={stepId}
    >
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" style={styles.title}>
          {t(`editor.steps.${stepId}.title`)}
        </Text>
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

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, showToast, Text, useWindowLayout } from '../../ui';
import { createCustomGame } from '../myGames/myGame';
import type { Editor } from './useEditor';
import { getSubmitErrorMessage, type Submission } from './useSubmitGame';
import { useStartTestMatch, useTestStatus } from './useTestMatch';

const SUBMITTED_STATUSES = ['pending', 'published', 'hidden'];

interface FinishActionsProps {
  editor: Editor;
  submission: Submission;
  /** Saves the draft, or shows what blocks that and returns false. */
  trySave: () => boolean;
}

export function FinishActions({ editor, submission, trySave }: FinishActionsProps): ReactNode {
  const { t } = useTranslation();
  const { id, content, myGame } = editor;
  const { record, isInProgress } = useTestStatus(content.rules);
  const startTestMatch = useStartTestMatch();
  const size = useWindowLayout().isShort ? 'small' : 'regular';
  const isSubmitted = editor.isSaved && SUBMITTED_STATUSES.includes(myGame?.status ?? '');
  const canSubmit = record !== null && editor.problems.length === 0 && !isSubmitted;
  const idleTestLabel = record ? t('editor.finish.testAgain') : t('editor.finish.startTest');

  function testGame(): void {
    submission.reset();
    if (trySave()) startTestMatch(createCustomGame(id, content, myGame?.serverGame));
  }

  function submitGame(): void {
    if (!record || !trySave()) return;
    submission.mutate(record, {
      onSuccess({ name }) {
        showToast({ message: t('editor.finish.submitted', { name }), tone: 'success' });
        router.dismissTo('/my-games');
      },
    });
  }

  return (
    <>
      {submission.error && (
        <Text variant="captionStrong" color="danger" align="center" role="alert">
          {getSubmitErrorMessage(t, submission.error)}
        </Text>
      )}
      <ButtonRow>
        <Button
          label={isInProgress ? t('editor.finish.continueTest') : idleTestLabel}
          variant={record || isSubmitted ? 'secondary' : 'primary'}
          isDisabled={submission.isPending}
          size={size}
          onPress={testGame}
        />
        <Button
          label={t('editor.finish.submit')}
          accessibilityLabel={t('editor.finish.submitLabel')}
          isDisabled={!canSubmit}
          isLoading={submission.isPending}
          size={size}
          onPress={submitGame}
        />
      </ButtonRow>
    </>
  );
}

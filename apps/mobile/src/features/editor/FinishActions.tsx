import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, showToast, spacing, Text } from '../../ui';
import { createCustomGame } from '../myGames/myGame';
import type { Editor } from './useEditor';
import { getSubmitErrorMessage, useSubmitGame } from './useSubmitGame';
import { useStartTestMatch, useTestStatus } from './useTestMatch';

const SUBMITTED_STATUSES = ['pending', 'published', 'hidden'];

interface FinishActionsProps {
  editor: Editor;
  /** Saves the draft, or shows what blocks that and returns false. */
  trySave: () => boolean;
}

export function FinishActions({ editor, trySave }: FinishActionsProps): ReactNode {
  const { t } = useTranslation();
  const { id, content, myGame } = editor;
  const { record, isInProgress } = useTestStatus(content.rules);
  const startTestMatch = useStartTestMatch();
  const submission = useSubmitGame(id, content.rules);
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
      <View style={styles.row}>
        <Button
          label={isInProgress ? t('editor.finish.continueTest') : idleTestLabel}
          variant={record || isSubmitted ? 'secondary' : 'primary'}
          isDisabled={submission.isPending}
          onPress={testGame}
          style={styles.action}
        />
        <Button
          label={t('editor.finish.submit')}
          accessibilityLabel={t('editor.finish.submitLabel')}
          isDisabled={!canSubmit}
          isLoading={submission.isPending}
          onPress={submitGame}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

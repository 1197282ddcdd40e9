import type { GameDecision, ModeratedGame } from '@card-table/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../api';
import { ConfirmDialog, Text, type ButtonProps } from '../../ui';
import { DecisionButtons } from './DecisionButtons';
import { useDecision } from './moderationQueries';
import { RejectSheet } from './RejectSheet';

function listDecisions({ status, reportCount }: ModeratedGame): GameDecision[] {
  if (status === 'pending') return ['reject', 'approve'];
  if (reportCount > 0) return ['hide', 'dismiss'];
  return status === 'hidden' ? ['restore'] : ['hide'];
}

interface DecisionOptions extends Pick<ButtonProps, 'size'> {
  onDecided?: () => void;
}

interface DecisionControls {
  buttons: ReactNode;
  /** Apart from the buttons, since a rotation can remount those, and would discard a reason. */
  prompt: ReactNode;
}

/** The decisions that are open for a game, with the reason or the confirmation that they take. */
export function useGameDecisions(
  entry: ModeratedGame,
  { size, onDecided }: DecisionOptions,
): DecisionControls {
  const { t } = useTranslation();
  const { id, version, name } = entry.game;
  const [openPrompt, setOpenPrompt] = useState<'reject' | 'hide' | null>(null);
  const { mutate, reset, isPending, error, variables } = useDecision(() => {
    setOpenPrompt(null);
    onDecided?.();
  });

  function sendDecision(decision: GameDecision, reason?: string): void {
    const successMessage = t(`moderation.decisions.${decision}.success`, { name });
    const request = {
      subjectPath: `games/${id}`,
      decision,
      body: { version, reason },
      successMessage,
    };
    // The sheet of a rejection stays open, and shows the error beside the reason.
    if (decision === 'reject') {
      mutate(request);
      return;
    }
    setOpenPrompt(null);
    mutate(request, { onError: showErrorToast });
  }

  function startDecision(decision: GameDecision): void {
    reset();
    if (decision === 'reject' || decision === 'hide') setOpenPrompt(decision);
    else sendDecision(decision);
  }

  const buttons = entry.isOwn ? (
    <Text variant="caption" color="textMuted" align="center">
      {t('moderation.ownGame')}
    </Text>
  ) : (
    <DecisionButtons
      decisions={listDecisions(entry)}
      name={name}
      size={size}
      pendingDecision={isPending ? variables.decision : null}
      onPress={startDecision}
    />
  );

  const prompt = (
    <>
      {openPrompt === 'reject' && (
        <RejectSheet
          name={name}
          isPending={isPending}
          error={error}
          onReject={(reason) => sendDecision('reject', reason)}
          onClose={() => setOpenPrompt(null)}
        />
      )}
      {openPrompt === 'hide' && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('moderation.hideGame.title', { name })}
          message={t('moderation.hideGame.message')}
          confirmLabel={t('moderation.hideGame.confirm')}
          onConfirm={() => sendDecision('hide')}
          onCancel={() => setOpenPrompt(null)}
        />
      )}
    </>
  );

  return { buttons, prompt };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from '../../services';
import { profile } from '../../state';
import type { SavedMatch } from '../../state/soloMatch';
import { ConfirmDialog } from '../../ui';
import { ResultScreen } from '../result/ResultScreen';
import { TableScreen } from '../table';
import { createSoloSession } from './soloSession';

interface LocalMatchProps {
  /** Names the match in the player's progress and history. A test match has none. */
  matchId?: string;
  /** Read once. Render with a new `key` for another match. */
  saved: SavedMatch;
  /** Called after every change, the last move included. */
  save: (saved: SavedMatch) => void;
  leave: () => void;
  /** The primary action of End of game. */
  resultAction: ReactNode;
  /** Whether a hint or an undo would keep this match from completing a challenge. */
  isChallengeAtStake?: () => boolean;
}

/** Plays a match against bots on this device, through to End of game. */
export function LocalMatch(props: LocalMatchProps): ReactNode {
  const { t } = useTranslation();
  const { timing } = useServices();
  const [assistance, setAssistance] = useState<{ action: () => void } | null>(null);
  const [sessionError, setSessionError] = useState<Error | null>(null);
  const [session] = useState(() =>
    createSoloSession(props.saved, {
      profile: { ...profile },
      timing,
      save: props.save,
      leave: props.leave,
      onError: (cause) => setSessionError(new Error('An automatic move failed', { cause })),
      confirmFirstAssistance: (action) =>
        props.isChallengeAtStake?.() ? setAssistance({ action }) : action(),
    }),
  );
  const [isFinished, setIsFinished] = useState(props.saved.match.phase === 'finished');

  useFocusEffect(
    useCallback(() => {
      session.resume();
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') session.resume();
        else session.pause();
      });
      return () => {
        subscription.remove();
        session.pause();
      };
    }, [session]),
  );

  // An error boundary catches only what is thrown during a render.
  if (sessionError) throw sessionError;

  if (isFinished) {
    return (
      <ResultScreen
        session={session}
        matchId={props.matchId}
        durationMs={session.getSaved().durationMs}
        rematchAction={props.resultAction}
      />
    );
  }
  return (
    <>
      <TableScreen session={session} onFinish={() => setIsFinished(true)} />
      <ConfirmDialog
        isVisible={assistance !== null}
        title={t('table.assistance.title')}
        message={t('table.assistance.message')}
        confirmLabel={t('table.assistance.confirm')}
        onConfirm={() => {
          assistance?.action();
          setAssistance(null);
        }}
        onCancel={() => setAssistance(null)}
      />
    </>
  );
}

import { Redirect, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices, type Services } from '../../services';
import { profile } from '../../state';
import { saveSoloMatch, soloStore } from '../../state/soloMatch';
import { navigateHome } from '../lobby/tableNavigation';
import { RematchButton } from '../result/RematchButton';
import { ResultScreen } from '../result/ResultScreen';
import { TableScreen } from '../table';
import { createSoloSession, type SoloSession } from './soloSession';
import { dealSoloMatch } from './useSoloMatch';

function openSavedMatch({ timing }: Services): SoloSession | null {
  const { saved } = soloStore.state;
  const leave = (): void => {
    saveSoloMatch(null);
    navigateHome();
  };
  return (
    saved &&
    createSoloSession(saved, { profile: { ...profile }, timing, save: saveSoloMatch, leave })
  );
}

function SoloMatch({
  session,
  onRematch,
}: {
  session: SoloSession;
  onRematch: () => void;
}): ReactNode {
  const [isFinished, setIsFinished] = useState(session.getUpdate().view.phase === 'finished');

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

  if (!isFinished) return <TableScreen session={session} onFinish={() => setIsFinished(true)} />;
  return (
    <ResultScreen
      session={session}
      durationMs={session.getSaved().durationMs}
      rematchAction={<RematchButton onPress={onRematch} />}
    />
  );
}

/** Plays the saved solo match, which needs no server. */
export function SoloScreen(): ReactNode {
  const services = useServices();
  const [session, setSession] = useState(() => openSavedMatch(services));
  if (!session) return <Redirect href="/" />;

  const { match, botLevel } = session.getSaved();
  const { rules, seatCount, seed } = match.config;
  const startRematch = (): void => {
    dealSoloMatch(services, { game: session.game, rules, seatCount, botLevel });
    setSession(openSavedMatch(services));
  };
  return <SoloMatch key={seed} session={session} onRematch={startRematch} />;
}

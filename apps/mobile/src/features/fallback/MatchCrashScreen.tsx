import { useLocalSearchParams, type ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../ui';
import { navigateHome, useLeaveTable } from '../lobby';
import { leaveSoloMatch } from '../solo/SoloScreen';
import { CrashScreen } from './CrashScreen';

interface MatchCrashScreenProps extends ErrorBoundaryProps {
  mode: 'solo' | 'online';
  onLeave: () => void;
}

/**
 * A retry mounts the table again, which reads the match from storage or from the server. Leaving
 * is offered here because a table that cannot render has no menu.
 */
function MatchCrashScreen({ mode, onLeave, ...boundary }: MatchCrashScreenProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveLabel = t(`table.menu.leave.${mode}.label`);
  return (
    <>
      <CrashScreen
        {...boundary}
        message={t('common.matchCrash.message')}
        retryLabel={t('common.matchCrash.retry')}
        exitActions={[
          { label: t('common.goHome'), onPress: navigateHome },
          { label: leaveLabel, variant: 'danger', onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t(`table.menu.leave.${mode}.title`)}
        message={t(`table.menu.leave.${mode}.message`)}
        confirmLabel={leaveLabel}
        onConfirm={() => {
          setIsConfirming(false);
          onLeave();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SoloCrashScreen(props: ErrorBoundaryProps): ReactNode {
  return <MatchCrashScreen {...props} mode="solo" onLeave={leaveSoloMatch} />;
}

export function OnlineCrashScreen(props: ErrorBoundaryProps): ReactNode {
  const { tableId } = useLocalSearchParams<{ tableId: string }>();
  const leaveTable = useLeaveTable(tableId);
  return <MatchCrashScreen {...props} mode="online" onLeave={leaveTable} />;
}

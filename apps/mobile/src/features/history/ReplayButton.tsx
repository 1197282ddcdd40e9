import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';

export function openReplay(matchId: string): void {
  router.push(`/history/${matchId}`);
}

export function ReplayButton({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('history.replay.open')}
      icon={CirclePlay}
      variant="ghost"
      size="small"
      onPress={() => openReplay(matchId)}
    />
  );
}

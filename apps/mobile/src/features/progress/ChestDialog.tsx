import type { Reward } from '@card-table/progression';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import { useReducedMotion } from '../../ui';
import { OpeningChest, SHAKE_DURATION_MS } from './OpeningChest';
import { RewardDialog } from './RewardDialog';

interface ChestDialogProps {
  reward: Reward;
  streak: number;
  onClose: () => void;
}

export function ChestDialog({ reward, streak, onClose }: ChestDialogProps): ReactNode {
  const { t } = useTranslation();
  const { paceScale } = useServices().timing;
  const delayMs = useReducedMotion() ? 0 : SHAKE_DURATION_MS * paceScale;
  const [isOpen, setIsOpen] = useState(delayMs === 0);

  useEffect(() => {
    const timeout = setTimeout(() => setIsOpen(true), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);

  return (
    <RewardDialog
      title={t('progress.chest.title')}
      subtitle={
        streak > 1 ? t('progress.chest.streak', { count: streak }) : t('progress.chest.comeBack')
      }
      reward={reward}
      isRevealed={isOpen}
      renderPicture={(size) => <OpeningChest isOpen={isOpen} size={size} />}
      onClose={onClose}
    />
  );
}

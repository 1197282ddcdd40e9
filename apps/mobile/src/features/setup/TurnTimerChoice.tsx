import { TURN_TIMEOUT_CHOICES, type TurnTimeoutSeconds } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePanel } from '../../ui';

interface TurnTimerChoiceProps {
  value: TurnTimeoutSeconds;
  onChange: (value: TurnTimeoutSeconds) => void;
}

export function TurnTimerChoice({ value, onChange }: TurnTimerChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoicePanel
      title={t('setup.timer.title')}
      description={value === null ? t('setup.timer.untimed') : t('setup.timer.timed')}
      options={TURN_TIMEOUT_CHOICES.map((seconds) => ({
        value: seconds,
        label: seconds === null ? t('common.off') : t('setup.timer.seconds', { seconds }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

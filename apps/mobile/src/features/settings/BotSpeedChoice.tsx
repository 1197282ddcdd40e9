import { BOT_SPEEDS } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { settings, updateSettings } from '../../state';
import { ChoicePanel } from '../../ui';

export function BotSpeedChoice(): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoicePanel
      title={t('settings.botSpeed.label')}
      description={t('settings.botSpeed.description')}
      options={BOT_SPEEDS.map((value) => ({ value, label: t(`settings.botSpeed.${value}`) }))}
      value={useSnapshot(settings).botSpeed}
      onChange={(botSpeed) => updateSettings({ botSpeed })}
    />
  );
}

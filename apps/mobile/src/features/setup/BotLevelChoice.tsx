import { BOT_LEVELS, type BotLevel } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePanel } from '../../ui';

interface BotLevelChoiceProps {
  value: BotLevel;
  onChange: (value: BotLevel) => void;
}

export function BotLevelChoice({ value, onChange }: BotLevelChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoicePanel
      title={t('setup.botLevel.title')}
      description={t(`setup.botLevel.descriptions.${value}`)}
      options={BOT_LEVELS.map((level) => ({ value: level, label: t(`setup.botLevel.${level}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

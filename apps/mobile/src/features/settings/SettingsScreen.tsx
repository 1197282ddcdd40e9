import { REDUCED_MOTION_MODES } from '@card-table/protocol';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { settings, updateSettings } from '../../state';
import { ChoicePanel, Columns, ListRow, Panel, Screen, ScreenHeader } from '../../ui';
import { AccountPanel } from '../account/AccountPanel';
import { DeletionRow } from '../account/DeletionRow';
import { HistoryRow } from '../history/HistoryRow';
import { ModerationPanel } from '../moderation/ModerationPanel';
import { StatisticsRow } from '../statistics/StatisticsRow';
import { BotSpeedChoice } from './BotSpeedChoice';
import { CardSettings } from './CardSettings';
import { FeedbackToggles } from './FeedbackToggles';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const current = useSnapshot(settings);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Columns
        left={
          <>
            <AccountPanel />
            <Panel>
              <StatisticsRow />
              <HistoryRow />
            </Panel>
            <ModerationPanel />
            <Panel>
              <LanguageRow />
            </Panel>
            <CardSettings />
          </>
        }
        right={
          <>
            <Panel title={t('settings.feedback')}>
              <FeedbackToggles />
            </Panel>
            <BotSpeedChoice />
            <ChoicePanel
              title={t('settings.reducedMotion.label')}
              description={t('settings.reducedMotion.description')}
              options={REDUCED_MOTION_MODES.map((mode) => ({
                value: mode,
                label: t(`settings.reducedMotion.${mode}`),
              }))}
              value={current.reducedMotion}
              onChange={(reducedMotion) => updateSettings({ reducedMotion })}
            />
            <Panel>
              <ListRow
                icon={Ban}
                label={t('friends.blocked.title')}
                onPress={() => router.navigate('/blocked')}
              />
              <ListRow
                icon={Info}
                label={t('about.link')}
                onPress={() => router.navigate('/about')}
              />
              <DeletionRow />
            </Panel>
          </>
        }
      />
    </Screen>
  );
}

import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Panel } from '../../ui';
import { usePushPermission } from './usePush';

/** Explains the permission before the system asks for it. After a refusal it shows nothing. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  if (permission !== 'undetermined') return null;

  return (
    <Panel>
      <ListRow
        icon={BellRing}
        label={t('invites.notifications.undetermined.title')}
        description={t('invites.notifications.undetermined.message')}
        accessory={
          <Button
            label={t('invites.notifications.undetermined.action')}
            variant="secondary"
            size="small"
            onPress={requestPermission}
          />
        }
      />
    </Panel>
  );
}

export function NotificationsOffNotice(): ReactNode {
  const { t } = useTranslation();
  if (usePushPermission().permission !== 'denied') return null;

  return (
    <Panel>
      <ListRow
        icon={BellOff}
        label={t('invites.notifications.denied.title')}
        description={t('invites.notifications.denied.message')}
        accessory={
          <Button
            label={t('invites.notifications.denied.action')}
            variant="secondary"
            size="small"
            onPress={() => void openSettings()}
          />
        }
      />
    </Panel>
  );
}

import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Panel, useWindowLayout } from '../../ui';
import { usePushPermission } from './usePush';

const ICONS = { undetermined: BellRing, denied: BellOff };

interface PermissionPanelProps {
  permission: keyof typeof ICONS;
  onPress: () => void;
}

function PermissionPanel({ permission, onPress }: PermissionPanelProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const text = t(`invites.notifications.${permission}`, { returnObjects: true });
  const button = <Button label={text.action} variant="secondary" size="small" onPress={onPress} />;

  return (
    <Panel>
      <ListRow
        icon={ICONS[permission]}
        label={text.title}
        description={text.message}
        accessory={!isNarrow && button}
      />
      {isNarrow && button}
    </Panel>
  );
}

/** Explains the permission before the system asks for it. After a refusal it shows nothing. */
export function NotificationPrompt(): ReactNode {
  const { permission, requestPermission } = usePushPermission();
  if (permission !== 'undetermined') return null;
  return <PermissionPanel permission={permission} onPress={requestPermission} />;
}

export function NotificationsOffNotice(): ReactNode {
  const { permission } = usePushPermission();
  if (permission !== 'denied') return null;
  return <PermissionPanel permission={permission} onPress={() => void openSettings()} />;
}

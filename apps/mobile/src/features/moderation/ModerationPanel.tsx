import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Panel } from '../../ui';
import { useIsModerator } from './ModeratorGate';

/** The entry in Settings. */
export function ModerationPanel(): ReactNode {
  const { t } = useTranslation();
  if (!useIsModerator()) return null;
  return (
    <Panel>
      <ListRow
        icon={ShieldCheck}
        label={t('moderation.title')}
        description={t('moderation.entry')}
        onPress={() => router.navigate('/moderation')}
      />
    </Panel>
  );
}

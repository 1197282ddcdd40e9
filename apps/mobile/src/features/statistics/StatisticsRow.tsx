import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../ui';
import { useEntitlements } from '../shop/useEntitlements';

export function StatisticsRow(): ReactNode {
  const { t } = useTranslation();
  const { hasPass } = useEntitlements();
  return (
    <ListRow
      icon={ChartColumn}
      label={t('statistics.title')}
      description={t('statistics.link')}
      accessory={
        hasPass ? undefined : <Badge tone="accent" icon={Lock} label={t('statistics.pass')} />
      }
      onPress={() => router.navigate('/statistics')}
    />
  );
}

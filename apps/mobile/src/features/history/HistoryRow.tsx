import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';

export function HistoryRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={CirclePlay}
      label={t('history.title')}
      description={t('history.description')}
      onPress={() => router.navigate('/history')}
    />
  );
}

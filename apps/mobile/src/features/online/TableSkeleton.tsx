import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Columns, radii, Screen, ScreenHeader, Skeleton } from '../../ui';

const INVITE_PANEL_HEIGHT = 290;
const SEAT_LIST_HEIGHT = 250;

export function TableSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('lobby.opening')} />}>
      <View accessible aria-busy accessibilityLabel={t('common.loading')}>
        <Columns
          left={<Skeleton height={INVITE_PANEL_HEIGHT} borderRadius={radii.panel} />}
          right={<Skeleton height={SEAT_LIST_HEIGHT} />}
        />
      </View>
    </Screen>
  );
}

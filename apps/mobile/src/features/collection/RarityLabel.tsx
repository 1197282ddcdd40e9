import type { Rarity } from '@card-table/progression';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui';
import { RARITY_COLORS } from './cosmeticStatus';

export function RarityLabel({ rarity }: { rarity: Rarity }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="captionStrong" numberOfLines={1} style={{ color: RARITY_COLORS[rarity] }}>
      {t(`collection.rarities.${rarity}`)}
    </Text>
  );
}

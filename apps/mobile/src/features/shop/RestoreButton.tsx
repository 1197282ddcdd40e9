import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';
import { useRestore } from './usePurchase';

export function RestoreButton({
  onRestored,
}: {
  onRestored?: (itemIds: string[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { restore, isRestoring } = useRestore(onRestored);
  return (
    <Button
      label={t('shop.restore.short')}
      accessibilityLabel={t('shop.restore.label')}
      variant="secondary"
      size="small"
      icon={RotateCcw}
      isLoading={isRestoring}
      onPress={restore}
    />
  );
}

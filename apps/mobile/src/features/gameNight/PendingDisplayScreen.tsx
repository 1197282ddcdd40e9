import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { profile } from '../../state';
import { Button, EmptyState, Screen, useScreenAwake } from '../../ui';
import { useBackHandler } from '../table/useBackHandler';

export function PendingDisplayScreen({ onCancel }: { onCancel: () => void }): ReactNode {
  useScreenAwake();
  useBackHandler(onCancel);
  const { t } = useTranslation();
  const { displayName } = useSnapshot(profile);
  return (
    <Screen footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}>
      <EmptyState
        illustration="table"
        title={t('gameNight.display.pending.title')}
        message={t('gameNight.display.pending.message', { name: displayName })}
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TableNotice } from '../online/TableNotice';
import type { RequiredUpdate } from './useRequiredUpdate';

/** Replaces a screen that cannot work without the server. */
export function UpdateScreen({ storeAction }: RequiredUpdate): ReactNode {
  const { t } = useTranslation();
  return (
    <TableNotice
      illustration="update"
      title={t('update.title')}
      message={t('update.message')}
      action={storeAction}
    />
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../ui';
import { navigateHome } from '../lobby';

/** Fills the screen in place of a table that cannot be shown, and always offers a way out. */
export function TableNotice({ action, ...content }: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {action && <Button {...action} />}
      <Button
        label={t('common.goHome')}
        variant={action ? 'secondary' : 'primary'}
        onPress={navigateHome}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState {...content} />
    </Screen>
  );
}

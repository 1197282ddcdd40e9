import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../ui';

export function RematchButton(
  props: Pick<ButtonProps, 'onPress' | 'isDisabled' | 'isLoading'>,
): ReactNode {
  const { t } = useTranslation();
  return <Button label={t('result.rematch')} icon={RotateCcw} {...props} />;
}

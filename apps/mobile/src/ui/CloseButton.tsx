import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function CloseButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onPress} />;
}

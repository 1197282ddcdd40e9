import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '../../ui';

interface CountTextProps extends TextProps {
  count: number;
  target: number;
}

/** Shows "2/3" and is spoken as "2 of 3", since a screen reader would read a fraction or a date. */
export function CountText({ count, target, ...textProps }: CountTextProps): ReactNode {
  const { t } = useTranslation();
  const counts = { current: count, target };
  return (
    <Text
      variant="caption"
      color="textMuted"
      isTabular
      accessibilityLabel={t('progress.spokenCount', counts)}
      {...textProps}
    >
      {t('progress.count', counts)}
    </Text>
  );
}

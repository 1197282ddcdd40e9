import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { sizes, spacing } from './tokens';

/** A longer title would shrink too far on one line. */
const MAX_SINGLE_LINE_LENGTH = 20;

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ variant }: { variant?: 'surface' | 'onMat' }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      variant={variant}
      accessibilityLabel={t('common.back')}
      onPress={navigateBack}
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to a back button. */
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  left = <BackButton />,
  right,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <View style={styles.titles}>
        <FittedText
          variant="title"
          role="heading"
          align="center"
          maxLineCount={title.length > MAX_SINGLE_LINE_LENGTH ? 2 : 1}
        >
          {title}
        </FittedText>
        {subtitle !== undefined && (
          <FittedText variant="caption" color="textMuted" align="center" maxLineCount={2}>
            {subtitle}
          </FittedText>
        )}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  titles: { flex: 1 },
});

import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, FittedText, sizes, spacing, surfaceStyle, Text, Touchable } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';
import type { ResumeTarget } from './useResumeTargets';

export function ContinueCard({ game, name, status, path }: ResumeTarget): ReactNode {
  const { t } = useTranslation();
  const title = t('home.resume.title', { game: name });
  const subtitle = t(`home.resume.${status}`);

  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={() => router.navigate(path)}
      style={styles.card}
    >
      <GameThumbnail game={game} />
      <View style={styles.labels}>
        <FittedText variant="heading" maxLineCount={2}>
          {title}
        </FittedText>
        <Text variant="caption" color="accent">
          {subtitle}
        </Text>
      </View>
      <ChevronRight size={sizes.icon} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  labels: { flex: 1, gap: 2 },
});

import { LinearGradient } from 'expo-linear-gradient';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaceStyle, Text } from '../../ui';

const GRADIENT_COLORS = ['#4E2A6E', '#2B1B45'] as const;
const TEXT_COLOR = '#DFC9F5';

export function FairPlayCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={GRADIENT_COLORS} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View style={styles.watermark}>
        <ShieldCheck size={108} strokeWidth={1.5} color={colors.tintLight} />
      </View>
      <Text variant="overline" style={styles.secondary}>
        {t('home.fairPlay.overline')}
      </Text>
      <Text variant="title" style={styles.title}>
        {t('home.fairPlay.title')}
      </Text>
      <Text variant="caption" style={styles.secondary}>
        {t('home.fairPlay.message')}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaceStyle,
    minHeight: 97,
    overflow: 'hidden',
    justifyContent: 'center',
    gap: 2,
    padding: 14,
  },
  watermark: { position: 'absolute', right: -spacing.md, top: -spacing.xs },
  title: { fontSize: 19, lineHeight: 24 },
  secondary: { color: TEXT_COLOR },
});

import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  matColors,
  RadialBackground,
  radii,
  sizes,
  spacing,
  surfaceStyle,
  Text,
  Touchable,
} from '../../ui';

export function openMyGames(): void {
  router.navigate('/my-games');
}

export function CreateBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('community.create.title')}
      accessibilityHint={t('community.create.message')}
      style={styles.banner}
      onPress={openMyGames}
    >
      <RadialBackground colors={matColors.green} centerY={5} radius={100} />
      <View style={styles.icon}>
        <WandSparkles size={sizes.icon} color={colors.accent} />
      </View>
      <View style={styles.labels}>
        <Text variant="heading">{t('community.create.title')}</Text>
        <Text variant="caption" color="textOnMat">
          {t('community.create.message')}
        </Text>
      </View>
      <View>
        <ChevronRight size={sizes.icon} color={colors.textOnMat} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...surfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    overflow: 'hidden',
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tintDark,
  },
  labels: { flex: 1 },
});

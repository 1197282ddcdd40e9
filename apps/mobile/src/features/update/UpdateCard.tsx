import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { illustrations } from '../../../generated';
import {
  Button,
  colors,
  getSizeClass,
  spacing,
  surfaceStyle,
  Text,
  useWindowLayout,
} from '../../ui';
import { useRequiredUpdate } from './useRequiredUpdate';

const ILLUSTRATION_SIZE = 56;

/** Asks for an update on Home, and leaves everything that works offline within reach. */
export function UpdateCard(): ReactNode {
  const { t } = useTranslation();
  const update = useRequiredUpdate();
  const layout = useWindowLayout();
  const isCompact = getSizeClass(layout) === 'compact' || layout.fontScale > 1;
  if (update === null) return null;

  return (
    <View style={styles.card}>
      {!isCompact && <Image source={illustrations.update} style={styles.illustration} />}
      <View role="alert" style={styles.labels}>
        <Text variant="heading">{t('update.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('update.summary')}
        </Text>
      </View>
      {update.storeAction && (
        <Button label={t('update.action')} size="small" onPress={update.storeAction.onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE },
  labels: { flex: 1 },
});

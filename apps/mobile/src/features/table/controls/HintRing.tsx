import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../ui';

/** Lies over the control that a hint suggests. */
export function HintRing({ borderRadius }: { borderRadius: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="hint-ring" style={[styles.ring, { borderRadius }]}>
      <View accessible aria-label={t('table.hint.suggested')} style={styles.badge}>
        <Lightbulb size={12} color={colors.onAccent} strokeWidth={2.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    borderWidth: 3,
    borderColor: colors.success,
    pointerEvents: 'none',
  },
  badge: { padding: 3, margin: 1, borderRadius: radii.pill, backgroundColor: colors.success },
});

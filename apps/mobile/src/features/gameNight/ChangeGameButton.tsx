import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, getSizeClass, IconButton, radii, sizes, useWindowLayout } from '../../ui';

/** Shares a row with Rematch. On a small phone the row also holds Leave, so only the icon fits. */
export function ChangeGameButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const label = t('gameNight.changeGame.title');

  if (layout.isNarrow && getSizeClass(layout) === 'compact') {
    return (
      <IconButton icon={Layers} accessibilityLabel={label} style={styles.icon} onPress={onPress} />
    );
  }
  return (
    <Button
      label={label}
      variant="secondary"
      icon={layout.isNarrow ? undefined : Layers}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  icon: { width: sizes.buttonHeight, height: sizes.buttonHeight, borderRadius: radii.button },
});

import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, IconButton, radii, sizes, spacing, useWindowLayout } from '../../ui';

interface ResultFooterProps {
  rematchAction: ReactNode;
  /** Without it, the footer is one row, and Leave is an icon. */
  verifyButton: ReactNode;
  onLeave: () => void;
}

export function ResultFooter({
  rematchAction,
  verifyButton,
  onLeave,
}: ResultFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  if (!verifyButton) {
    return (
      <View style={styles.row}>
        <IconButton
          icon={LogOut}
          accessibilityLabel={t('result.leave')}
          onPress={onLeave}
          style={styles.leave}
        />
        <View style={styles.rematch}>{rematchAction}</View>
      </View>
    );
  }
  return (
    <>
      {rematchAction}
      <ButtonRow>
        {verifyButton}
        <Button
          label={t('result.leave')}
          variant="secondary"
          size={isNarrow ? 'compact' : 'regular'}
          icon={LogOut}
          onPress={onLeave}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  leave: { width: sizes.buttonHeight, height: sizes.buttonHeight, borderRadius: radii.button },
  rematch: { flex: 1, gap: spacing.sm },
});

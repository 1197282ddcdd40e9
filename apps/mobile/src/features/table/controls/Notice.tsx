import type { MoveRejection } from '@card-table/engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../ui';
import { formatSpokenMessage } from '../text/formatMessage';
import { MessageText, useMessageContext } from '../text/MessageText';

const NOTICE_DURATION_MS = 3500;

interface NoticeProps {
  rejection: MoveRejection;
  onDismiss: () => void;
}

/** Why a move was refused. It floats above its parent, the controls. */
export function Notice({ rejection, onDismiss }: NoticeProps): ReactNode {
  const spokenText = formatSpokenMessage(useMessageContext(), rejection);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spokenText);
    const timeout = setTimeout(onDismiss, NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [spokenText, onDismiss]);

  return (
    <View style={styles.anchor}>
      <View testID="move-rejection" style={styles.notice}>
        <CircleAlert size={sizes.smallIcon} color={colors.danger} />
        <MessageText message={rejection} variant="bodyStrong" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    paddingBottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
});

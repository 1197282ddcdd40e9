import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, getSizeClass, IconButton, spacing, useWindowLayout } from '../../ui';
import { copyCode } from './clipboard';
import { JoinQrCode, TableCode } from './JoinCodes';
import { getTableGameName, type TableControls } from './lobby';
import { MatPanel } from './MatPanel';
import { shareText } from './shareText';

const QR_SIZES = { compact: 108, phone: 120, tablet: 220 };
const MIN_WIDTH_FOR_ICONS = 360;

interface InvitePanelProps {
  controls: TableControls;
  /** Absent outside the lobby, the only place to which friends can be invited. */
  onInviteFriends?: () => void;
}

/** The ways to bring a friend to the table: QR code, table code, link and invite. */
export function InvitePanel({ controls, onInviteFriends }: InvitePanelProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const hasIcons = layout.width >= MIN_WIDTH_FOR_ICONS;
  const { table, joinUrl } = controls;
  const { code } = table;

  return (
    <MatPanel>
      <JoinQrCode joinUrl={joinUrl} size={QR_SIZES[getSizeClass(layout)]} />
      <TableCode code={code} />
      <View style={styles.actions}>
        <Button
          label={t('lobby.shareLink')}
          variant="onMat"
          icon={hasIcons ? ShareIcon : undefined}
          style={styles.action}
          onPress={() =>
            void shareText(
              t('lobby.shareMessage', { game: getTableGameName(table), code, url: joinUrl }),
            )
          }
        />
        {onInviteFriends && (
          <Button
            label={t('invites.inviteFriends')}
            variant="onMat"
            icon={hasIcons ? UserPlus : undefined}
            style={styles.action}
            onPress={onInviteFriends}
          />
        )}
      </View>
      <IconButton
        icon={Copy}
        variant="onMat"
        accessibilityLabel={t('lobby.copyCode')}
        style={styles.copyButton}
        onPress={() => void copyCode(code)}
      />
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  copyButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, minHeight: 46 },
});

import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  Button,
  cardColors,
  colors,
  getSizeClass,
  IconButton,
  radii,
  spacing,
  useWindowLayout,
} from '../../ui';
import { copyCode } from './clipboard';
import { CodeBoxes } from './CodeBoxes';
import { MatPanel } from './MatPanel';
import { shareText } from './shareText';

const QR_SIZES = { compact: 108, phone: 120, tablet: 220 };
const MIN_WIDTH_FOR_ICONS = 360;

interface InvitePanelProps {
  code: string;
  joinUrl: string;
  gameName: string;
  onInviteFriends: () => void;
}

/** The ways to bring a friend to the table: QR code, table code, link and invite. */
export function InvitePanel({
  code,
  joinUrl,
  gameName,
  onInviteFriends,
}: InvitePanelProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const hasIcons = layout.width >= MIN_WIDTH_FOR_ICONS;

  return (
    <MatPanel>
      <View accessible role="img" accessibilityLabel={t('lobby.qrCode')} style={styles.qrCode}>
        <QRCode
          value={joinUrl}
          ecl="L"
          size={QR_SIZES[getSizeClass(layout)]}
          color={colors.background}
          backgroundColor={cardColors.paper}
        />
      </View>
      <View
        accessible
        role="img"
        // The spaces make a screen reader spell the code.
        accessibilityLabel={t('lobby.tableCode', { code: code.split('').join(' ') })}
      >
        <CodeBoxes code={code} />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('lobby.shareLink')}
          variant="onMat"
          icon={hasIcons ? ShareIcon : undefined}
          style={styles.action}
          onPress={() =>
            void shareText(t('lobby.shareMessage', { game: gameName, code, url: joinUrl }))
          }
        />
        <Button
          label={t('invites.inviteFriends')}
          variant="onMat"
          icon={hasIcons ? UserPlus : undefined}
          style={styles.action}
          onPress={onInviteFriends}
        />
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
  qrCode: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: cardColors.paper,
  },
  copyButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, minHeight: 46 },
});

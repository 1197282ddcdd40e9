import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  Button,
  cardColors,
  colors,
  getSizeClass,
  radii,
  showToast,
  spacing,
  useWindowLayout,
} from '../../ui';
import { CodeBoxes } from './CodeBoxes';
import { MatPanel } from './MatPanel';
import { shareText } from './shareText';

const QR_SIZES = { compact: 108, phone: 120, tablet: 220 };
const MIN_WIDTH_FOR_ICONS = 360;

interface InvitePanelProps {
  code: string;
  joinUrl: string;
  gameName: string;
}

/** The three ways to bring a friend to the table: QR code, table code and link. */
export function InvitePanel({ code, joinUrl, gameName }: InvitePanelProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const hasIcons = layout.width >= MIN_WIDTH_FOR_ICONS;

  async function copyCode(): Promise<void> {
    if (await setStringAsync(code)) showToast({ message: t('lobby.codeCopied'), tone: 'success' });
  }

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
          label={t('lobby.copyCode')}
          variant="onMat"
          icon={hasIcons ? Copy : undefined}
          style={styles.action}
          onPress={() => void copyCode()}
        />
      </View>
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
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, minHeight: 46 },
});

import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { cardColors, colors, radii, spacing } from '../../ui';
import { CodeBoxes } from './CodeBoxes';

/** The quiet zone that a scanner needs, as a fraction of the code's size. */
const MARGIN_RATIO = 0.07;

export function JoinQrCode({ joinUrl, size }: { joinUrl: string; size: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('lobby.qrCode')}
      style={[styles.qrCode, { padding: Math.max(spacing.md, size * MARGIN_RATIO) }]}
    >
      <QRCode
        value={joinUrl}
        ecl="L"
        size={size}
        color={colors.background}
        backgroundColor={cardColors.paper}
      />
    </View>
  );
}

/** The spaces make a screen reader spell the code. */
export function getCodeLabel(t: TFunction, code: string): string {
  return t('lobby.tableCode', { code: code.split('').join(' ') });
}

export function TableCode({ code, isLarge }: { code: string; isLarge?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" accessibilityLabel={getCodeLabel(t, code)}>
      <CodeBoxes code={code} isLarge={isLarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', borderRadius: radii.button, backgroundColor: cardColors.paper },
});

import { formatFriendCode } from '@card-table/protocol';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, colors, fonts, radii, spacing, Text, useWindowLayout } from '../../ui';
import { copyCode } from '../lobby/clipboard';
import { MatPanel } from '../lobby/MatPanel';
import { shareText } from '../lobby/shareText';

export function OwnCodePanel({ friendCode }: { friendCode: string }): ReactNode {
  const { t } = useTranslation();
  const code = formatFriendCode(friendCode);
  const hasIcons = !useWindowLayout().isNarrow;

  return (
    <MatPanel style={styles.panel}>
      <View
        accessible
        role="img"
        // The spaces make a screen reader spell the code.
        accessibilityLabel={t('friends.ownCode.label', { code: friendCode.split('').join(' ') })}
        style={styles.codeBlock}
      >
        <Text variant="overline" color="textOnMat" align="center">
          {t('friends.ownCode.title')}
        </Text>
        <View style={styles.codeBox}>
          <Text maxFontSizeMultiplier={1} numberOfLines={1} align="center" style={styles.code}>
            {code}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={t('friends.ownCode.share')}
          variant="onMat"
          icon={hasIcons ? ShareIcon : undefined}
          size="compact"
          onPress={() => void shareText(t('friends.ownCode.shareMessage', { code }))}
        />
        <Button
          label={t('friends.ownCode.copy')}
          variant="onMat"
          icon={hasIcons ? Copy : undefined}
          size="compact"
          onPress={() => void copyCode(code)}
        />
      </ButtonRow>
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, gap: spacing.sm },
  codeBlock: { gap: spacing.sm },
  codeBox: {
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.tintDark,
  },
  code: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 36, letterSpacing: 3 },
});

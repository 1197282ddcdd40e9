import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  colors,
  getSizeClass,
  IconButton,
  sizes,
  spacing,
  Touchable,
  useWindowLayout,
} from '../../ui';
import { copyCode } from './clipboard';
import { getCodeLabel, JoinQrCode, TableCode } from './JoinCodes';
import { getTableGameName, type TableControls } from './lobby';
import { MatPanel } from './MatPanel';
import { shareText } from './shareText';

const QR_SIZES = { compact: 96, phone: 120, tablet: 220 };

interface InvitePanelProps {
  controls: TableControls;
  /** Absent outside the lobby, the only place to which friends can be invited. */
  onInviteFriends?: () => void;
}

function InviteButtons(props: InvitePanelProps & { hasIcons: boolean }): ReactNode {
  const { t } = useTranslation();
  const { table, joinUrl } = props.controls;
  const message = t('lobby.shareMessage', {
    game: getTableGameName(table),
    code: table.code,
    url: joinUrl,
  });
  const buttonProps = { variant: 'onMat', size: 'compact', style: styles.action } as const;

  return (
    <>
      <Button
        {...buttonProps}
        label={t('lobby.shareLink')}
        icon={props.hasIcons ? ShareIcon : undefined}
        onPress={() => void shareText(message)}
      />
      {props.onInviteFriends && (
        <Button
          {...buttonProps}
          label={t('invites.inviteFriends')}
          icon={props.hasIcons ? UserPlus : undefined}
          onPress={props.onInviteFriends}
        />
      )}
    </>
  );
}

/** Puts the buttons beside the QR code, which leaves a small phone room for the players. */
function CompactInvitePanel(props: InvitePanelProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { table, joinUrl } = props.controls;

  return (
    <MatPanel style={styles.compactPanel}>
      <View style={styles.row}>
        <JoinQrCode joinUrl={joinUrl} size={QR_SIZES[isNarrow ? 'compact' : 'phone']} />
        <View style={styles.column}>
          <InviteButtons {...props} hasIcons={!isNarrow} />
        </View>
      </View>
      <Touchable
        accessibilityLabel={t('lobby.copyCode')}
        aria-valuetext={getCodeLabel(t, table.code)}
        onPress={() => void copyCode(table.code)}
        style={styles.codeRow}
      >
        <View aria-hidden style={styles.column}>
          <TableCode code={table.code} />
        </View>
        <Copy size={sizes.smallIcon} color={colors.textOnMat} />
      </Touchable>
    </MatPanel>
  );
}

/** The ways to bring a friend to the table: QR code, table code, link and invite. */
export function InvitePanel(props: InvitePanelProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const sizeClass = getSizeClass(layout);
  const { table, joinUrl } = props.controls;
  if (sizeClass === 'compact') return <CompactInvitePanel {...props} />;

  return (
    <MatPanel>
      <JoinQrCode joinUrl={joinUrl} size={QR_SIZES[sizeClass]} />
      <TableCode code={table.code} />
      <View style={styles.row}>
        <InviteButtons {...props} hasIcons={!layout.isNarrow} />
      </View>
      <IconButton
        icon={Copy}
        variant="onMat"
        accessibilityLabel={t('lobby.copyCode')}
        style={styles.copyButton}
        onPress={() => void copyCode(table.code)}
      />
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  compactPanel: { padding: spacing.md },
  copyButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  codeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, minHeight: 46, maxHeight: 72 },
});

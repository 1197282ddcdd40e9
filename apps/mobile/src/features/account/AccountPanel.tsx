import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useApi } from '../../api';
import { useAccount, writeQueue } from '../../state';
import { useProgressData } from '../../state/progress';
import { Button, colors, Panel, sizes, spacing, Text } from '../../ui';
import { useLibrary, useWorkingCopies } from '../myGames/useMyGames';
import { ProfileButton } from '../profile/ProfileButton';
import { isQueueEmpty } from '../progress/eventQueue';
import { EndSessionRow } from './EndSessionRow';
import { openSignIn } from './openSignIn';

function SignedInPanel({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const hasQueuedEvents = !isQueueEmpty(useProgressData());
  const { writes } = useSnapshot(writeQueue);
  const { unsentDrafts, deletedIds } = useLibrary();
  const hasUnsentChanges =
    hasQueuedEvents || [writes, unsentDrafts, deletedIds].some(({ length }) => length > 0);
  const hasUnsavedGames = useWorkingCopies().length > 0;
  const text = t('account.signOut', { returnObjects: true });
  const syncedMessage = hasUnsavedGames ? text.unsavedGamesMessage : text.message;
  const message = hasUnsentChanges ? text.unsyncedMessage : syncedMessage;
  const SyncIcon = hasUnsentChanges ? CloudUpload : CloudCheck;

  return (
    <Panel title={t('account.title')}>
      <View accessible style={styles.status}>
        <SyncIcon size={sizes.icon} color={colors.accent} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(hasUnsentChanges ? 'account.sync.pending' : 'account.sync.saved')}
          </Text>
        </View>
      </View>
      <EndSessionRow
        icon={LogOut}
        text={{ ...text, message, confirm: text.label }}
        sendRequest={api.account.signOut}
      />
    </Panel>
  );
}

/** The profile, with the account that holds it or the offer to sign in. */
export function AccountPanel(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <>
      <Panel>
        <ProfileButton />
        {!account && (
          <>
            <Text color="textSecondary" style={styles.offer}>
              {t('account.signIn.offer')}
            </Text>
            <Button label={t('account.signIn.title')} onPress={openSignIn} />
          </>
        )}
      </Panel>
      {account && <SignedInPanel email={account.email} />}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { marginVertical: spacing.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1, gap: 2 },
});

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { useApi } from '../../api';
import { useAccount, writeQueue } from '../../state';
import { useProgressData } from '../../state/progress';
import { Button, ListRow, Panel, spacing, Text } from '../../ui';
import { ProfileButton } from '../profile/ProfileButton';
import { isQueueEmpty } from '../progress/eventQueue';
import { EndSessionRow } from './EndSessionRow';
import { openSignIn } from './openSignIn';

function SignedInPanel({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const hasQueuedEvents = !isQueueEmpty(useProgressData());
  const hasQueuedWrites = useSnapshot(writeQueue).writes.length > 0 || hasQueuedEvents;
  const text = t('account.signOut', { returnObjects: true });
  const message = hasQueuedWrites ? text.unsyncedMessage : text.message;

  return (
    <Panel title={t('account.title')}>
      <ListRow
        icon={hasQueuedWrites ? CloudUpload : CloudCheck}
        label={email}
        description={t(hasQueuedWrites ? 'account.sync.pending' : 'account.sync.saved')}
      />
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

const styles = StyleSheet.create({ offer: { marginVertical: spacing.xs } });

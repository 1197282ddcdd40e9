import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../state';
import {
  Columns,
  IconButton,
  Screen,
  TabHeader,
  useIsKeyboardVisible,
  useWindowLayout,
} from '../../ui';
import { SignInPrompt } from '../account/SignInPrompt';
import { AddFriendForm } from './AddFriendForm';
import { FriendSections } from './FriendSections';
import { OwnCodePanel } from './OwnCodePanel';

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isTablet } = useWindowLayout();

  const header = (
    <TabHeader title={t('friends.title')}>
      <IconButton
        icon={Ban}
        accessibilityLabel={t('friends.blocked.title')}
        onPress={() => router.navigate('/blocked')}
      />
    </TabHeader>
  );

  return (
    <Screen hasTabBar header={header}>
      {account ? (
        <Columns
          left={
            <>
              {/* On a small phone, the panel would push the field under the keyboard. */}
              {(isTablet || !isKeyboardVisible) && <OwnCodePanel friendCode={account.friendCode} />}
              <AddFriendForm />
            </>
          }
          right={<FriendSections />}
        />
      ) : (
        <SignInPrompt title={t('friends.signIn.title')} message={t('friends.signIn.message')} />
      )}
    </Screen>
  );
}

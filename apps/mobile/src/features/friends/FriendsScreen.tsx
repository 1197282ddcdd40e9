import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../state';
import { Columns, IconButton, Screen, Text, useIsKeyboardVisible } from '../../ui';
import { SignInPrompt } from '../account/SignInPrompt';
import { AddFriendForm } from './AddFriendForm';
import { FriendSections } from './FriendSections';
import { OwnCodePanel } from './OwnCodePanel';

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isKeyboardVisible = useIsKeyboardVisible();

  const header = (
    <View style={styles.header}>
      <Text variant="display" role="heading">
        {t('friends.title')}
      </Text>
      <IconButton
        icon={Ban}
        accessibilityLabel={t('friends.blocked.title')}
        onPress={() => router.navigate('/blocked')}
      />
    </View>
  );

  return (
    <Screen hasTabBar header={header}>
      {account ? (
        <Columns
          left={
            <>
              {/* On a small phone, the panel would push the field under the keyboard. */}
              {!isKeyboardVisible && <OwnCodePanel friendCode={account.friendCode} />}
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

const styles = StyleSheet.create({
  header: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

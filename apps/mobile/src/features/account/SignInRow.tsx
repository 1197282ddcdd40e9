import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../state';
import { ListRow, Panel } from '../../ui';
import { openSignIn } from './openSignIn';

/** Offers sign-in to a guest, from the menu of an online table. */
export function SignInRow({ onOpen }: { onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  if (account) return null;

  return (
    <Panel>
      <ListRow
        icon={LogIn}
        label={t('account.signIn.title')}
        description={t('account.signIn.keepsSeat')}
        onPress={() => {
          onOpen();
          openSignIn();
        }}
      />
    </Panel>
  );
}

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';
import type { Relationship } from './relationship';
import type { FriendsRequest } from './useFriendsMutation';

interface FriendshipRowsProps {
  userId: string;
  relationship: Relationship;
  onSend: (request: FriendsRequest) => void;
  onRemove: () => void;
  onSignIn: () => void;
}

/** The next steps of a friendship, from wherever it stands. */
export function FriendshipRows(props: FriendshipRowsProps): ReactNode {
  const { t } = useTranslation();
  const { userId, relationship, onSend, onRemove, onSignIn } = props;
  const addFriend = (): void => onSend((api) => api.sendRequest({ userId }));
  const acceptRequest = (): void => onSend((api) => api.acceptRequest(userId));
  const deleteRequest = (): void => onSend((api) => api.deleteRequest(userId));

  switch (relationship.type) {
    case 'signedOut':
      return (
        <ListRow
          icon={LogIn}
          label={t('friends.actions.signIn')}
          description={t('account.signIn.keepsSeat')}
          onPress={onSignIn}
        />
      );
    case 'none':
      return <ListRow icon={UserPlus} label={t('friends.actions.add')} onPress={addFriend} />;
    case 'outgoing':
      return (
        <ListRow
          icon={Clock}
          label={t('friends.actions.cancel')}
          description={t('friends.actions.awaitingAnswer')}
          onPress={deleteRequest}
        />
      );
    case 'incoming':
      return (
        <>
          <ListRow icon={Check} label={t('friends.actions.accept')} onPress={acceptRequest} />
          <ListRow icon={X} label={t('friends.actions.decline')} onPress={deleteRequest} />
        </>
      );
    case 'friend':
      return <ListRow icon={UserMinus} label={t('friends.actions.remove')} onPress={onRemove} />;
    case 'blocked':
      return null;
  }
}

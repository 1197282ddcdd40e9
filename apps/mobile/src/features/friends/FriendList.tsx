import type { Friend } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, Text } from '../../ui';
import { InviteFriendButton } from '../invites/InviteFriendButton';
import { FriendRow } from './FriendRow';

interface FriendListProps {
  friends: Friend[];
  isStatusKnown: boolean;
  onSelect: (friend: Friend) => void;
}

export function FriendList({ friends, isStatusKnown, onSelect }: FriendListProps): ReactNode {
  const { t } = useTranslation();
  const onlineCount = friends.filter((friend) => friend.isOnline).length;
  if (friends.length === 0) return null;

  return (
    <Panel
      title={t('friends.list.title')}
      style={styles.panel}
      accessory={
        isStatusKnown && (
          <Text variant="caption" color="textMuted">
            {t('friends.list.onlineCount', { onlineCount, count: friends.length })}
          </Text>
        )
      }
    >
      {friends.map((friend) => (
        <FriendRow
          key={friend.id}
          friend={friend}
          isStatusKnown={isStatusKnown}
          action={<InviteFriendButton friend={friend} />}
          onPress={() => onSelect(friend)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
});

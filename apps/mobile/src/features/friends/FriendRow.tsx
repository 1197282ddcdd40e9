import type { Friend } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, useWindowLayout } from '../../ui';
import { PlayerRow, type PlayerRowProps } from './PlayerRow';

interface FriendRowProps extends Pick<PlayerRowProps, 'action' | 'onPress'> {
  friend: Friend;
  /** Pass false when the list could not be refreshed, so that no stale status is shown. */
  isStatusKnown?: boolean;
  /** Pass false to omit the head-to-head record. */
  hasRecord?: boolean;
}

/** A friend's avatar, name, online status and head-to-head record. */
export function FriendRow({
  friend,
  isStatusKnown = true,
  hasRecord = true,
  ...rowProps
}: FriendRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = isStatusKnown && friend.isOnline;
  const status = isStatusKnown ? t(isOnline ? 'friends.online' : 'friends.offline') : undefined;
  const { winCount, lossCount } = friend.headToHead;
  const recordLabel = t('friends.record.label', { winCount, lossCount });
  const score = t('friends.record.score', { winCount, lossCount });
  const isScoreInCaption = useWindowLayout().isNarrow && hasRecord;

  return (
    <PlayerRow
      player={friend}
      isOnline={isOnline}
      caption={isScoreInCaption ? [status, score].filter(Boolean).join(' · ') : status}
      captionColor={isOnline ? 'success' : 'textMuted'}
      accessibilityLabel={[friend.displayName, status, recordLabel].filter(Boolean).join(', ')}
      detail={
        hasRecord &&
        !isScoreInCaption && (
          <Text variant="heading" color={winCount > lossCount ? 'accent' : 'textSecondary'}>
            {score}
          </Text>
        )
      }
      {...rowProps}
    />
  );
}

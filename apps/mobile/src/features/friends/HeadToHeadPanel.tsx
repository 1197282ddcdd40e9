import type { Friend } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { profile } from '../../state';
import { Avatar, spacing, Text } from '../../ui';
import { MatPanel } from '../lobby/MatPanel';
import { describeStreak } from './describeStreak';

const AVATAR_SIZE = 56;

export function HeadToHeadPanel({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation();
  const { avatarId } = useSnapshot(profile);
  const { winCount, lossCount, streak } = friend.headToHead;

  return (
    <MatPanel style={styles.panel}>
      <Avatar avatarId={avatarId} size={AVATAR_SIZE} />
      <View accessible style={styles.record}>
        <Text variant="overline" color="textOnMat" align="center">
          {t('friends.record.title')}
        </Text>
        <Text variant="display">{t('friends.record.score', { winCount, lossCount })}</Text>
        <Text variant="caption" color="textOnMat" align="center">
          {describeStreak(t, streak) ?? t('friends.record.rule')}
        </Text>
      </View>
      <Avatar avatarId={friend.avatarId} size={AVATAR_SIZE} />
    </MatPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  record: { flex: 1, alignItems: 'center', gap: 2 },
});

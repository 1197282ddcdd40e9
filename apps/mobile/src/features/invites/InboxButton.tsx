import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, IconButton, radii, spacing, Text } from '../../ui';
import { listUnreadIds, useInbox } from './useInbox';

const BADGE_SIZE = 22;

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox().data;
  const noticeCount = listUnreadIds(inbox?.notices).length;
  const count = listUnreadIds(inbox?.invites).length + noticeCount;
  const unreadKey = noticeCount > 0 ? 'community.notices.unreadLabel' : 'invites.inbox.unreadLabel';

  return (
    <View>
      <IconButton
        icon={Bell}
        accessibilityLabel={count > 0 ? t(unreadKey, { count }) : t('invites.inbox.title')}
        onPress={() => router.navigate('/inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="background" style={styles.count}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  count: { fontSize: 12, lineHeight: 16 },
});

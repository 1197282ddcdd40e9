import type { QuickMatchGroup } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '../../ui';

const SECOND_MS = 1_000;

interface SearchStatusProps {
  group: QuickMatchGroup | null;
  isOffline: boolean;
}

export function SearchStatus({ group, isOffline }: SearchStatusProps): ReactNode {
  const { t } = useTranslation();

  function getMessage(): string {
    if (isOffline) return t('quickMatch.resumes');
    if (!group) return t('quickMatch.joining');
    const count = Math.ceil(group.remainingMs / SECOND_MS);
    return count > 0 ? t('quickMatch.botCountdown', { count }) : t('quickMatch.starting');
  }

  return (
    <View style={styles.status}>
      {group && !isOffline && (
        <Text variant="overline" color="accent" align="center" aria-live="polite">
          {t('lobby.seatsFilled', {
            occupiedCount: group.otherAvatarIds.length + 1,
            count: group.seatCount,
          })}
        </Text>
      )}
      <Text variant="title" role="heading" align="center">
        {t(isOffline ? 'quickMatch.paused' : 'quickMatch.searching')}
      </Text>
      <Text color="textSecondary" align="center" isTabular>
        {getMessage()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { marginVertical: 'auto', gap: spacing.xs, paddingVertical: spacing.sm },
});

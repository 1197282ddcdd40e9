import { getDailyChallenge, getWeekendChallenge } from '@card-table/progression';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../state';
import { useProgressData } from '../../state/progress';
import {
  Badge,
  Columns,
  ListRow,
  Panel,
  radii,
  Screen,
  Skeleton,
  spacing,
  TabHeader,
  Text,
} from '../../ui';
import { openSignIn } from '../account/openSignIn';
import { BadgePanel } from './BadgePanel';
import { ChallengeCard } from './ChallengeCard';
import { usePlayerClock } from './playerClock';
import { QuestPanel } from './QuestPanel';
import { SeasonCard } from './SeasonCard';
import { SyncNotice } from './SyncNotice';
import { useSyncErrorCode } from './syncState';

function GuestPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel style={styles.guestPanel}>
      <ListRow
        icon={CloudUpload}
        label={t('progress.guest.title')}
        description={t('progress.guest.message')}
        onPress={openSignIn}
      />
    </Panel>
  );
}

function ProgressSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible accessibilityLabel={t('common.loading')}>
      <Columns
        left={
          <>
            <Skeleton height={280} borderRadius={radii.panel} />
            <Skeleton height={172} />
          </>
        }
        right={
          <>
            <Skeleton height={104} />
            <Skeleton height={104} />
          </>
        }
      />
    </View>
  );
}

function ProgressSections(): ReactNode {
  const { t } = useTranslation();
  const { today } = usePlayerClock();
  const isGuest = useAccount() === null;
  return (
    <>
      {!isGuest && <SyncNotice />}
      <Columns
        left={
          <>
            <SeasonCard />
            <QuestPanel />
          </>
        }
        right={
          <>
            <ChallengeCard challenge={getDailyChallenge(today)} />
            <ChallengeCard challenge={getWeekendChallenge(today)} />
            <Text variant="caption" color="textMuted" align="center">
              {t('progress.challenge.rule')}
            </Text>
            {isGuest && <GuestPanel />}
          </>
        }
      />
      <BadgePanel />
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const { progress, serverClock } = useProgressData();
  const hasAccount = useAccount() !== null;
  const hasSyncFailed = useSyncErrorCode() !== null;
  const isLoading = hasAccount && serverClock === null && !hasSyncFailed;

  const header = (
    <TabHeader title={t('progress.title')}>
      {!isLoading && <Badge label={t('progress.totalXp', { xp: progress.xp })} tone="accent" />}
    </TabHeader>
  );
  return (
    <Screen hasTabBar header={header}>
      {isLoading ? <ProgressSkeleton /> : <ProgressSections />}
    </Screen>
  );
}

const styles = StyleSheet.create({ guestPanel: { paddingVertical: spacing.sm } });

import { getDailyChallenge, getWeekendChallenge } from '@card-table/progression';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  SkeletonGroup,
  spacing,
  TabHeader,
  Text,
} from '../../ui';
import { openSignIn } from '../account/openSignIn';
import { ProgressLinks } from '../rankings/ProgressLinks';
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
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={272} borderRadius={radii.panel} />
      <Columns left={<Skeleton height={96} />} right={<Skeleton height={96} />} />
      <Skeleton height={172} />
    </SkeletonGroup>
  );
}

function ProgressSections(): ReactNode {
  const { t } = useTranslation();
  const { today } = usePlayerClock();
  const isGuest = useAccount() === null;
  return (
    <>
      {!isGuest && <SyncNotice />}
      <SeasonCard />
      <Columns
        left={<ChallengeCard challenge={getDailyChallenge(today)} />}
        right={<ChallengeCard challenge={getWeekendChallenge(today)} />}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('progress.challenge.rule')}
      </Text>
      <Columns left={<QuestPanel />} right={<ProgressLinks />} />
      {isGuest && <GuestPanel />}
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

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  guestPanel: { paddingVertical: spacing.sm },
});

import {
  getGame,
  verifyShuffle,
  type MatchRecord,
  type ShuffleVerification,
  type ShuffleWitness,
} from '@card-table/engine';
import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api';
import {
  CloseButton,
  Columns,
  EmptyState,
  Screen,
  ScreenHeader,
  sizes,
  Skeleton,
  spacing,
  Text,
  useWindowLayout,
} from '../../ui';
import { CheckList } from './CheckList';
import { DealComparison } from './DealComparison';
import { ShuffleValues } from './ShuffleValues';
import { Verdict } from './Verdict';

const SKELETON_HEIGHT = 180;

/** What was revealed after the match, and what this phone stored during it. */
export interface ShuffleEvidence {
  record: MatchRecord;
  witness: ShuffleWitness | null;
}

interface ShuffleReportProps extends ShuffleEvidence {
  verification: ShuffleVerification;
}

function ShuffleReport({ record, witness, verification }: ShuffleReportProps): ReactNode {
  const { t } = useTranslation();
  const { deckStyle } = getGame(record.config.gameId).catalog;
  const { deals, status } = verification;
  const checks = (
    <>
      <Verdict status={status} />
      <CheckList verification={verification} />
    </>
  );
  const details = (
    <>
      {deals.length > 0 && <DealComparison deals={deals} deckStyle={deckStyle} />}
      <ShuffleValues config={record.config} witness={witness} verification={verification} />
      <Text variant="caption" color="textMuted" align="center">
        {t('fairness.limit')}
      </Text>
    </>
  );
  const { width, height } = useWindowLayout();
  if (width > height) return <Columns left={checks} right={details} />;
  return (
    <View style={styles.column}>
      {checks}
      {details}
    </View>
  );
}

interface VerifyShuffleScreenProps {
  loadEvidence: () => Promise<ShuffleEvidence>;
  onClose: () => void;
}

export function VerifyShuffleScreen({
  loadEvidence,
  onClose,
}: VerifyShuffleScreenProps): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    queryKey: ['shuffleReport', useId()],
    queryFn: async () => {
      const evidence = await loadEvidence();
      return { ...evidence, verification: verifyShuffle(evidence.record, evidence.witness) };
    },
    staleTime: Infinity,
  });

  function renderContent(): ReactNode {
    if (data) return <ShuffleReport {...data} />;
    if (error) {
      return (
        <EmptyState
          illustration={getErrorCode(error) === 'offline' ? 'offline' : 'error'}
          title={t('fairness.loadFailed')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      );
    }
    const skeleton = <Skeleton height={SKELETON_HEIGHT} />;
    return (
      <View accessible aria-busy accessibilityLabel={t('fairness.checking')}>
        <Columns left={skeleton} right={skeleton} />
      </View>
    );
  }

  const closeButton = <CloseButton onPress={onClose} />;
  return (
    <Screen header={<ScreenHeader title={t('fairness.title')} left={closeButton} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.columnWidth, alignSelf: 'center', gap: spacing.md },
});

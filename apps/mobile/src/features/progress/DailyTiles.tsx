import { getDailyChallenge, listOpenChallenges } from '@card-table/progression';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui';
import { ChallengeCard } from './ChallengeCard';
import { ChestTile } from './ChestTile';
import { usePlayerClock } from './playerClock';
import { useProgress } from './useProgress';

/** Home's chest, beside the daily challenge, or the weekend's once the daily one is done. */
export function DailyTiles(): ReactNode {
  const progress = useProgress();
  const { today } = usePlayerClock();
  const [openChallenge] = listOpenChallenges(progress, today);

  return (
    <View style={styles.row}>
      <View style={styles.chest}>
        <ChestTile />
      </View>
      <View style={styles.challenge}>
        <ChallengeCard challenge={openChallenge ?? getDailyChallenge(today)} />
      </View>
    </View>
  );
}

// The challenge spans two of the three tiles above it, and the gap between them.
const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  chest: { flexGrow: 1, flexBasis: 0 },
  challenge: { flexGrow: 2, flexBasis: spacing.sm },
});

import { getQuestState, type Quest } from '@card-table/progression';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, ProgressBar, spacing, surfaceStyle, Text, Touchable } from '../../ui';
import { CountText } from './CountText';
import { getRemainingMs, usePlayerClock } from './playerClock';
import { describeGoal, formatTimeLeft } from './progressText';
import { useProgress } from './useProgress';

const THEMES = {
  daily: { gradient: ['#4E2A6E', '#2B1B45'], textColor: '#DFC9F5', Watermark: Moon },
  weekend: { gradient: ['#84382C', '#471C26'], textColor: '#FAD5C4', Watermark: Sun },
} as const;

/** The longest word of any goal then still fits Home's card on the narrowest phone. */
const MAX_GOAL_FONT_SCALE = 1.1;

/** Leads to the game that the challenge needs, or to the catalog when any game counts. */
export function ChallengeCard({ challenge }: { challenge: Quest }): ReactNode {
  const { t } = useTranslation();
  const clock = usePlayerClock();
  const { count, isClaimed: isDone } = getQuestState(useProgress(), challenge);
  const { goal, xp } = challenge;
  const periodName = challenge.period === 'weekend' ? 'weekend' : 'daily';
  const { gradient, textColor, Watermark } = THEMES[periodName];
  const StatusIcon = isDone ? CircleCheck : Clock;
  const secondaryStyle = { color: textColor };

  const time =
    challenge.startDate > clock.today
      ? t('progress.challenge.startsFriday')
      : formatTimeLeft(t, getRemainingMs(clock, challenge.endDate));
  const text = {
    period: t(`progress.challenge.${periodName}`),
    goal: describeGoal(t, goal),
    status: isDone
      ? t('progress.challenge.done', { xp })
      : t('progress.challenge.status', { time, xp }),
  };
  const counts = { current: count, target: goal.target };
  const label = t('progress.challenge.label', text);
  const isInProgress = count > 0 && !isDone;

  return (
    <Touchable
      accessibilityLabel={
        isInProgress ? t('progress.countLabel', { name: label, ...counts }) : label
      }
      onPress={() => router.navigate(goal.gameId === null ? '/catalog' : `/games/${goal.gameId}`)}
      style={styles.card}
    >
      <LinearGradient
        colors={gradient}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.watermark}>
        <Watermark size={116} strokeWidth={1.5} color={colors.textPrimary} />
      </View>
      <Text variant="overline" style={secondaryStyle}>
        {text.period}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={MAX_GOAL_FONT_SCALE} style={styles.goal}>
        {text.goal}
      </Text>
      {isInProgress && (
        <View style={styles.row}>
          <ProgressBar fraction={count / goal.target} color={textColor} style={styles.flexible} />
          <CountText
            count={count}
            target={goal.target}
            variant="captionStrong"
            style={secondaryStyle}
          />
        </View>
      )}
      <View style={styles.row}>
        <StatusIcon size={14} color={isDone ? colors.success : textColor} />
        <Text variant="caption" style={[styles.flexible, secondaryStyle]}>
          {text.status}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaceStyle,
    flexGrow: 1,
    overflow: 'hidden',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: 14,
  },
  watermark: { position: 'absolute', right: -spacing.lg, top: -spacing.sm, opacity: 0.1 },
  goal: { fontSize: 19, lineHeight: 24 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
});

import { getGame, getItem, getSideIndex } from '@card-table/engine';
import type { PastMatch } from '@card-table/protocol';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGameText } from '../../i18n';
import {
  Badge,
  CardFan,
  Mat,
  Text,
  Touchable,
  colors,
  radii,
  sizes,
  spacing,
  useWindowLayout,
} from '../../ui';
import { getPlayerName } from '../table';
import { formatNumber } from '../table/text/formatMessage';
import { listPastPlayers } from './pastPlayers';
import { openReplay } from './ReplayButton';

const OUTCOME_TONES = {
  win: 'success',
  draw: 'neutral',
  loss: 'neutral',
  forfeit: 'neutral',
} as const;
const THUMBNAIL_CARD_COUNT = 2;
const DATE_FORMAT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

/** Two sides read as "ours – theirs"; with more, only the player's own score fits. */
function formatScores({ scores, seatIndex }: PastMatch): string {
  const sideIndex = getSideIndex(seatIndex, scores.length);
  const ownScore = formatNumber(getItem(scores, sideIndex));
  return scores.length === 2
    ? `${ownScore} – ${formatNumber(getItem(scores, 1 - sideIndex))}`
    : ownScore;
}

export function PastMatchRow({ match }: { match: PastMatch }): ReactNode {
  const { t, i18n } = useTranslation();
  const { catalog } = getGame(match.gameId);
  const name = match.customGameName ?? getGameText(match.gameId).name;
  const outcome = t(`history.outcomes.${match.outcome}`);
  const date = new Date(match.endedAt).toLocaleString(i18n.language, DATE_FORMAT);
  const players = listPastPlayers(t, match.seats);
  const otherNames = players
    .map((_player, seatIndex) => getPlayerName(t, players, seatIndex))
    .filter((_name, seatIndex) => seatIndex !== match.seatIndex);
  const { isNarrow: hasNarrowColumns, isWide } = useWindowLayout();
  const isNarrow = hasNarrowColumns && !isWide;
  const result = (
    <View style={isNarrow ? styles.resultLine : styles.result}>
      <Badge label={outcome} tone={OUTCOME_TONES[match.outcome]} />
      <Text variant="captionStrong" color="textSecondary">
        {formatScores(match)}
      </Text>
    </View>
  );

  return (
    <Touchable
      accessibilityLabel={t('history.openReplay', { name, outcome, date })}
      onPress={() => openReplay(match.id)}
      style={styles.row}
    >
      <Mat matId={catalog.mat} style={styles.thumbnail}>
        <CardFan
          cards={catalog.coverCards.slice(-THUMBNAIL_CARD_COUNT)}
          deckStyle={catalog.deckStyle}
          cardWidth={30}
          stepRatio={0.45}
          stepDegrees={12}
        />
      </Mat>
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {otherNames.join(', ')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {date}
        </Text>
        {isNarrow && result}
      </View>
      {!isNarrow && result}
      <CirclePlay size={sizes.icon} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    width: 60,
    height: 60,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
  resultLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  result: { alignItems: 'center', gap: spacing.xs },
});

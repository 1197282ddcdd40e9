import type { TableView } from '@card-table/protocol';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, colors, sizes, spacing, surfaceStyle, Text, Touchable } from '../../ui';
import { GameThumbnail } from '../catalog/GameCover';
import { formatSeatCounts } from '../catalog/seatCounts';
import { getAccessRequest, getSubjectName, type GameSubject } from '../game/gameSubject';
import { runIfUnlocked, useEntitlements } from '../shop';
import { getGameFit, getSubjectSeatCounts, isCurrentGame, type GameFit } from './gameFit';

export interface GameListProps {
  table: TableView;
  onSelect: (subject: GameSubject) => void;
}

function describeFit(t: TFunction, fit: GameFit, seatCounts: number[]): string {
  switch (fit.kind) {
    case 'fits':
      return t('catalog.playerRange', { range: formatSeatCounts(seatCounts) });
    case 'tooManyPlayers':
      return t('gameNight.changeGame.tooManyPlayers', { count: fit.count, max: fit.max });
    case 'needsPlayers':
    case 'leavesWaiting':
      return t(`gameNight.changeGame.${fit.kind}`, { count: fit.count });
  }
}

/** A game that the host can change to, or the reason why not. A locked one opens the Shop. */
export function GameOption(props: GameListProps & { subject: GameSubject }): ReactNode {
  const { table, subject, onSelect } = props;
  const { t } = useTranslation();
  const { getLockReason } = useEntitlements();
  const name = getSubjectName(subject);
  const seatCounts = getSubjectSeatCounts(subject);
  const fit = getGameFit(table, seatCounts);
  const isRuledOut = fit.kind === 'tooManyPlayers';
  const accessRequest = getAccessRequest(subject);
  const isLocked = getLockReason(accessRequest) !== null;
  const Icon = isLocked ? Lock : ChevronRight;
  const detail = describeFit(t, fit, seatCounts);
  const currentLabel = isCurrentGame(table, subject) && t('gameNight.changeGame.current');
  const lockedLabel = isLocked && !isRuledOut && t('shop.access.locked');

  return (
    <Touchable
      accessibilityLabel={name}
      accessibilityHint={[currentLabel, lockedLabel, detail].filter(Boolean).join(', ')}
      disabled={isRuledOut}
      style={styles.option}
      onPress={() => runIfUnlocked(accessRequest, () => onSelect(subject))}
    >
      <View style={isRuledOut && styles.dimmed}>
        <GameThumbnail game={subject.game} />
      </View>
      <View style={styles.labels}>
        <View style={styles.title}>
          <Text variant="heading" color={isRuledOut ? 'textMuted' : 'textPrimary'}>
            {name}
          </Text>
          {currentLabel && <Badge tone="success" label={currentLabel} />}
        </View>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      {!isRuledOut && (
        <Icon size={sizes.icon} color={isLocked ? colors.accent : colors.textMuted} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...surfaceStyle,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  dimmed: { opacity: 0.35 },
  labels: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});

import { getItem, getSeatSide, isSpectator, type MatchView } from '@card-table/engine';
import type { TFunction } from 'i18next';

import type { TablePlayer } from '../tableSession';
import { formatNumber } from '../text/formatMessage';

/** A team's score is in the header, so its seats say which team they are on. */
export function getDefaultNote(t: TFunction, view: MatchView, seatIndex: number): string {
  const { round, scores } = view;
  const sideIndex = getSeatSide(round, seatIndex);
  const count = getItem(scores, sideIndex);
  const points = t('table.points', { count, points: formatNumber(count) });
  const hasScores = round.rules.winCondition.roundCount !== 1;
  if (scores.length === round.seatCount) return hasScores ? points : '';
  if (isSpectator(round)) return t('table.team', { count: sideIndex + 1 });
  const isPartner =
    seatIndex !== round.seatIndex && sideIndex === getSeatSide(round, round.seatIndex);
  if (isPartner) return t('table.partner');
  return scores.length > 2 && hasScores ? points : '';
}

/** Returns undefined unless the player is disconnected, or a bot stands in for them. */
export function getAbsenceLabel(t: TFunction, player: TablePlayer): string | undefined {
  if (player.profile === null || (player.isConnected && player.botLevel === null)) return undefined;
  return t(player.botLevel ? 'table.botStandsIn' : 'table.disconnected');
}

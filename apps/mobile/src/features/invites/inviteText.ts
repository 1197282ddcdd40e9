import { findGame } from '@card-table/engine';
import type { Invite } from '@card-table/protocol';

import { getGameText, i18n } from '../../i18n';

const AGE_UNITS = [
  { unit: 'days', durationMs: 86_400_000 },
  { unit: 'hours', durationMs: 3_600_000 },
  { unit: 'minutes', durationMs: 60_000 },
] as const;

/** The sender's app can be newer, and have a game that this one lacks. */
export function getInviteGameName({
  gameId,
  customGameName,
}: Pick<Invite, 'gameId' | 'customGameName'>): string {
  if (customGameName !== undefined) return customGameName;
  return findGame(gameId) ? getGameText(gameId).name : i18n.t('invites.unknownGame');
}

// Hermes lacks Intl.RelativeTimeFormat.
export function formatAge(sentAt: string, now: number): string {
  const ageMs = now - Date.parse(sentAt);
  const ageUnit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!ageUnit) return i18n.t('invites.age.now');
  return i18n.t(`invites.age.${ageUnit.unit}`, { count: Math.floor(ageMs / ageUnit.durationMs) });
}

import { AVATAR_IDS, getDefaultCardBackId, type PastSeat } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import type { TablePlayer } from '../table';

export function listPastPlayers(t: TFunction, seats: readonly PastSeat[]): TablePlayer[] {
  const deletedProfile = { displayName: t('history.deletedPlayer'), avatarId: AVATAR_IDS[0] };
  return seats.map(({ profile, botLevel }) => ({
    profile: botLevel === null ? (profile ?? deletedProfile) : null,
    botLevel,
    backId: getDefaultCardBackId(profile?.avatarId ?? null),
    isConnected: true,
    isReplaceable: false,
  }));
}

import { BADGES, getBadgeCount, type BadgeId } from '@card-table/progression';
import type { ImageSourcePropType } from 'react-native';

import { badges, lockedBadges } from '../../../generated';
import { useProgress } from './useProgress';

interface BadgeStatus {
  count: number;
  target: number;
  isEarned: boolean;
  image: ImageSourcePropType;
}

export function useBadgeStatus(badgeId: BadgeId): BadgeStatus {
  const { badgeIds, counters } = useProgress();
  const isEarned = badgeIds.includes(badgeId);
  return {
    count: getBadgeCount(counters, badgeId),
    target: BADGES[badgeId].target,
    isEarned,
    image: isEarned ? badges[badgeId] : lockedBadges[badgeId],
  };
}

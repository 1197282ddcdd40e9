import type { AccessRequest } from '@card-table/protocol';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui';
import { useEntitlements } from './useEntitlements';

/** `premium` is a paid game that the player can host. */
type AccessLevel = 'free' | 'premium' | 'locked';

const BADGE_STYLES = {
  free: { tone: 'success' },
  premium: { tone: 'success', icon: Crown },
  locked: { tone: 'accent', icon: Lock },
} as const;

export function useAccessLevel(request: AccessRequest): AccessLevel {
  const { getLockReason } = useEntitlements();
  if (getLockReason(request) !== null) return 'locked';
  return request.isCommunityGame ? 'premium' : request.game.catalog.tier;
}

export function AccessBadge(request: AccessRequest): ReactNode {
  const { t } = useTranslation();
  const level = useAccessLevel(request);
  return <Badge label={t(`shop.access.${level}`)} {...BADGE_STYLES[level]} />;
}

import {
  BADGES,
  getBadgeCount,
  getSeasonXp,
  getTierStatus,
  getTierXp,
  type CosmeticSource,
  type LocalDate,
  type Progress,
} from '@card-table/progression';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gift from 'lucide-react-native/icons/gift';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, ListRow, Panel, ProgressBar, sizes } from '../../ui';
import { usePlayerClock } from '../progress/playerClock';
import { useProgress } from '../progress/useProgress';

interface SourceDescription {
  icon: LucideIcon;
  label: string;
  description: string;
  /** The player's progress from 0 to 1, for a source that has any. */
  fraction?: number;
}

function describeSource(
  t: TFunction,
  source: CosmeticSource,
  progress: Progress,
  today: LocalDate,
): SourceDescription {
  switch (source.kind) {
    case 'starter':
    case 'chest':
      return {
        icon: source.kind === 'chest' ? Gift : Sparkles,
        label: t(`collection.sources.${source.kind}.title`),
        description: t(`collection.sources.${source.kind}.detail`),
      };
    case 'tier': {
      const seasonXp = getSeasonXp(progress, today);
      return {
        icon: Trophy,
        label: t('collection.sources.tier.title', { tier: source.tier }),
        description: t('collection.sources.tier.detail', { tier: getTierStatus(seasonXp).tier }),
        fraction: seasonXp / getTierXp(source.tier),
      };
    }
    case 'badge': {
      const { badgeId } = source;
      const { target } = BADGES[badgeId];
      return {
        icon: Award,
        label: t('collection.sources.badge.title', { name: t(`progress.badges.${badgeId}.name`) }),
        description: t(`progress.badges.${badgeId}.goal`, { target }),
        fraction: getBadgeCount(progress.counters, badgeId) / target,
      };
    }
  }
}

interface SourcePanelProps {
  source: CosmeticSource;
  isOwned: boolean;
}

/** Says how a cosmetic is earned, and how far the player is from it. */
export function SourcePanel({ source, isOwned }: SourcePanelProps): ReactNode {
  const { t } = useTranslation();
  const { fraction, ...row } = describeSource(t, source, useProgress(), usePlayerClock().today);
  const ownedMark = (
    <View accessible role="img" aria-label={t('collection.statuses.owned')}>
      <CircleCheck size={sizes.icon} color={colors.success} />
    </View>
  );
  return (
    <Panel>
      <ListRow {...row} accessory={isOwned && ownedMark} />
      {!isOwned && fraction !== undefined && <ProgressBar fraction={fraction} />}
    </Panel>
  );
}

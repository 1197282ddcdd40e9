import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui';
import type { MyGame } from './myGame';

const BADGE_STYLES = {
  unsaved: { tone: 'neutral', icon: Pencil },
  draft: { tone: 'neutral', icon: Pencil },
  pending: { tone: 'accent', icon: Hourglass },
  published: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
  hidden: { tone: 'danger', icon: EyeOff },
} as const;

export function StatusBadge({ status }: Pick<MyGame, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`myGames.statuses.${status}`)} {...BADGE_STYLES[status]} />;
}

import type { CheckStatus } from '@card-table/engine';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import X from 'lucide-react-native/icons/x';

import { colors, matColors } from '../../ui';

interface StatusStyle {
  color: string;
  tint: string;
  /** Radial gradient stops behind the verdict. */
  gradient: readonly string[];
  checkIcon: LucideIcon;
  verdictIcon: LucideIcon;
}

export const STATUS_STYLES: Record<CheckStatus, StatusStyle> = {
  passed: {
    color: colors.success,
    tint: colors.successTint,
    gradient: matColors.green,
    checkIcon: Check,
    verdictIcon: ShieldCheck,
  },
  failed: {
    color: colors.danger,
    tint: colors.dangerTint,
    gradient: matColors.wine,
    checkIcon: X,
    verdictIcon: ShieldX,
  },
  unavailable: {
    color: colors.accent,
    tint: colors.accentTint,
    gradient: ['#5A4818', '#3A3013', '#221E0E'],
    checkIcon: Minus,
    verdictIcon: ShieldAlert,
  },
};

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../ui';
import type { PurchaseOutcome } from './purchaseFlow';
import type { StorePrices } from './usePrices';

const NOTICE_STYLES = {
  pending: { icon: Hourglass, tone: 'accent' },
  unconfirmed: { icon: Hourglass, tone: 'accent' },
  cancelled: { icon: Info, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'danger' },
  offline: { icon: CloudOff, tone: 'danger' },
  down: { icon: Store, tone: 'danger' },
} as const;

interface StoreNoticeProps {
  kind: keyof typeof NOTICE_STYLES;
  onRetry?: () => void;
}

function StoreNotice({ kind, onRetry }: StoreNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      {...NOTICE_STYLES[kind]}
      title={t(`shop.notices.${kind}.title`)}
      message={t(`shop.notices.${kind}.message`)}
      onRetry={onRetry}
    />
  );
}

/** Says why a purchase has not unlocked its item, also to a screen reader. */
export function OutcomeNotice({
  outcome,
}: {
  outcome: Exclude<PurchaseOutcome, 'purchased'>;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(`shop.notices.${outcome}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return <StoreNotice kind={outcome} />;
}

/** Says why nothing can be bought, when that is so. */
export function AvailabilityNotice({ prices }: { prices: StorePrices }): ReactNode {
  const { status, retry } = prices;
  return (
    (status === 'offline' || status === 'down') && <StoreNotice kind={status} onRetry={retry} />
  );
}

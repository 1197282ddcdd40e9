import type { ModeratedGame } from '@card-table/protocol';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui';
import { Fact } from '../catalog/GameFacts';
import { formatAge } from '../invites/inviteText';

export function QueueBadges({ entry, now }: { entry: ModeratedGame; now: number }): ReactNode {
  const { t } = useTranslation();
  switch (entry.status) {
    case 'pending':
      return (
        <>
          <Fact icon={Clock} label={formatAge(entry.submittedAt, now)} />
          {entry.isUpdate && <Badge label={t('moderation.statuses.update')} tone="accent" />}
        </>
      );
    case 'published':
      return <Badge label={t('moderation.statuses.published')} tone="success" />;
    case 'hidden':
      return <Badge label={t('moderation.statuses.hidden')} tone="danger" icon={EyeOff} />;
  }
}

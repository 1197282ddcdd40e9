import { PLAYER_REPORT_REASONS, type Player } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriendsApi } from './friendsApi';
import { ReportFormSheet } from './ReportFormSheet';

export function ReportSheet({
  player,
  onClose,
}: {
  player: Player;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const api = useFriendsApi();
  const name = player.displayName;

  return (
    <ReportFormSheet
      title={t('friends.report.title', { name })}
      subtitle={t('friends.report.subtitle')}
      sentMessage={t('friends.report.sent.message', { name })}
      reasons={PLAYER_REPORT_REASONS.map((value) => ({
        value,
        label: t(`friends.report.reasons.${value}`),
      }))}
      sendReport={(report) => api.reportPlayer({ ...report, userId: player.id })}
      onClose={onClose}
    />
  );
}

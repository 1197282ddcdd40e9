import { GAME_REPORT_REASONS, type CommunityGame } from '@card-table/protocol';
import { useQueryClient } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api';
import { IconButton, showToast } from '../../ui';
import { ReportFormSheet } from '../friends/ReportFormSheet';
import { COMMUNITY_PATH, refreshCommunityQueries, useCommunityGame } from './communityQueries';

type ButtonVariant = 'plain' | 'surface' | 'onMat';

interface ReportButtonProps {
  game: CommunityGame;
  variant: ButtonVariant;
  onReport: (game: CommunityGame) => void;
}

export function ReportButton({ game, variant, onReport }: ReportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { name, isReported } = game;
  const label = t(isReported ? 'community.report.reported' : 'community.report.title', { name });
  const idleColor = variant === 'plain' ? 'textMuted' : 'textPrimary';
  return (
    <IconButton
      icon={Flag}
      variant={variant}
      color={isReported ? 'danger' : idleColor}
      accessibilityLabel={label}
      onPress={() => (isReported ? showToast({ message: label }) : onReport(game))}
    />
  );
}

export function ReportGameSheet({
  game: { id, version, name },
  onClose,
}: {
  game: CommunityGame;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();

  // The report may have hidden the game, so its page refreshes only once the sheet has closed.
  function closeSheet(): void {
    refreshCommunityQueries(queryClient);
    onClose();
  }

  return (
    <ReportFormSheet
      title={t('community.report.title', { name })}
      subtitle={t('community.report.subtitle')}
      sentMessage={t('community.report.sent', { name })}
      reasons={GAME_REPORT_REASONS.map((value) => ({
        value,
        label: t(`community.report.reasons.${value}`),
      }))}
      sendReport={(report) =>
        api.request('POST', `${COMMUNITY_PATH}/${id}/reports`, { ...report, version })
      }
      onClose={closeSheet}
    />
  );
}

/** The report action of a community game's page. */
export function ReportGameButton({
  id,
  variant,
}: {
  id: string;
  variant: ButtonVariant;
}): ReactNode {
  const game = useCommunityGame(id).data?.game;
  const [isReporting, setIsReporting] = useState(false);
  if (!game || game.isOwn) return null;
  return (
    <>
      <ReportButton game={game} variant={variant} onReport={() => setIsReporting(true)} />
      {isReporting && <ReportGameSheet game={game} onClose={() => setIsReporting(false)} />}
    </>
  );
}

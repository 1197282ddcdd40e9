import type { ModeratedGame } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportList } from './ReportList';

interface GameReportsProps {
  entry: ModeratedGame;
  now: number;
  maxCount?: number;
}

export function GameReports({ entry, now, maxCount }: GameReportsProps): ReactNode {
  const { t } = useTranslation();
  const reports = entry.reports
    .slice(0, maxCount)
    .map((report) => ({ ...report, label: t(`community.report.reasons.${report.reason}`) }));
  return <ReportList reports={reports} reportCount={entry.reportCount} now={now} />;
}

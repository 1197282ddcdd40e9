import { listLeadingSides, type MatchView } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FittedText, Text } from '../../../ui';
import type { TablePlayer } from '../tableSession';
import { formatNumber } from '../text/formatMessage';
import { listSides } from '../text/playerNames';
import { ScoreTable } from './ScoreTable';

/** The width of the round numbers, as a share of the width of all the sides. */
const LABEL_SHARE = 0.13;

/** Lists the sides in the lead; none while all are level. */
export function listLeaders({ round, scores }: MatchView): number[] {
  const sideIndexes = listLeadingSides(round.rules.winCondition, scores);
  return sideIndexes.length === scores.length ? [] : sideIndexes;
}

export function RowLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

interface ScoreSheetProps {
  view: MatchView;
  players: readonly TablePlayer[];
  maxRowsHeight?: number;
}

/** Each round's points and the totals, for 2 to 10 sides. */
export function ScoreSheet({ view, players, maxRowsHeight }: ScoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { scores, roundPoints, round } = view;
  return (
    <ScoreTable
      sides={listSides(t, players, { seatIndex: round.seatIndex, sideCount: scores.length })}
      rows={roundPoints.map((points, roundIndex) => ({
        label: <RowLabel>{roundIndex + 1}</RowLabel>,
        cells: points.map(formatNumber),
      }))}
      total={{
        label: (
          <FittedText variant="caption" color="textSecondary">
            {t('table.scores.total')}
          </FittedText>
        ),
        cells: scores.map(formatNumber),
      }}
      leadingSideIndexes={listLeaders(view)}
      maxRowsHeight={maxRowsHeight}
      labelFlex={LABEL_SHARE * scores.length}
    />
  );
}

import type { StatisticsResponse } from '@card-table/protocol';
import type { ReactNode } from 'react';

import { Columns } from '../../ui';
import { GameRows } from './GameRows';
import { SummaryPanel } from './SummaryPanel';
import { WeeksChart } from './WeeksChart';

export function StatisticsReport({ overall, games }: StatisticsResponse): ReactNode {
  return (
    <Columns
      left={
        <>
          <SummaryPanel summary={overall} />
          <WeeksChart weeks={overall.weeks} />
        </>
      }
      right={<GameRows games={games} />}
    />
  );
}

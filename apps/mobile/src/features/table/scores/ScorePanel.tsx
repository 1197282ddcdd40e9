import type { MatchView } from '@card-table/engine';
import type { ReactNode } from 'react';

import { Panel, Text } from '../../../ui';
import { useMessageContext } from '../text/MessageText';
import { ScoreSheet } from './ScoreSheet';

/** The score sheet of a match in progress. */
export function ScorePanel({ view }: { view: MatchView }): ReactNode {
  const { t, players } = useMessageContext();
  return (
    <Panel>
      <ScoreSheet view={view} players={players} />
      {view.roundPoints.length === 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {t('table.scores.empty')}
        </Text>
      )}
    </Panel>
  );
}

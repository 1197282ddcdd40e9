import type { MatchView } from '@card-table/engine';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSizeClass, Panel, Text, useWindowLayout } from '../../ui';
import { getHostName, type TableControls } from '../lobby/lobby';
import { listWinners } from '../result/matchOutcome';
import { WinnerEmblem } from '../result/WinnerEmblem';
import { listSides, ScoreSheet, type TablePlayer, type WatchedSession } from '../table';
import { DisplayFrame, displayTextStyles } from './DisplayFrame';
import { TallyPanel } from './TallyPanel';

const SIZES = {
  compact: { emblem: 112, rowsHeight: 102 },
  phone: { emblem: 170, rowsHeight: 160 },
  tablet: { emblem: 320, rowsHeight: 220 },
};

interface DisplayResultProps {
  controls: TableControls;
  session: WatchedSession;
  left: ReactNode;
}

function getTitle(t: TFunction, view: MatchView, players: TablePlayer[]): string {
  const { scores, winningSideIndexes, round } = view;
  if (winningSideIndexes.length === scores.length) return t('result.title.draw');
  const sides = listSides(t, players, { seatIndex: round.seatIndex, sideCount: scores.length });
  const [winner, ...others] = sides.filter((side) => winningSideIndexes.includes(side.sideIndex));
  if (!winner || others.length > 0) return t('result.title.sharedLoss');
  return t('result.title.loss', { name: winner.name });
}

export function DisplayResult({ controls, session, left }: DisplayResultProps): ReactNode {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const { emblem, rowsHeight } = SIZES[getSizeClass(layout)];
  const { table } = controls;
  const { view } = session.getUpdate();
  const { players } = session.state;
  const winners = listWinners(view, players);

  const outcome = (
    <>
      <WinnerEmblem players={winners} size={emblem} isMuted={false} />
      <Text
        variant="display"
        role="heading"
        align="center"
        style={layout.isTablet && displayTextStyles.headline}
      >
        {getTitle(t, view, players)}
      </Text>
      <Text variant="heading" color="textOnMat" align="center">
        {t('gameNight.display.nextGame', { name: getHostName(table) })}
      </Text>
    </>
  );
  const scores = (
    <>
      <Panel>
        <ScoreSheet view={view} players={players} maxRowsHeight={rowsHeight} />
      </Panel>
      <TallyPanel table={table} size={layout.isTablet ? 'large' : 'regular'} />
    </>
  );

  return <DisplayFrame {...{ controls, left }} first={outcome} second={scores} />;
}

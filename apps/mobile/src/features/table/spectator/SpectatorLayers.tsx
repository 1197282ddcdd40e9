import { useState, type ReactNode } from 'react';

import { Sheet } from '../../../ui';
import { Board } from '../board/Board';
import { CardLayer } from '../cards/CardLayer';
import { createSprites } from '../layout/createSprites';
import { isLargeSeat } from '../layout/layoutSeats';
import type { TableLayout } from '../layout/layoutTable';
import { ScorePanel } from '../scores/ScorePanel';
import { Opponents } from '../seats/Opponents';
import { TableHeader } from '../TableHeader';
import type { SpectatorScene } from './useSpectatorScene';

interface SpectatorLayersProps extends SpectatorScene {
  layout: TableLayout;
  /** The header's first button. */
  left: ReactNode;
}

/** The header, the seats and the cards of a table that the viewer only watches. */
export function SpectatorLayers(props: SpectatorLayersProps): ReactNode {
  const { layout, controller, state, view, description, zones, activeSeatIndexes } = props;
  const { scene } = state;
  const [isScoreShown, setIsScoreShown] = useState(false);
  const sprites = createSprites({
    layout,
    frame: scene.frame,
    frameId: scene.id,
    seatIndex: view.round.seatIndex,
    selectedCards: [],
    pendingCards: [],
  });

  return (
    <>
      <TableHeader
        rect={layout.regions.header}
        size={isLargeSeat(layout.regions) ? 'large' : 'regular'}
        inlineSeatCount={null}
        scores={layout.pegboard?.area.scores ?? view.scores}
        roundIndex={view.round.roundIndex}
        roundCount={view.round.rules.winCondition.roundCount}
        status={description.status}
        left={props.left}
        onShowScores={() => setIsScoreShown(true)}
      />
      <Board {...{ layout, description, zones, controller }} />
      <Opponents
        {...{ layout, view, description, zones, activeSeatIndexes }}
        timer={scene.timer}
        remarks={state.remarks}
      />
      <CardLayer key={view.dealIndex} {...{ sprites, layout, controller }} notice={null} />
      {isScoreShown && (
        <Sheet
          isVisible
          title={props.messageContext.t('table.scores.title')}
          onClose={() => setIsScoreShown(false)}
        >
          <ScorePanel view={view} />
        </Sheet>
      )}
    </>
  );
}

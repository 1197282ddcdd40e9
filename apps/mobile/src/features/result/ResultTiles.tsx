import type { MatchView } from '@card-table/engine';
import type { Player } from '@card-table/protocol';
import type { ReactNode } from 'react';

import { PlayerTiles } from '../friends/PlayerTiles';
import { MatchGoals } from '../progress/MatchGoals';
import { useMatchResult } from '../progress/useMatchResult';
import { XpTile } from '../progress/XpTile';
import type { SeatedPlayer } from '../table/tableSession';
import { getOutcome } from './matchOutcome';
import { StandingTiles } from './StandingTiles';

interface ResultTilesProps {
  gameId: string;
  view: MatchView;
  matchId?: string;
  otherPlayers: SeatedPlayer[];
  onSelectPlayer: (player: Player) => void;
}

/** What the match means for the viewer: XP, head-to-head records, goals and standing. */
export function ResultTiles(props: ResultTilesProps): ReactNode {
  const { view, matchId, otherPlayers, onSelectPlayer } = props;
  const outcome = getOutcome(view);
  const isFinished = outcome !== 'abandoned';
  const result = useMatchResult(isFinished ? matchId : undefined);
  const reward = result !== 'pending' && result?.isApplied ? result.reward : null;

  return (
    <>
      <PlayerTiles
        players={otherPlayers}
        view={view}
        leadingTile={result && <XpTile result={result} />}
        onSelect={onSelectPlayer}
      />
      {reward && <MatchGoals reward={reward} />}
      {isFinished && outcome !== 'draw' && <StandingTiles view={view} gameId={props.gameId} />}
    </>
  );
}

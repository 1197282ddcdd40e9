import { getGame, resolveCustomRules } from '@card-table/engine';
import type { CustomGame } from '@card-table/protocol';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode } from 'react';

import { getErrorCode } from '../../api';
import { useCommunityGame } from '../community/communityQueries';
import { createCustomGame, type MyGame } from '../myGames/myGame';
import { useMyGame, useMyGamesSync } from '../myGames/useMyGames';
import { GameLoadError, GamePageSkeleton, GameUnavailable } from './GamePageStates';
import type { GameSubject } from './gameSubject';

interface RouteProps {
  screen: ComponentType<GameSubject>;
}

function ResolvedGame({
  screen: GameScreen,
  customGame,
  myGame,
}: RouteProps & { customGame: CustomGame; myGame: MyGame | null }): ReactNode {
  const resolution = resolveCustomRules(customGame.rules);
  if (!resolution.isValid) return <GameUnavailable reason="unsupported" />;
  const game = getGame(customGame.rules.baseGameId);
  return <GameScreen game={game} custom={{ customGame, rules: resolution.rules, myGame }} />;
}

function CommunityGameRoute({ screen, id }: RouteProps & { id: string }): ReactNode {
  // The game may be one of the player's own that this device has yet to receive.
  const sync = useMyGamesSync();
  const { data, error, isFetching, refetch } = useCommunityGame(id);

  if (getErrorCode(error) === 'customGameNotFound') {
    return sync.isFetching ? <GamePageSkeleton /> : <GameUnavailable reason="gone" />;
  }
  if (data) return <ResolvedGame screen={screen} customGame={data.game} myGame={null} />;
  if (!error || isFetching) return <GamePageSkeleton />;
  return <GameLoadError error={error} onRetry={() => void refetch()} />;
}

/** Renders `screen` for the player's own latest version of a custom game, or the published one. */
export function CustomGameRoute({ screen }: RouteProps): ReactNode {
  const { customGameId: id } = useLocalSearchParams<{ customGameId: string }>();
  const myGame = useMyGame(id);
  if (!myGame) return <CommunityGameRoute screen={screen} id={id} />;
  if (myGame.status === 'unsaved') return <Redirect href={`/editor?id=${id}`} />;

  const customGame = createCustomGame(id, myGame.content, myGame.serverGame);
  return <ResolvedGame screen={screen} customGame={customGame} myGame={myGame} />;
}

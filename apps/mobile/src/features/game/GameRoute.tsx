import { findGame } from '@card-table/engine';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFoundScreen } from '../fallback/NotFoundScreen';
import type { GameSubject } from './gameSubject';

/** Renders `screen` for the route's `gameId`, which may come from a link and be unknown. */
export function GameRoute({
  screen: GameScreen,
}: {
  screen: ComponentType<GameSubject>;
}): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const game = findGame(gameId);
  return game ? <GameScreen game={game} /> : <NotFoundScreen />;
}

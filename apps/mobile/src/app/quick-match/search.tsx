import { findGame } from '@card-table/engine';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchScreen } from '../../features/quickMatch/SearchScreen';
import { AccessGate } from '../../features/shop';

export default function SearchRoute(): ReactNode {
  const { gameId = null } = useLocalSearchParams<{ gameId?: string }>();
  const game = gameId === null ? undefined : findGame(gameId);
  const screen = <SearchScreen key={gameId} gameId={gameId} />;
  return game ? <AccessGate game={game}>{screen}</AccessGate> : screen;
}

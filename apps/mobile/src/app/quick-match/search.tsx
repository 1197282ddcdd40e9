import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchScreen } from '../../features/quickMatch/SearchScreen';

export default function SearchRoute(): ReactNode {
  const { gameId = null } = useLocalSearchParams<{ gameId?: string }>();
  return <SearchScreen key={gameId} gameId={gameId} />;
}

import type { ReactNode } from 'react';

import { MyGamesScreen } from '../features/myGames/MyGamesScreen';

export default function MyGamesRoute(): ReactNode {
  return <MyGamesScreen />;
}

import type { ReactNode } from 'react';

import { GameRoute } from '../../../features/game/GameRoute';
import { GameScreen } from '../../../features/game/GameScreen';

export default function GamePageRoute(): ReactNode {
  return <GameRoute screen={GameScreen} />;
}

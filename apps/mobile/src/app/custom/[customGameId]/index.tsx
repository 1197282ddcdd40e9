import type { ReactNode } from 'react';

import { CustomGameRoute } from '../../../features/game/CustomGameRoute';
import { GameScreen } from '../../../features/game/GameScreen';

export default function CustomGamePageRoute(): ReactNode {
  return <CustomGameRoute screen={GameScreen} />;
}

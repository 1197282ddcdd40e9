import type { ReactNode } from 'react';

import { GameRoute } from '../../../features/game/GameRoute';
import { CreateTableScreen } from '../../../features/setup/CreateTableScreen';

export default function CreateTableRoute(): ReactNode {
  return <GameRoute screen={CreateTableScreen} />;
}

import type { ReactNode } from 'react';

import { CustomGameRoute } from '../../../features/game/CustomGameRoute';
import { CreateTableScreen } from '../../../features/setup/CreateTableScreen';

export default function CustomCreateTableRoute(): ReactNode {
  return <CustomGameRoute screen={CreateTableScreen} />;
}

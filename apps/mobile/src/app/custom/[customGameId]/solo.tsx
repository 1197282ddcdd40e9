import type { ReactNode } from 'react';

import { CustomGameRoute } from '../../../features/game/CustomGameRoute';
import { SoloSetupScreen } from '../../../features/setup/SoloSetupScreen';

export default function CustomSoloSetupRoute(): ReactNode {
  return <CustomGameRoute screen={SoloSetupScreen} />;
}

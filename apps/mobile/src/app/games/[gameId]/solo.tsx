import type { ReactNode } from 'react';

import { GameRoute } from '../../../features/game/GameRoute';
import { SoloSetupScreen } from '../../../features/setup/SoloSetupScreen';

export default function SoloSetupRoute(): ReactNode {
  return <GameRoute screen={SoloSetupScreen} />;
}

import type { Game } from '@card-table/engine';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Mat } from '../../ui';
import { useDesigns } from './useDesigns';

/** The viewer's equipped mat, or else the mat of `game`. */
export function OwnMat({ game, ...viewProps }: ViewProps & { game: Game }): ReactNode {
  return <Mat matId={useDesigns().mat ?? game.catalog.mat} {...viewProps} />;
}

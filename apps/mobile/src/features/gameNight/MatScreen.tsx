import type { Game } from '@card-table/engine';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../ui';
import { OwnMat } from '../collection/OwnMat';

const MAX_CONTENT_WIDTH = 1200;

type MatScreenProps = Omit<ComponentProps<typeof Screen>, 'background' | 'footer'> & { game: Game };

/** A menu screen on the mat that the table uses. */
export function MatScreen({ game, ...screenProps }: MatScreenProps): ReactNode {
  return (
    <Screen
      {...screenProps}
      maxContentWidth={MAX_CONTENT_WIDTH}
      background={<OwnMat game={game} style={StyleSheet.absoluteFill} />}
    />
  );
}

import { GAMES } from '@card-table/engine';
import { screen } from '@testing-library/react-native';

import { getShortestLength } from '../../../../../packages/engine/test/simulateMatch';
import { findSoloMatch } from '../../../test/soloMatch';
import { openSoloMatch, playSoloMatchByTapping } from '../../../test/tableDriver';

test.each(GAMES.map((game) => [game.id, game]))(
  '%s is played to its end by tapping the controls',
  async (_gameId, game) => {
    await openSoloMatch(findSoloMatch(game, () => true, { options: getShortestLength(game) }));

    await playSoloMatchByTapping();

    expect(await screen.findByRole('button', { name: 'Rematch' })).toBeOnTheScreen();
  },
);

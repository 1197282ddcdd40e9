// Usage: npm run fit:weights -- --game ID [--matches N]
// Prints new `CARD_WEIGHTS` for the game, fitted on N random deals.
import { createRange } from '@card-table/engine';

import { exitWithError, parseGameArguments } from '../parseGameArguments';
import { fitRidgeWeights } from './fitRidgeWeights';
import { RATED_GAMES } from './ratedGames';
import { sampleTurns } from './sampleTurns';

const { game, matchCount } = parseGameArguments();
const gameIds = RATED_GAMES.map((entry) => entry.game.id).join(', ');
const ratedGame =
  RATED_GAMES.find((entry) => entry.game.id === game.id) ??
  exitWithError(`--game must be one of: ${gameIds}`);

const turns = createRange(matchCount).flatMap(() => sampleTurns(ratedGame));
const names = new Set<string>();
for (const { features } of turns.flatMap((turn) => turn.outcomes)) {
  for (const name in features) names.add(name);
}
const sortedNames = [...names].sort();
const roleCount = new Set(turns.map((turn) => turn.roleIndex)).size;
const weightsByRole = createRange(roleCount).map((roleIndex) =>
  fitRidgeWeights(
    turns.filter((turn) => turn.roleIndex === roleIndex).map((turn) => turn.outcomes),
    sortedNames,
  ),
);
sortedNames.forEach((name, index) => {
  const row = weightsByRole.map((weights) => Number(weights[index]?.toFixed(2)));
  console.log(`  ${name}: [${row.join(', ')}],`);
});

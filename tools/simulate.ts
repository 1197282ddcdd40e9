// Usage: npm run simulate -- --game ID --matches N [--option ID=VALUE ...]
import { randomInt } from 'node:crypto';
import { MAX_MOVE_COUNT, type Game, type OptionSelection } from '@card-table/engine';
import { createTestConfig, simulateMatch } from '../packages/engine/test/simulateMatch';
import { MAX_SEED_NUMBER, parseGameArguments } from './parseGameArguments';

/** Returns the number of moves, or null if the match threw or ran into the move cap. */
function runMatch(game: Game, seatCount: number, options: OptionSelection): number | null {
  const seedNumber = randomInt(MAX_SEED_NUMBER);
  const config = createTestConfig(game, { seatCount, options, seedNumber });
  let moveCount = 0;
  try {
    for (const step of simulateMatch(config, { botSeed: seedNumber })) moveCount = step.match.seq;
    if (moveCount < MAX_MOVE_COUNT) return moveCount;
    console.error(`seedNumber ${seedNumber} with seatCount ${seatCount} reached the move cap`);
  } catch (error) {
    console.error(`seedNumber ${seedNumber} with seatCount ${seatCount} failed:`, error);
  }
  return null;
}

const { game, matchCount, options, seatCounts } = parseGameArguments();
let finishedMatchCount = 0;

seatCounts.forEach((seatCount, seatCountIndex) => {
  const moveCounts: number[] = [];
  for (let index = seatCountIndex; index < matchCount; index += seatCounts.length) {
    const moveCount = runMatch(game, seatCount, options);
    if (moveCount !== null) moveCounts.push(moveCount);
  }
  finishedMatchCount += moveCounts.length;
  const longest = Math.max(0, ...moveCounts);
  console.log(`${seatCount} seats: ${moveCounts.length} finished, longest ${longest} moves`);
});

console.log(JSON.stringify({ gameId: game.id, matchCount, finishedMatchCount }));
process.exitCode = finishedMatchCount === matchCount ? 0 : 1;

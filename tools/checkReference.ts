// Usage: npm run check:reference -- FILE...
// Replays records of independent implementations through the engine; see docs/testing.md.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import * as checkers from './reference/allCheckers';

const MAX_REPORTED_FAILURE_COUNT = 20;

const checkersByGame = new Map(Object.values(checkers).map((checker) => [checker.game, checker]));
const headerSchema = z.object({ game: z.string() });

/** A `.jsonl` file holds one record on each line, and any other file a single record. */
function listRecordTexts(path: string): string[] {
  const text = readFileSync(path, 'utf8');
  return path.endsWith('.jsonl') ? text.split('\n') : [text];
}

function checkRecord(text: string): void {
  const record: unknown = JSON.parse(text);
  const { game } = headerSchema.parse(record);
  const checker = checkersByGame.get(game);
  if (!checker) throw new Error(`no checker exists for game "${game}"`);
  checker.check(record);
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run check:reference -- FILE...');
  process.exit(2);
}

let passedCount = 0;
let failedCount = 0;
for (const path of paths) {
  for (const [lineIndex, text] of listRecordTexts(path).entries()) {
    if (text.trim() === '') continue;
    try {
      checkRecord(text);
      passedCount += 1;
    } catch (error) {
      failedCount += 1;
      if (failedCount <= MAX_REPORTED_FAILURE_COUNT) {
        console.error(`${path}:${lineIndex + 1}: ${String(error)}`);
      }
    }
  }
}

console.log(`${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 && passedCount > 0 ? 0 : 1;

// The entry point of `npm run dev:moderator`, for the database of `npm run dev`.
import { runModeratorCommand } from '../src/moderation/moderatorCommand';
import { exitWithError } from '../src/runProcess';
import { readDevEnvironment } from './devEnvironment';

runModeratorCommand(readDevEnvironment().DATABASE_URL, process.argv.slice(2)).then(
  (lines) => console.log(lines.join('\n')),
  exitWithError,
);

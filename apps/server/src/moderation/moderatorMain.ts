// The entry point of `npm run moderator`.
import { exitWithError } from '../runProcess';
import { runModeratorCommand } from './moderatorCommand';

runModeratorCommand(process.env.DATABASE_URL, process.argv.slice(2)).then(
  (lines) => console.log(lines.join('\n')),
  exitWithError,
);

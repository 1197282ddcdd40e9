// Runs a test server as a process and prints its URL. The optional argument is the JSON of its
// `ServerProcessOptions`.
import Joi from 'joi';
import { runProcess } from '../src/runProcess';
import { startTestServer, type TestServerOptions } from './testServer';

const optionsSchema = Joi.object<TestServerOptions>({
  paceScale: Joi.number(),
  playoutBudgetScale: Joi.number(),
  variables: Joi.object(),
  databaseUrl: Joi.string(),
});

runProcess(async () => {
  const server = await startTestServer(
    Joi.attempt(JSON.parse(process.argv[2] ?? '{}'), optionsSchema),
  );
  // A parent that exits without stopping this process leaves no server or database behind.
  process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  console.log(server.url);
  return server;
});

import { parseConfig } from '../src/config';
import { createServer } from '../src/createServer';
import { runProcess } from '../src/runProcess';
import { createDatabaseIfMissing } from './databaseAdmin';
import { readDevEnvironment } from './devEnvironment';
import { createDevServices } from './devServices';
import { getLanAddress } from './lanAddress';

runProcess(async () => {
  const config = parseConfig(readDevEnvironment());
  await createDatabaseIfMissing(config.databaseUrl);
  const server = await createServer(createDevServices(config, 1));
  console.log(`Card Table server: http://${getLanAddress()}:${server.port}`);
  return server;
});

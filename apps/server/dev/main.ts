import { parseConfig } from '../src/config';
import { createServer } from '../src/createServer';
import { runProcess } from '../src/runProcess';
import { createDatabaseIfMissing } from './databaseAdmin';
import { readDevEnvironment } from './devEnvironment';
import { createDevServices } from './devServices';
import { getLanAddress } from './lanAddress';
import { startSmtpListener } from './smtpListener';

runProcess(async () => {
  // The subject starts with the code. A configured SMTP_URL takes precedence.
  const smtpListener = await startSmtpListener(({ recipients, subject = '' }) =>
    console.log(`Email to ${recipients.join(', ')}: ${subject}`),
  );
  const config = parseConfig({ SMTP_URL: smtpListener.url, ...readDevEnvironment() });
  await createDatabaseIfMissing(config.databaseUrl);
  const server = await createServer(createDevServices(config, 1));
  console.log(`Card Table server: http://${getLanAddress()}:${server.port}`);
  return server;
});

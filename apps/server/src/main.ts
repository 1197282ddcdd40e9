import { parseConfig } from './config';
import { requireRandomSecret } from './configSecret';
import { createServer } from './createServer';
import { createStoreVerifiers } from './entitlements/createStoreVerifiers';
import { parseStoreConfig } from './entitlements/storeConfig';
import { createLogger } from './logging/createLogger';
import { EXPO_ORIGIN, ExpoNotifier } from './push/ExpoNotifier';
import { runProcess } from './runProcess';
import { createServices } from './services';

runProcess(async () => {
  const config = parseConfig(process.env);
  requireRandomSecret(config.sessionSecret);
  const logger = createLogger(config);
  const purchaseVerifiers = createStoreVerifiers(parseStoreConfig(process.env), config.publicUrl);
  const notifier = new ExpoNotifier({
    origin: EXPO_ORIGIN,
    accessToken: config.expoAccessToken,
    databaseUrl: config.databaseUrl,
    logger,
  });
  const server = await createServer(
    createServices(config, { logger, notifier, purchaseVerifiers }),
  );
  logger.info({ port: server.port }, 'Server listening');
  return server;
});

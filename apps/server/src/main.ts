import { parseConfig } from './config';
import { createServer } from './createServer';
import { createStoreVerifiers } from './entitlements/createStoreVerifiers';
import { parseStoreConfig } from './entitlements/storeConfig';
import { EXPO_ORIGIN, ExpoNotifier } from './push/ExpoNotifier';
import { runProcess } from './runProcess';
import { createLogger, createServices } from './services';

runProcess(async () => {
  const config = parseConfig(process.env);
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

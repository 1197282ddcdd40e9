import { parseConfig } from './config';
import { createServer } from './createServer';
import { runProcess } from './runProcess';
import { createServices } from './services';

runProcess(async () => {
  const services = createServices(parseConfig(process.env));
  const server = await createServer(services);
  services.logger.info({ port: server.port }, 'Server listening');
  return server;
});

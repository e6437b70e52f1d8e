import { parseProductionConfig } from './config.js';
import { createContext } from './context.js';
import { startServer } from './server.js';

try {
  const context = await createContext(parseProductionConfig(process.env));
  const server = await startServer(context);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await server.stop();
      context.logger.info('stopped');
    });
  }
  context.logger.info({ port: server.port }, 'listening');
} catch (error) {
  process.stderr.write(`${(error as Error).message}\n`);
  process.exit(1);
}

import { parseConfig } from './config.js';
import { createContext } from './context.js';
import { startServer } from './server.js';

try {
  const context = await createContext(parseConfig(process.env));
  const server = await startServer(context);
  context.logger.info({ port: server.port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  process.stderr.write(`${(error as Error).message}\n`);
  process.exit(1);
}

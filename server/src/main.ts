import { ConfigError, loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

try {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Ctrl-C under npm delivers the signal twice; stop() is idempotent.
    process.on(signal, () => {
      logger.info({ signal }, 'Shutting down');
      void server.stop().then(() => process.exit(0));
    });
  }
  logger.info({ port: server.port }, 'Listening');
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}

import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { Mailer } from './features/auth/mailer.js';
import type { Realtime } from './features/realtime/realtime.js';
import type { RateLimiters } from './rate-limiters.js';

/** Built once by startServer and passed to every route handler. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  platformDatabase: Database;
  mailer: Mailer;
  rateLimiters: RateLimiters;
  realtime: Realtime;
}

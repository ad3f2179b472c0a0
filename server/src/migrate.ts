import { ConfigError, loadDatabaseUrl } from './config.js';
import { isDatabaseUnavailable } from './db/errors.js';
import { migrateDatabase } from './db/migrations.js';

try {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  if (error instanceof ConfigError) {
    console.error(error.message);
  } else if (isDatabaseUnavailable(error)) {
    console.error(
      `Cannot use the database at DATABASE_URL (${String(error)}). ` +
        'Start PostgreSQL and create the database, or correct the URL.',
    );
  } else {
    throw error;
  }
  process.exitCode = 1;
}

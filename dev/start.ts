import { concurrently, type ConcurrentlyResult } from 'concurrently';

import { LAN_HOST, PORTS, URLS } from './addresses';
import { loadDemoData } from './demo/load-demo-data';
import { startDevPageServer } from './page/server';
import {
  assertServerPackagesInstalled,
  createServerEnvironment,
  migrateDatabase,
} from './stack/api-server';
import { createDatabaseIfAbsent } from './stack/database';
import { EXPO_ENVIRONMENT } from './stack/expo';
import { startMailCatcher } from './stack/mail-catcher';
import { isPortInUse, waitUntilResponding } from './stack/network';
import { DEV_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from './stack/paths';
import { createPlatformClient } from './stack/platform-client';
import { SetupError } from './stack/setup-error';

const DATABASE_NAME = 'gatepost_dev';
const API_START_TIMEOUT_MS = 90_000;
const METRO_START_TIMEOUT_MS = 600_000;

// Fixed, so that sessions survive a restart and `curl` can call the platform API.
const JWT_SECRET = 'development-jwt-secret-not-for-production';
const PLATFORM_API_KEY = 'development-platform-key-not-for-production';

async function assertPortsFree(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} is in use. Stop the program that listens on it (\`lsof -i :${port}\` names ` +
          'it), then run `npm run dev` again.',
      );
    }
  }
}

/** When one process ends, or on Ctrl-C, the others are stopped too. */
function startProcesses(serverEnvironment: NodeJS.ProcessEnv): ConcurrentlyResult {
  return concurrently(
    [
      {
        name: 'api',
        command: 'npm run --silent dev',
        cwd: SERVER_DIRECTORY,
        env: { ...serverEnvironment, CORS_ORIGINS: URLS.preview },
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${PORTS.metro}`,
        cwd: ROOT_DIRECTORY,
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: URLS.apiForPhones,
          REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST,
        },
      },
      {
        name: 'preview',
        command: `expo start --web --localhost --port ${PORTS.preview}`,
        cwd: DEV_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: URLS.devPage, BROWSER: 'none' },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'], padPrefix: true },
  );
}

/** Saving a server file restarts the API, also during the load, so a lost connection is retried. */
async function prepareApi(remainingRetryCount = 2): Promise<void> {
  try {
    await waitUntilResponding(`${URLS.api}/ready`, API_START_TIMEOUT_MS);
    await loadDemoData(createPlatformClient(URLS.api, PLATFORM_API_KEY));
  } catch (error) {
    const isConnectionError = error instanceof TypeError && error.message === 'fetch failed';
    if (!isConnectionError || remainingRetryCount === 0) throw error;
    await prepareApi(remainingRetryCount - 1);
  }
}

/** Metro bundles on the first request, so make that request before the developer opens the page. */
async function preparePreview(): Promise<void> {
  await waitUntilResponding(URLS.preview, METRO_START_TIMEOUT_MS);
  const html = await (await fetch(URLS.preview)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
  if (!bundlePath) throw new Error(`The page at ${URLS.preview} has no script element`);
  // A bundling error is not fatal: Metro prints it, and bundles again when the file is saved.
  await (await fetch(new URL(bundlePath, URLS.preview))).arrayBuffer();
}

async function announceWhenReady(): Promise<void> {
  await Promise.all([
    prepareApi(),
    preparePreview(),
    waitUntilResponding(`${URLS.metro}/status`, METRO_START_TIMEOUT_MS),
  ]);
  console.log(`
Gatepost is ready. Ctrl-C stops everything.

  Dev page          ${URLS.devPage}   <- open this one
  Browser preview   ${URLS.preview}
  API               ${URLS.api} (phones use ${URLS.apiForPhones})
  Metro for phones  ${URLS.metroForPhones}
`);
}

async function runDevelopmentStack(): Promise<void> {
  assertServerPackagesInstalled();
  await assertPortsFree();
  const databaseUrl = await createDatabaseIfAbsent(DATABASE_NAME);

  console.log('Starting Gatepost. The first start bundles the app and takes a minute or two.');
  const mailCatcher = await startMailCatcher(({ recipient, code }) =>
    console.log(`One-time code for ${recipient}: ${code}`),
  );
  const serverEnvironment = createServerEnvironment({
    port: PORTS.api,
    publicUrl: URLS.apiForPhones,
    databaseUrl,
    smtpUrl: mailCatcher.smtpUrl,
    jwtSecret: JWT_SECRET,
    platformApiKey: PLATFORM_API_KEY,
  });
  await migrateDatabase(serverEnvironment);
  await startDevPageServer(mailCatcher);

  const { commands, result } = startProcesses(serverEnvironment);
  announceWhenReady().catch((error: unknown) => {
    console.error(error);
    commands.forEach((command) => command.kill());
  });
  await result.catch(() => {
    throw new SetupError('Gatepost stopped. The output above names the cause.');
  });
}

// Exiting closes the mail catcher and the dev page, which run in this process.
runDevelopmentStack().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
  },
);

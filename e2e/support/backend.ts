import { randomBytes } from 'node:crypto';

import { createServerEnvironment, migrateDatabase } from '../../dev/stack/api-server';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/stack/database';
import { startMailCatcher, type MailCatcher } from '../../dev/stack/mail-catcher';
import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/stack/network';
import { createPlatformClient, type PlatformClient } from '../../dev/stack/platform-client';
import { startApiProcess } from './api-process';
import { startNetworkProxy, type NetworkProxy } from './network-proxy';

export interface Backend {
  /** The server's own address, which no fault of `proxy` affects. */
  apiUrl: string;
  proxy: NetworkProxy;
  mailCatcher: MailCatcher;
  platform: PlatformClient;
}

/** Runs `run` with a new database, SMTP listener, server and proxy, all on free ports. */
export async function withBackend(
  serverVariables: Record<string, string>,
  run: (backend: Backend) => Promise<void>,
): Promise<void> {
  const previewDirectory = process.env.E2E_PREVIEW_DIRECTORY;
  if (!previewDirectory) throw new Error('global-setup.ts did not set E2E_PREVIEW_DIRECTORY');

  const cleanups: (() => Promise<void>)[] = [];
  try {
    const databaseName = `gatepost_e2e_${randomBytes(6).toString('hex')}`;
    const databaseUrl = await createDatabaseIfAbsent(databaseName);
    cleanups.push(() => dropDatabase(databaseName));

    const mailCatcher = await startMailCatcher();
    cleanups.push(mailCatcher.close);

    const port = await findFreePort();
    const apiUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
    const proxy = await startNetworkProxy(previewDirectory, apiUrl);
    cleanups.push(proxy.close);

    const platformApiKey = randomBytes(32).toString('hex');
    const environment = {
      ...createServerEnvironment({
        port,
        publicUrl: proxy.url,
        databaseUrl,
        smtpUrl: mailCatcher.smtpUrl,
        jwtSecret: randomBytes(32).toString('hex'),
        platformApiKey,
      }),
      HOST: LOOPBACK_ADDRESS,
      ...serverVariables,
    };
    await migrateDatabase(environment);
    cleanups.push(await startApiProcess(apiUrl, environment));

    const platform = createPlatformClient(apiUrl, platformApiKey);
    await run({ apiUrl, proxy, mailCatcher, platform });
  } finally {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }
}

import { exec } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './paths';
import { SetupError } from './setup-error';

interface ApiServerSettings {
  port: number;
  publicUrl: string;
  databaseUrl: string;
  smtpUrl: string;
  jwtSecret: string;
  platformApiKey: string;
}

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/tsx'))) {
    throw new SetupError("The server's packages are missing. Run `npm ci --prefix server`.");
  }
}

export function createServerEnvironment(settings: ApiServerSettings): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PORT: String(settings.port),
    PUBLIC_URL: settings.publicUrl,
    DATABASE_URL: settings.databaseUrl,
    SMTP_URL: settings.smtpUrl,
    MAIL_FROM: 'Gatepost <no-reply@gatepost.test>',
    JWT_SECRET: settings.jwtSecret,
    PLATFORM_API_KEY: settings.platformApiKey,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
}

export async function migrateDatabase(serverEnvironment: NodeJS.ProcessEnv): Promise<void> {
  await promisify(exec)('npm run migrate', { cwd: SERVER_DIRECTORY, env: serverEnvironment });
}

import { randomBytes } from 'node:crypto';
import { LOOPBACK_HOST } from './loopback.js';

export const PUBLIC_URL = 'https://gatepost.test';

export type ServerEnvironment = Record<string, string> &
  Record<'DATABASE_URL' | 'JWT_SECRET' | 'PLATFORM_API_KEY', string>;

export function createSecret(): string {
  return randomBytes(24).toString('hex');
}

export function buildEnvironment(databaseUrl: string, smtpUrl: string): ServerEnvironment {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: createSecret(),
    PLATFORM_API_KEY: createSecret(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Gatepost <gatepost@gatepost.test>',
    PUBLIC_URL,
    HOST: LOOPBACK_HOST,
    PORT: '0',
  };
}

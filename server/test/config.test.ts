import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';
import { buildEnvironment } from './support/environment.js';

const environment = buildEnvironment('postgres://db.test/gatepost', 'smtp://mail.test');

describe('loadConfig', () => {
  it.each([
    'DATABASE_URL',
    'JWT_SECRET',
    'PLATFORM_API_KEY',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
  ])('has no default for %s', (name) => {
    expect(() => loadConfig({ ...environment, [name]: '' })).toThrow(`${name}: is required`);
  });

  it.each([
    ['JWT_SECRET', 'x'.repeat(31)],
    ['PLATFORM_API_KEY', 'x'.repeat(31)],
    ['DATABASE_URL', 'mysql://db.test'],
    ['SMTP_URL', 'mail.test'],
    ['PUBLIC_URL', 'gatepost.test'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', '*'],
    ['PHOTO_ORIGINS', 'file:///photos'],
    ['VERIFY_RATE_LIMIT_PER_MINUTE', '0'],
    ['REALTIME_ADAPTER', 'redis'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => loadConfig({ ...environment, [name]: value })).toThrow(`${name}:`);
  });

  it('trusts no proxy and no origin by default', () => {
    expect(loadConfig(environment)).toMatchObject({
      trustProxy: 0,
      corsOrigins: [],
      photoOrigins: [],
    });
  });

  it('reads a list of origins with spaces and trailing slashes', () => {
    const config = loadConfig({ ...environment, PHOTO_ORIGINS: 'https://a.test/, https://B.test' });

    expect(config.photoOrigins).toEqual(['https://a.test', 'https://b.test']);
  });

  it("drops PUBLIC_URL's trailing slash", () => {
    const config = loadConfig({ ...environment, PUBLIC_URL: 'https://a.test/api/' });

    expect(config.publicUrl).toBe('https://a.test/api');
  });
});

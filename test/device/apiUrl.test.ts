import { parseApiUrl } from '@/services/device/apiUrl';

it('accepts https in a release build', () => {
  expect(parseApiUrl('https://example.com/api', { isRelease: true })).toBe(
    'https://example.com/api',
  );
});

it('accepts http in a development build', () => {
  expect(parseApiUrl('http://192.168.1.20:3000', { isRelease: false })).toBe(
    'http://192.168.1.20:3000',
  );
});

it('rejects http in a release build', () => {
  expect(() => parseApiUrl('http://example.com', { isRelease: true })).toThrow('must use https');
});

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.com/', { isRelease: true })).toBe('https://example.com');
});

it.each([undefined, ''])('rejects the missing value %p', (value) => {
  expect(() => parseApiUrl(value, { isRelease: false })).toThrow('is not set');
});

it.each(['example.com', 'https://', 'https://example.com?a=1', 'https://exa mple.com'])(
  'rejects the malformed value %p',
  (value) => {
    expect(() => parseApiUrl(value, { isRelease: false })).toThrow('must be an http or https URL');
  },
);

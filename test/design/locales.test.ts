import de from '@/locales/de.json';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getKeys(messages: object) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, (text.match(/%\{\w+\}/g) ?? []).sort()]),
  );
}

describe.each(Object.entries({ es, de, fr }))('the %s locale', (_language, messages) => {
  it('has exactly the keys of English', () => {
    expect(getKeys(messages)).toEqual(getKeys(en));
  });

  it('has exactly the placeholders of English in each message', () => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no empty message', () => {
    expect(flattenMessages(messages).filter(([, text]) => text === '')).toEqual([]);
  });
});

it.each([
  ['Email or password is incorrect', en.signIn.invalidCredentials],
  ['No connection', en.common.noConnection],
  ['Sign in', en.signIn.submit],
  ['Sign out', en.signOut.submit],
  [
    'No events assigned to you. Contact your organizer.',
    `${en.events.empty} ${en.common.contactOrganizer}`,
  ],
  ['Change location', en.scanner.changeLocation],
  ['Manual entry', en.manualEntry.title],
  ['My checks', en.checks.title],
  ['Open settings', en.camera.permissionDenied.action],
  ['ALLOW', en.verdicts.ALLOW],
  ['DENY', en.verdicts.DENY],
  ['Next scan', en.result.nextScan],
  ['Cannot verify — connection lost', en.result.cannotVerify],
  ['Retry', en.result.retry],
  ['Pass not recognised', en.reasons.UNKNOWN_PASS],
  ['Pass revoked', en.reasons.REVOKED],
  ['Pass suspended', en.reasons.SUSPENDED],
  ['Pass is for another event', en.reasons.WRONG_EVENT],
  ['No access to this zone', en.reasons.WRONG_ZONE],
  ['Not valid until %{time}', en.reasons.NOT_YET_VALID],
  ['Pass expired', en.reasons.EXPIRED],
  ['Unknown pass', en.checks.unknownPass],
  ['All', en.checks.filters.all],
  ['Allow', en.checks.filters.ALLOW],
  ['Deny', en.checks.filters.DENY],
  ['Sending…', en.checks.sending],
  ['No checks yet today.', en.checks.empty.all],
])('English keeps the fixed text "%s"', (expectedText, text) => {
  expect(text).toBe(expectedText);
});

import { createTranslator } from '@/utils/i18n';
import {
  formatDenyReason,
  formatPreviousAllow,
  formatValidFromDate,
  formatVerdictAnnouncement,
} from '@/utils/verdictText';

import { buildVerdictResponse, EVENT } from '../support/builders';

const english = createTranslator('en');

it('formatDenyReason gives no reason for an ALLOW', () => {
  expect(formatDenyReason(buildVerdictResponse(), EVENT.timezone, english)).toBeNull();
});

it.each([
  ['2027-06-15T23:59:00+02:00', null],
  ['2027-06-16T00:00:00+02:00', 'Wednesday 16 June'],
])('formatValidFromDate for %s on 15 June gives %s', (validFrom, expectedDate) => {
  const response = buildVerdictResponse({ validFrom });

  expect(formatValidFromDate(response, EVENT.timezone, english)).toBe(expectedDate);
});

it.each([
  [null, null],
  ['2027-06-15T11:59:01Z', 'just now'],
  ['2027-06-15T11:59:00Z', '1 min ago'],
  ['2027-06-15T11:30:30Z', '29 min ago'],
])('formatPreviousAllow for %s at 12:00 gives %s', (previousAllowAt, expectedText) => {
  expect(formatPreviousAllow(buildVerdictResponse({ previousAllowAt }), english)).toBe(
    expectedText,
  );
});

it('formatVerdictAnnouncement puts a repeat entry before the details', () => {
  const response = buildVerdictResponse({ previousAllowAt: '2027-06-15T11:55:00Z' });

  expect(formatVerdictAnnouncement(response, EVENT.timezone, english)).toBe(
    'ALLOW. Already allowed here 5 min ago. Amara Diallo. Speaker. Opening keynote',
  );
});

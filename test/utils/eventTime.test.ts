import {
  formatEventDates,
  formatEventStatus,
  formatTime,
  formatWeekdayAndDate,
  getDayEndMs,
} from '@/utils/eventTime';
import { createTranslator } from '@/utils/i18n';

import { buildEvent } from '../support/builders';

const english = createTranslator('en');

describe('formatTime', () => {
  it.each([
    ['Europe/Berlin', '00:30'],
    ['America/Los_Angeles', '15:30'],
    ['Asia/Kolkata', '04:00'],
  ])('gives the 24-hour time in %s', (timezone, expectedTime) => {
    expect(formatTime('2027-06-15T22:30:00Z', timezone)).toBe(expectedTime);
  });

  // This reads the real date. When it fails, update moment-timezone for newer timezone data.
  it('has the daylight saving rules of next year', () => {
    const nextYear = new Date().getFullYear() + 1;

    expect(formatTime(`${nextYear}-07-01T12:00:00Z`, 'Europe/Berlin')).toBe('14:00');
    expect(formatTime(`${nextYear}-12-31T12:00:00Z`, 'Europe/Berlin')).toBe('13:00');
  });
});

describe('formatWeekdayAndDate', () => {
  it.each([
    ['en', 'Wednesday 16 June'],
    ['es', 'miércoles, 16 de junio'],
    ['de', 'Mittwoch, 16. Juni'],
    ['fr', 'mercredi 16 juin'],
  ] as const)("gives the day in the event's timezone in %s", (language, expectedDate) => {
    const translator = createTranslator(language);

    expect(formatWeekdayAndDate('2027-06-15T22:30:00Z', 'Europe/Berlin', translator)).toBe(
      expectedDate,
    );
  });
});

describe('formatEventDates', () => {
  it.each([
    ['one day', '2027-06-15T09:00+02:00', '2027-06-15T18:00+02:00', '15 Jun 2027'],
    ['an end at midnight', '2027-06-15T00:00+02:00', '2027-06-16T00:00+02:00', '15 Jun 2027'],
    ['one month', '2027-06-15T09:00+02:00', '2027-06-17T18:00+02:00', '15 – 17 Jun 2027'],
    ['one year', '2027-06-30T09:00+02:00', '2027-07-02T18:00+02:00', '30 Jun – 2 Jul 2027'],
    ['two years', '2027-12-31T20:00+01:00', '2028-01-01T04:00+01:00', '31 Dec 2027 – 1 Jan 2028'],
  ])('formats %s', (_description, startsAt, endsAt, expectedDates) => {
    expect(formatEventDates(buildEvent({ startsAt, endsAt }), english)).toBe(expectedDates);
  });

  it.each([
    ['es', '14 – 17 jun. 2027'],
    ['de', '14. – 17. Juni 2027'],
    ['fr', '14 – 17 juin 2027'],
  ] as const)('formats in %s', (language, expectedDates) => {
    expect(formatEventDates(buildEvent(), createTranslator(language))).toBe(expectedDates);
  });
});

describe('formatEventStatus', () => {
  const event = buildEvent({
    startsAt: '2027-06-15T09:00+02:00',
    endsAt: '2027-06-15T18:00+02:00',
  });

  it.each([
    ['2027-06-12T23:00+02:00', 'In 3 days'],
    ['2027-06-14T23:59+02:00', 'Tomorrow'],
    ['2027-06-15T00:00+02:00', 'Today at 09:00'],
    ['2027-06-15T09:00+02:00', 'On now'],
    ['2027-06-15T18:00+02:00', 'Ended'],
  ])('at %s is "%s"', (now, expectedStatus) => {
    expect(formatEventStatus(event, Date.parse(now), english)).toBe(expectedStatus);
  });
});

describe('getDayEndMs', () => {
  it.each([
    ['the last millisecond of a day', '2027-06-15T23:59:59.999+02:00', '2027-06-16T00:00+02:00'],
    ['midnight', '2027-06-16T00:00+02:00', '2027-06-17T00:00+02:00'],
    ['a 23-hour day', '2027-03-28T01:00+01:00', '2027-03-29T00:00+02:00'],
    ['a 25-hour day', '2027-10-31T01:00+02:00', '2027-11-01T00:00+01:00'],
  ])('gives the next midnight for %s', (_description, instant, expectedEnd) => {
    expect(getDayEndMs(instant, 'Europe/Berlin')).toBe(Date.parse(expectedEnd));
  });
});

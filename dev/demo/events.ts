import moment from 'moment-timezone';

import type { PlatformEvent, PlatformZone } from '../stack/platform-client';

export interface DemoEvent {
  event: PlatformEvent;
  zones: PlatformZone[];
  tokenPrefix: string;
  attendeeCount: number;
  /** Attendees take these in turn. */
  categories: string[];
  sessionLabels: string[];
}

/** The time `time` (HH:mm) on the day `dayOffset` days from today in `timezone`. */
export function getRelativeTime(timezone: string, dayOffset: number, time: string): string {
  return `${moment.tz(timezone).add(dayOffset, 'days').format('YYYY-MM-DD')}T${time}:00`;
}

function createSchedule(
  timezone: string,
  firstDayOffset: number,
  lastDayOffset: number,
): Pick<PlatformEvent, 'timezone' | 'startsAt' | 'endsAt'> {
  return {
    timezone,
    startsAt: getRelativeTime(timezone, firstDayOffset, '08:00'),
    endsAt: getRelativeTime(timezone, lastDayOffset, '23:00'),
  };
}

export const MAIN_GATE: PlatformZone = {
  id: 'main-gate',
  name: 'Main Gate',
  allowedCategories: ['General', 'VIP', 'Press', 'Crew'],
};

export const FESTIVAL: DemoEvent = {
  event: {
    id: 'festival',
    name: 'Harbour Lights Festival',
    venue: 'Pier 9, Lisbon',
    ...createSchedule('Europe/Lisbon', -1, 2),
  },
  zones: [
    MAIN_GATE,
    { id: 'vip-terrace', name: 'VIP Terrace', allowedCategories: ['VIP'] },
    { id: 'backstage', name: 'Backstage', allowedCategories: ['Artist', 'Crew'] },
    { id: 'press-room', name: 'Press Room', allowedCategories: ['Press'] },
  ],
  tokenPrefix: 'HLF',
  attendeeCount: 200,
  categories: ['General', 'General', 'VIP', 'General', 'Press', 'General', 'Crew'],
  sessionLabels: ['All days', 'Harbour Stage', 'Evening shows'],
};

export const SUMMIT: DemoEvent = {
  event: {
    id: 'summit',
    name: 'Northern Tech Summit',
    venue: 'Expo Hall B, Helsinki',
    ...createSchedule('Europe/Helsinki', 11, 12),
  },
  zones: [
    { id: 'entrance', name: 'North Entrance', allowedCategories: [] },
    { id: 'speaker-lounge', name: 'Speaker Lounge', allowedCategories: ['Speaker'] },
  ],
  tokenPrefix: 'NTS',
  attendeeCount: 50,
  categories: ['Delegate', 'Delegate', 'Speaker'],
  sessionLabels: ['Both days', 'Keynotes'],
};

const MARATHON: DemoEvent = {
  event: {
    id: 'marathon',
    name: 'City Marathon',
    venue: 'Riverside Park, Vienna',
    ...createSchedule('Europe/Vienna', 63, 63),
  },
  zones: [
    { id: 'start-area', name: 'Start Area', allowedCategories: ['Runner', 'Medic'] },
    { id: 'medical-tent', name: 'Medical Tent', allowedCategories: ['Medic'] },
  ],
  tokenPrefix: 'CMV',
  attendeeCount: 50,
  categories: ['Runner', 'Runner', 'Runner', 'Medic'],
  sessionLabels: ['Wave 1', 'Wave 2', 'Wave 3'],
};

export const DEMO_EVENTS = [FESTIVAL, SUMMIT, MARATHON];

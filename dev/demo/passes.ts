import { createHash } from 'node:crypto';

import type { components } from '@/types/api.generated';

import type { PlatformPass } from '../stack/platform-client';
import { FESTIVAL, getRelativeTime, SUMMIT, type DemoEvent } from './events';

export type DemoPass = Omit<PlatformPass, 'photoUrl'> & { eventId: string; hasPhoto: boolean };

/** A QR code on the dev page, with the reason that the festival's Main Gate gives for it. */
export interface FeaturedCode {
  token: string;
  /** `null` for a token that the server does not know. */
  pass: DemoPass | null;
  expectedReason: components['schemas']['Reason'];
}

export const NOT_YET_VALID_TIME = '10:00';

// The lengths are coprime, so a name repeats only after their product.
const FIRST_NAMES = (
  'Alex Noor Robin Sasha Yuki Dani Imani Luca Ari Kai Andrea Remy Jules Sol Nico Eden Ren Toni ' +
  'Micah'
).split(' ');
const LAST_NAMES = (
  'Almeida Berg Costa Dubois Eriksen Fontaine García Haddad Ito Jansen Kowalski Larsen Mensah ' +
  'Nguyen Öztürk Patel Rossi'
).split(' ');

function getCyclicItem(items: string[], index: number): string {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Derived from the name, so that a restart updates each pass instead of adding another. */
function createToken({ tokenPrefix }: DemoEvent, attendeeName: string): string {
  const digest = createHash('sha256').update(`${tokenPrefix}:${attendeeName}`).digest('hex');
  return `${tokenPrefix}-${digest.slice(0, 4)}-${digest.slice(4, 8)}`.toUpperCase();
}

function buildPass(
  demoEvent: DemoEvent,
  attendeeName: string,
  category: string,
  overrides: Partial<DemoPass> = {},
): DemoPass {
  const { event, zones, sessionLabels } = demoEvent;
  return {
    eventId: event.id,
    token: createToken(demoEvent, attendeeName),
    attendeeName,
    category,
    sessionLabel: getCyclicItem(sessionLabels, attendeeName.length),
    hasPhoto: true,
    status: 'active',
    validFrom: event.startsAt,
    validTo: event.endsAt,
    zoneIds: zones
      .filter(({ allowedCategories: allowed }) => !allowed.length || allowed.includes(category))
      .map(({ id }) => id),
    ...overrides,
  };
}

export function buildAttendeePasses(demoEvent: DemoEvent): DemoPass[] {
  return Array.from({ length: demoEvent.attendeeCount }, (_, index) => {
    const name = `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(LAST_NAMES, index)}`;
    return buildPass(demoEvent, name, getCyclicItem(demoEvent.categories, index));
  });
}

function featurePass(expectedReason: FeaturedCode['expectedReason'], pass: DemoPass): FeaturedCode {
  return { token: pass.token, pass, expectedReason };
}

const { timezone } = FESTIVAL.event;

export const FEATURED_CODES: FeaturedCode[] = [
  featurePass('OK', buildPass(FESTIVAL, 'Amara Okafor', 'VIP')),
  featurePass('OK', buildPass(FESTIVAL, 'Priya Raman', 'Press')),
  featurePass('OK', buildPass(FESTIVAL, 'Noah Becker', 'Crew')),
  featurePass('OK', buildPass(FESTIVAL, 'Jonas Lindqvist', 'General', { hasPhoto: false })),
  featurePass('WRONG_ZONE', buildPass(FESTIVAL, 'Tomás Ferreira', 'Artist')),
  featurePass('REVOKED', buildPass(FESTIVAL, 'Viktor Hale', 'General', { status: 'revoked' })),
  featurePass('SUSPENDED', buildPass(FESTIVAL, 'Lena Marsh', 'Crew', { status: 'suspended' })),
  featurePass(
    'NOT_YET_VALID',
    buildPass(FESTIVAL, 'Mei Tanaka', 'Press', {
      validFrom: getRelativeTime(timezone, 1, NOT_YET_VALID_TIME),
    }),
  ),
  featurePass(
    'EXPIRED',
    buildPass(FESTIVAL, 'Omar Siddiqui', 'General', {
      validTo: getRelativeTime(timezone, -1, '23:00'),
    }),
  ),
  featurePass('WRONG_EVENT', buildPass(SUMMIT, 'Aino Virtanen', 'Delegate')),
  { token: 'HLF-0000-0000', pass: null, expectedReason: 'UNKNOWN_PASS' },
];

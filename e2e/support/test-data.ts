import moment from 'moment-timezone';
import { randomBytes, randomUUID } from 'node:crypto';

import { createPortraitUrl } from '../../dev/demo/portrait';
import type {
  AuditCheck,
  PlatformClient,
  PlatformEvent,
  PlatformPass,
  PlatformUser,
  PlatformZone,
} from '../../dev/stack/platform-client';

export type Guard = PlatformUser & { password: string };

export const ZONE_A: PlatformZone = { id: 'zone-a', name: 'Main Gate', allowedCategories: [] };
export const ZONE_B: PlatformZone = { id: 'zone-b', name: 'VIP Terrace', allowedCategories: [] };
export const ZONE_C: PlatformZone = { id: 'zone-c', name: 'Backstage', allowedCategories: [] };

export interface TestEvent extends PlatformEvent {
  /** An empty `zoneIds` assigns every zone. */
  assignGuard(guard: Guard, zoneIds?: string[]): Promise<void>;
  /** By default an active pass for zone A, with a photo. An existing `token` updates that pass. */
  addPass(overrides?: Partial<PlatformPass>): Promise<PlatformPass>;
  /** The rows that the server holds, oldest first. */
  listChecks(): Promise<AuditCheck[]>;
}

/** A timezone that is hours away from midnight now, so that "today" cannot change in a test. */
function getDaytimeTimezone(): string {
  const utcHour = new Date().getUTCHours();
  return utcHour >= 4 && utcHour < 20 ? 'Europe/Lisbon' : 'Asia/Tokyo';
}

/** The guard has no assignment. */
export async function createGuard(
  platform: PlatformClient,
  overrides: Partial<Guard> = {},
): Promise<Guard> {
  const id = randomBytes(4).toString('hex');
  const guard = {
    id,
    email: `guard-${id}@example.com`,
    displayName: 'Sam Rivera',
    password: randomUUID(),
    active: true,
    ...overrides,
  };
  await platform.putUser(guard);
  return guard;
}

/** By default an event that is on now, with zones A, B and C. */
export async function createEvent(
  platform: PlatformClient,
  overrides: Partial<PlatformEvent> = {},
  zones = [ZONE_A, ZONE_B, ZONE_C],
): Promise<TestEvent> {
  const event = {
    id: randomUUID(),
    name: 'Harbour Lights Festival',
    venue: 'Pier 9, Lisbon',
    startsAt: moment().subtract(1, 'day').toISOString(),
    endsAt: moment().add(2, 'days').toISOString(),
    timezone: getDaytimeTimezone(),
    ...overrides,
  };
  await platform.putEvent(event, zones);

  return {
    ...event,
    assignGuard: (guard, zoneIds = []) => platform.assignGuard(event.id, guard.id, zoneIds),
    listChecks: () => platform.listChecks(event.id),
    async addPass({ attendeeName = 'Amara Okafor', ...passOverrides } = {}) {
      const pass: PlatformPass = {
        token: `PASS-${randomBytes(6).toString('hex').toUpperCase()}`,
        attendeeName,
        category: 'VIP',
        sessionLabel: 'Sunday evening',
        photoUrl: await createPortraitUrl(attendeeName),
        status: 'active',
        validFrom: event.startsAt,
        validTo: event.endsAt,
        zoneIds: [ZONE_A.id],
        ...passOverrides,
      };
      await platform.putPasses(event.id, [pass]);
      return pass;
    },
  };
}

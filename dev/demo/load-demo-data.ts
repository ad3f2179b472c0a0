import type { PlatformClient, PlatformPass } from '../stack/platform-client';
import { DEMO_EVENTS } from './events';
import { DEMO_GUARDS } from './guards';
import { buildAttendeePasses, FEATURED_CODES, type DemoPass } from './passes';
import { createPortraitUrl } from './portrait';

async function toPlatformPass({ eventId, hasPhoto, ...pass }: DemoPass): Promise<PlatformPass> {
  return { ...pass, photoUrl: hasPhoto ? await createPortraitUrl(pass.attendeeName) : null };
}

/** Every call is an upsert, so loading again moves the dates and keeps shifts and checks. */
export async function loadDemoData(platform: PlatformClient): Promise<void> {
  for (const demoEvent of DEMO_EVENTS) {
    const { event, zones } = demoEvent;
    const featuredPasses = FEATURED_CODES.flatMap(({ pass }) =>
      pass?.eventId === event.id ? [pass] : [],
    );
    const passes = [...featuredPasses, ...buildAttendeePasses(demoEvent)];

    await platform.putEvent(event, zones);
    await platform.putPasses(event.id, await Promise.all(passes.map(toPlatformPass)));
  }

  for (const { id, email, displayName, password, assignments } of DEMO_GUARDS) {
    await platform.putUser({ id, email, displayName, password, active: true });
    for (const [eventId, zoneIds] of Object.entries(assignments)) {
      await platform.assignGuard(eventId, id, zoneIds);
    }
  }
}

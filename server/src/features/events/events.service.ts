import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { assignments, events, guardZones } from '../../db/schema.js';
import type { Event, Zone } from './events.schemas.js';
import { createOutOfScopeError } from './scope.js';

/** Sorts "Gate 2" before "Gate 10". */
const zoneNameCollator = new Intl.Collator('en', { numeric: true });

export function listAssignedEvents(executor: Executor, userId: string): Promise<Event[]> {
  return executor
    .select(getTableColumns(events))
    .from(events)
    .innerJoin(assignments, eq(assignments.eventId, events.id))
    .where(and(eq(assignments.userId, userId), assignments.active))
    .orderBy(events.startsAt, events.id);
}

export async function listAssignedZones(
  executor: Executor,
  userId: string,
  eventId: string,
): Promise<Zone[]> {
  const assignedEvents = await listAssignedEvents(executor, userId);
  if (!assignedEvents.some(({ id }) => id === eventId)) throw createOutOfScopeError();

  const zones = await executor
    .select({
      id: guardZones.zoneId,
      eventId: guardZones.eventId,
      name: guardZones.name,
      allowedCategories: guardZones.allowedCategories,
    })
    .from(guardZones)
    .where(and(eq(guardZones.userId, userId), eq(guardZones.eventId, eventId)));
  return zones.toSorted((first, second) => zoneNameCollator.compare(first.name, second.name));
}

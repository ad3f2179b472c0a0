import { z } from 'zod';
import { platformIdSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { guardSession } from '../auth/authenticators.js';
import { eventListSchema, zoneListSchema } from './events.schemas.js';
import { listAssignedEvents, listAssignedZones } from './events.service.js';

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'listEvents',
    summary: 'List the events where the guard has an active assignment, by start date',
    auth: guardSession,
    request: {},
    response: eventListSchema,
    handle: async ({ principal }, { database }) => ({
      events: await listAssignedEvents(database, principal.userId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/events/{id}/zones',
    operationId: 'listZones',
    summary: 'List the zones of an event that the guard may cover, by name',
    auth: guardSession,
    request: { params: z.object({ id: platformIdSchema }) },
    response: zoneListSchema,
    problems: ['OUT_OF_SCOPE'],
    handle: async ({ principal, params }, { database }) => ({
      zones: await listAssignedZones(database, principal.userId, params.id),
    }),
  }),
];

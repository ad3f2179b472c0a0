import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { platformApiKey } from '../auth/authenticators.js';
import { listAuditChecks } from './audit.service.js';
import { eraseEvent, upsertAssignment, upsertEvent, upsertZone } from './event-sync.service.js';
import { syncPasses } from './pass-sync.service.js';
import {
  assignmentParamsSchema,
  auditPageSchema,
  auditQuerySchema,
  eventParamsSchema,
  MAX_PASS_BATCH_BYTES,
  passBatchResultSchema,
  passBatchSchema,
  platformAssignmentSchema,
  platformEventSchema,
  platformUserSchema,
  platformZoneSchema,
  userParamsSchema,
  zoneParamsSchema,
} from './platform.schemas.js';
import { revokeDevices, upsertUser } from './user-sync.service.js';

export const platformRoutes = [
  defineRoute({
    method: 'put',
    path: '/platform/users/{userId}',
    operationId: 'upsertUser',
    summary: 'Create or update a user; deactivation or new credentials end their sessions',
    auth: platformApiKey,
    request: { params: userParamsSchema, body: platformUserSchema },
    response: z.void(),
    problems: ['EMAIL_CONFLICT'],
    handle: ({ params, body }, dependencies) => upsertUser(dependencies, params.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/platform/users/{userId}/devices',
    operationId: 'revokeDevices',
    summary: "End a user's sessions, sockets and device trust after a lost phone",
    auth: platformApiKey,
    request: { params: userParamsSchema },
    response: z.void(),
    problems: ['NOT_FOUND'],
    handle: ({ params }, dependencies) => revokeDevices(dependencies, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/platform/events/{eventId}',
    operationId: 'upsertEvent',
    summary: 'Create or update an event',
    auth: platformApiKey,
    request: { params: eventParamsSchema, body: platformEventSchema },
    response: z.void(),
    handle: ({ params, body }, { platformDatabase }) =>
      upsertEvent(platformDatabase, params.eventId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/platform/events/{eventId}',
    operationId: 'eraseEvent',
    summary: 'Erase an event with its zones, assignments, passes, photos, shifts and checks',
    auth: platformApiKey,
    request: { params: eventParamsSchema },
    response: z.void(),
    handle: ({ params }, { platformDatabase }) => eraseEvent(platformDatabase, params.eventId),
  }),
  defineRoute({
    method: 'put',
    path: '/platform/events/{eventId}/zones/{zoneId}',
    operationId: 'upsertZone',
    summary: 'Create or update a zone',
    auth: platformApiKey,
    request: { params: zoneParamsSchema, body: platformZoneSchema },
    response: z.void(),
    problems: ['NOT_FOUND'],
    handle: ({ params, body }, { platformDatabase }) => upsertZone(platformDatabase, params, body),
  }),
  defineRoute({
    method: 'put',
    path: '/platform/events/{eventId}/assignments/{userId}',
    operationId: 'upsertAssignment',
    summary: "Create or update a user's staff assignment",
    auth: platformApiKey,
    request: { params: assignmentParamsSchema, body: platformAssignmentSchema },
    response: z.void(),
    problems: ['NOT_FOUND'],
    handle: ({ params, body }, { platformDatabase }) =>
      upsertAssignment(platformDatabase, params, body),
  }),
  defineRoute({
    method: 'put',
    path: '/platform/events/{eventId}/passes',
    operationId: 'syncPasses',
    summary: 'Create or update a batch of passes, all or nothing, then read their new photos',
    auth: platformApiKey,
    request: { params: eventParamsSchema, body: passBatchSchema },
    bodyLimitBytes: MAX_PASS_BATCH_BYTES,
    response: passBatchResultSchema,
    problems: ['NOT_FOUND'],
    handle: ({ params, body }, dependencies) =>
      syncPasses(dependencies, params.eventId, body.passes),
  }),
  defineRoute({
    method: 'get',
    path: '/platform/events/{eventId}/checks',
    operationId: 'listAuditChecks',
    summary: "List an event's checks in the order they were recorded",
    auth: platformApiKey,
    request: { params: eventParamsSchema, query: auditQuerySchema },
    response: auditPageSchema,
    problems: ['NOT_FOUND'],
    handle: ({ params, query }, { platformDatabase }) =>
      listAuditChecks(platformDatabase, params.eventId, query),
  }),
];

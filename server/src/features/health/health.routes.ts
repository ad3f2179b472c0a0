import { z } from 'zod';
import { sessions } from '../../db/schema.js';
import { ApiError } from '../../http/problem.js';
import { defineRoute, noAuthentication } from '../../http/route.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
const HEALTHY = { status: 'ok' } as const;

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'The process is up',
    auth: noAuthentication,
    request: {},
    response: healthSchema,
    handle: () => HEALTHY,
  }),
  defineRoute({
    method: 'get',
    path: '/ready',
    operationId: 'getReadiness',
    summary: 'The database answers and has been migrated',
    auth: noAuthentication,
    request: {},
    response: healthSchema,
    problems: ['SERVICE_UNAVAILABLE'],
    handle: async (_input, { database }) => {
      try {
        await database.select({ id: sessions.id }).from(sessions).limit(1);
        return HEALTHY;
      } catch (cause) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'The database is unreachable or not migrated', {
          cause,
        });
      }
    },
  }),
];

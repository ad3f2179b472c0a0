import { defineRoute } from '../../http/route.js';
import { guardSession, guardTokenOnly } from '../auth/authenticators.js';
import {
  checkPageSchema,
  checkQuerySchema,
  verdictResponseSchema,
  verifyRequestSchema,
} from './checks.schemas.js';
import { listTodaysChecks } from './history.service.js';
import { verifyPass } from './verify.service.js';

export const checkRoutes = [
  defineRoute({
    method: 'post',
    path: '/verify',
    operationId: 'verifyPass',
    summary: 'Decide and record a check; a repeated checkId returns the stored verdict',
    auth: guardTokenOnly,
    request: { body: verifyRequestSchema },
    response: verdictResponseSchema,
    problems: ['OUT_OF_SCOPE', 'CHECK_CONFLICT', 'RATE_LIMITED'],
    handle: ({ principal, body }, dependencies) => verifyPass(dependencies, principal, body),
  }),
  defineRoute({
    method: 'get',
    path: '/checks',
    operationId: 'listChecks',
    summary: "List the guard's checks of today in the shift's event, newest first",
    auth: guardSession,
    request: { query: checkQuerySchema },
    response: checkPageSchema,
    problems: ['OUT_OF_SCOPE'],
    handle: ({ principal, query }, { database }) =>
      listTodaysChecks(database, principal.userId, query),
  }),
];

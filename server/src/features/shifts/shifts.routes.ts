import { z } from 'zod';
import { uuidSchema } from '../../http/field-schemas.js';
import { defineRoute } from '../../http/route.js';
import { guardSession } from '../auth/authenticators.js';
import { openShiftRequestSchema, shiftSchema } from './shifts.schemas.js';
import { closeShift, openShift } from './shifts.service.js';

export const shiftRoutes = [
  defineRoute({
    method: 'post',
    path: '/shifts',
    operationId: 'openShift',
    summary: "Open a shift and close the guard's other one; idempotent by id",
    auth: guardSession,
    request: { body: openShiftRequestSchema },
    response: shiftSchema,
    problems: ['OUT_OF_SCOPE'],
    handle: ({ principal, body }, { database }) => openShift(database, principal, body),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/{id}/close',
    operationId: 'closeShift',
    summary: 'Close a shift; idempotent',
    auth: guardSession,
    request: { params: z.object({ id: uuidSchema }) },
    response: shiftSchema,
    problems: ['OUT_OF_SCOPE'],
    handle: ({ principal, params }, { database }) =>
      closeShift(database, principal.userId, params.id),
  }),
];

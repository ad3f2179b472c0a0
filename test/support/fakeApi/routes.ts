import { Router, type Request } from 'express';

import type { CheckQuery, VerdictResponse } from '@/types/api';

import type { Guard } from '../builders';
import { logIn, logOut, resendCode, confirmCode } from './auth';
import { listChecks, verifyPass } from './checks';
import type { createFaultInjector } from './faults';
import { Refusal } from './problem';
import { closeShift, listEvents, listZones, openShift } from './shifts';
import { findSessionGuard, type ApiState } from './state';

export function createRoutes(
  state: ApiState,
  wrapHandler: ReturnType<typeof createFaultInjector>['wrapHandler'],
  publishCheck: (guard: Guard, response: VerdictResponse) => void,
) {
  const router = Router();
  type Handler = Parameters<typeof wrapHandler>[0];
  const get = (path: string, handler: Handler) => router.get(path, wrapHandler(handler));
  const post = (path: string, handler: Handler) => router.post(path, wrapHandler(handler));

  function authenticate(request: Request) {
    const guard = findSessionGuard(state, getSessionToken(request));
    if (!guard) throw new Refusal('UNAUTHENTICATED');
    return guard;
  }

  get('/health', () => ({ status: 'ok' }));
  post('/auth/login', ({ body }) => logIn(state, body));
  post('/auth/code', ({ body }) => confirmCode(state, body));
  post('/auth/code/resend', ({ body }) => resendCode(state, body));
  post('/auth/logout', (request) => logOut(state, authenticate(request), getSessionToken(request)));
  get('/events', (request) => listEvents(state, authenticate(request)));
  get('/events/:id/zones', (request) =>
    listZones(state, authenticate(request), String(request.params.id)),
  );
  post('/shifts', (request) => openShift(state, authenticate(request), request.body));
  post('/shifts/:id/close', (request) =>
    closeShift(state, authenticate(request), String(request.params.id)),
  );
  get('/checks', (request) => listChecks(state, authenticate(request), parseCheckQuery(request)));
  post('/verify', (request) => {
    const guard = authenticate(request);
    const response = verifyPass(state, guard, request.body);
    publishCheck(guard, response);
    return response;
  });
  return router;
}

function getSessionToken(request: Request) {
  return request.get('Authorization')?.replace('Bearer ', '') ?? '';
}

function parseCheckQuery({ query: { shiftId, verdict, cursor, limit } }: Request): CheckQuery {
  return {
    shiftId: String(shiftId),
    verdict: verdict === 'ALLOW' || verdict === 'DENY' ? verdict : undefined,
    cursor: cursor?.toString(),
    limit: limit ? Number(limit) : undefined,
  };
}

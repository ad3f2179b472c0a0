import { z } from 'zod';
import { defineRoute, noAuthentication } from '../../http/route.js';
import {
  codeRequestSchema,
  codeResponseSchema,
  loginRequestSchema,
  loginResponseSchema,
  resendCodeRequestSchema,
} from './auth.schemas.js';
import { guardSession } from './authenticators.js';
import { confirmCode, resendCode } from './code.service.js';
import { logIn } from './login.service.js';
import { logOut } from './session.service.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Check the password, then start a session on a trusted device or mail a code',
    auth: noAuthentication,
    request: { body: loginRequestSchema },
    response: loginResponseSchema,
    problems: ['INVALID_CREDENTIALS', 'RATE_LIMITED', 'MAIL_UNAVAILABLE', 'SERVICE_UNAVAILABLE'],
    handle: ({ body, request }, dependencies) => logIn(dependencies, body, request),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'confirmCode',
    summary: 'Exchange the mailed code for a session and a device trust token',
    auth: noAuthentication,
    request: { body: codeRequestSchema },
    response: codeResponseSchema,
    problems: ['WRONG_CODE', 'CODE_EXPIRED', 'TOO_MANY_CODE_ATTEMPTS', 'SERVICE_UNAVAILABLE'],
    handle: ({ body }, dependencies) => confirmCode(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code/resend',
    operationId: 'resendCode',
    summary: 'Mail a new code that replaces the previous one',
    auth: noAuthentication,
    request: { body: resendCodeRequestSchema },
    response: z.void(),
    problems: [
      'CODE_EXPIRED',
      'RESEND_COOLDOWN',
      'RATE_LIMITED',
      'MAIL_UNAVAILABLE',
      'SERVICE_UNAVAILABLE',
    ],
    handle: ({ body }, dependencies) => resendCode(dependencies, body.deviceId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'End the session and its open shift',
    auth: guardSession,
    request: {},
    response: z.void(),
    handle: ({ principal }, dependencies) => logOut(dependencies, principal),
  }),
];

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { checkConfirmationSchema } from '../features/checks/checks.schemas.js';
import { routes } from '../routes.js';
import {
  PROBLEM_CONTENT_TYPE,
  type ProblemCode,
  problemSchema,
  STATUS_BY_PROBLEM_CODE,
} from './problem.js';
import type { Operation } from './route.js';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

export function createOpenApiDocument(): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  registry.registerComponent('securitySchemes', 'platformApiKey', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const { operation } of routes) registry.registerPath(describeOperation(operation));

  // No route returns checkConfirmationSchema: it is the payload of a socket event.
  const generator = new OpenApiGeneratorV31([...registry.definitions, checkConfirmationSchema]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Gatepost API',
      version: '1.0.0',
      description:
        'Socket.IO on the same origin takes the session token as `auth.token` and emits ' +
        '`shift:totals` (ShiftTotals) and `check:confirmed` (CheckConfirmation).',
    },
  });
}

function describeOperation(operation: Operation): RouteConfig {
  const { method, path, operationId, summary, auth } = operation;
  const { params, query, body } = operation.request;
  return {
    method,
    path,
    operationId,
    summary,
    security: auth.securityScheme ? [{ [auth.securityScheme]: [] }] : [],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: { ...describeSuccess(operation), ...describeProblems(operation) },
  };
}

function describeSuccess(operation: Operation): Record<number, ResponseConfig> {
  const { response, responseContentType } = operation;
  if (response instanceof z.ZodVoid) return { 204: { description: 'No content' } };

  const content = responseContentType
    ? { [responseContentType]: {} }
    : { 'application/json': { schema: response } };
  return { 200: { description: 'OK', content } };
}

function describeProblems(operation: Operation): Record<number, ResponseConfig> {
  const codes = new Set<ProblemCode>(operation.problems);
  if (Object.keys(operation.request).length > 0) codes.add('VALIDATION_FAILED');
  if (operation.request.body) codes.add('PAYLOAD_TOO_LARGE');
  if (operation.auth.securityScheme) codes.add('UNAUTHENTICATED').add('SERVICE_UNAVAILABLE');

  const responses: Record<number, ResponseConfig> = {};
  for (const code of codes) {
    const status = STATUS_BY_PROBLEM_CODE[code];
    responses[status] = {
      description: [...codes]
        .filter((other) => STATUS_BY_PROBLEM_CODE[other] === status)
        .join(', '),
      content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
    };
  }
  return responses;
}

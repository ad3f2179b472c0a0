import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { createValidationError, type FieldError, type ProblemCode } from './problem.js';

/** Holds the longest token even when JSON escapes each of its characters to six bytes. */
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

export interface Authenticator<Principal> {
  securityScheme?: 'sessionToken' | 'platformApiKey';
  authenticate: (request: Request, dependencies: Dependencies) => Principal | Promise<Principal>;
}

export const noAuthentication: Authenticator<null> = { authenticate: () => null };

type RequestSchemas = z.ZodRawShape & Partial<Record<'params' | 'query' | 'body', z.ZodObject>>;

export interface Operation {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/events/{eventId}/zones`. */
  path: string;
  operationId: string;
  summary: string;
  auth: Authenticator<unknown>;
  request: RequestSchemas;
  bodyLimitBytes?: number;
  /** `z.void()` stands for a 204 response. */
  response: z.ZodType;
  /** Defaults to JSON. */
  responseContentType?: 'image/jpeg';
  /** The refusals beyond those that `auth` and `request` imply. */
  problems?: ProblemCode[];
}

interface RouteDefinition<Principal, Schemas extends RequestSchemas, Result> extends Operation {
  auth: Authenticator<Principal>;
  request: Schemas;
  response: z.ZodType<Result>;
  handle: (
    input: z.output<z.ZodObject<Schemas>> & { principal: Principal; request: Request },
    dependencies: Dependencies,
  ) => NoInfer<Result> | Promise<NoInfer<Result>>;
}

export interface Route {
  operation: Operation;
  respond: (request: Request, response: Response, dependencies: Dependencies) => Promise<void>;
}

/** One definition validates the request, types the handler and describes the OpenAPI operation. */
export function defineRoute<Principal, Schemas extends RequestSchemas, Result>(
  definition: RouteDefinition<Principal, Schemas, Result>,
): Route {
  const inputSchema = z.object(definition.request) as z.ZodObject<Schemas>;
  const limit = definition.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES;
  const jsonParser: RequestHandler = express.json({ limit });
  const readJsonBody = promisify<Request, Response>(jsonParser);

  return {
    operation: definition,
    async respond(request, response, dependencies) {
      // Authentication comes first, so that an anonymous client cannot make us buffer a batch.
      const principal = await definition.auth.authenticate(request, dependencies);
      if (definition.request.body) await readJsonBody(request, response);

      const input = inputSchema.safeParse(request);
      if (!input.success) throw createValidationError(input.error.issues.map(toFieldError));

      const result = await definition.handle({ ...input.data, principal, request }, dependencies);
      const contentType = definition.responseContentType;
      if (result === undefined) response.status(204).end();
      else if (contentType) response.type(contentType).send(result);
      else response.json(result);
    },
  };
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const [location, ...fieldPath] = issue.path;
  if (fieldPath.length === 0 && location === 'body' && issue.code === 'invalid_type') {
    return { field: 'body', message: 'Must be a JSON object sent as application/json' };
  }
  return { field: z.core.toDotPath(fieldPath) || String(location), message: issue.message };
}

import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors.js';
import { ApiError, createValidationError, PROBLEM_CONTENT_TYPE } from './problem.js';

/** What Express's router and body parser throw for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }

  const apiError = toApiError(error);
  const problem = apiError.toProblem();
  const { retryAfterSeconds } = apiError.options;
  // pino-http adds response.err to the request's log line.
  if (problem.status >= 500) response.err = apiError;
  if (problem.status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);
  response.status(problem.status).type(PROBLEM_CONTENT_TYPE).json(problem);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return createValidationError([{ field: 'path', message: 'Must be percent-encoded UTF-8' }]);
  }

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.limit !== undefined) {
    return new ApiError('PAYLOAD_TOO_LARGE', `The body exceeds ${clientError.limit} bytes`);
  }
  if (clientError) {
    return createValidationError([{ field: 'body', message: 'Must be a JSON object in UTF-8' }]);
  }

  if (isDatabaseUnavailable(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database did not answer', { cause: error });
  }
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error', { cause: error });
}

import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

const problemCodeSchema = z
  .enum([
    'VALIDATION_FAILED',
    'WRONG_CODE',
    'INVALID_CREDENTIALS',
    'UNAUTHENTICATED',
    'OUT_OF_SCOPE',
    'INVALID_PHOTO_URL',
    'NOT_FOUND',
    'CHECK_CONFLICT',
    'EMAIL_CONFLICT',
    'CODE_EXPIRED',
    'PAYLOAD_TOO_LARGE',
    'TOO_MANY_CODE_ATTEMPTS',
    'RESEND_COOLDOWN',
    'RATE_LIMITED',
    'INTERNAL_ERROR',
    'MAIL_UNAVAILABLE',
    'SERVICE_UNAVAILABLE',
  ])
  .meta({ id: 'ProblemCode' });
export type ProblemCode = z.infer<typeof problemCodeSchema>;

export const STATUS_BY_PROBLEM_CODE: Record<ProblemCode, number> = {
  VALIDATION_FAILED: 400,
  WRONG_CODE: 400,
  INVALID_CREDENTIALS: 401,
  UNAUTHENTICATED: 401,
  OUT_OF_SCOPE: 403,
  INVALID_PHOTO_URL: 403,
  NOT_FOUND: 404,
  CHECK_CONFLICT: 409,
  EMAIL_CONFLICT: 409,
  CODE_EXPIRED: 410,
  PAYLOAD_TOO_LARGE: 413,
  TOO_MANY_CODE_ATTEMPTS: 429,
  RESEND_COOLDOWN: 429,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  MAIL_UNAVAILABLE: 503,
  SERVICE_UNAVAILABLE: 503,
};

const fieldErrorSchema = z.object({
  field: z.string().meta({ example: 'passes[3].validFrom' }),
  message: z.string(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: problemCodeSchema,
    errors: z.array(fieldErrorSchema).optional(),
    remainingAttempts: z.int().optional(),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document. Branch on `code`.' });
export type Problem = z.infer<typeof problemSchema>;

interface ApiErrorOptions extends ErrorOptions {
  errors?: FieldError[];
  remainingAttempts?: number;
  retryAfterSeconds?: number;
}

/** A refusal whose `detail` is safe to send to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(detail, options);
  }

  toProblem(): Problem {
    const status = STATUS_BY_PROBLEM_CODE[this.code];
    return {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? this.code,
      status,
      detail: this.message,
      code: this.code,
      errors: this.options.errors,
      remainingAttempts: this.options.remainingAttempts,
    };
  }
}

const MAX_REPORTED_FIELD_ERRORS = 50;

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const errors = fieldErrors.slice(0, MAX_REPORTED_FIELD_ERRORS);
  const fieldNames = new Set(errors.map(({ field }) => field));
  return new ApiError('VALIDATION_FAILED', `Invalid ${[...fieldNames].join(', ')}`, { errors });
}

import type { Problem, ProblemCode } from '@/types/api';

const STATUSES = {
  VALIDATION_FAILED: 400,
  WRONG_CODE: 400,
  INVALID_CREDENTIALS: 401,
  UNAUTHENTICATED: 401,
  OUT_OF_SCOPE: 403,
  CHECK_CONFLICT: 409,
  CODE_EXPIRED: 410,
  TOO_MANY_CODE_ATTEMPTS: 429,
  RESEND_COOLDOWN: 429,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  MAIL_UNAVAILABLE: 503,
  SERVICE_UNAVAILABLE: 503,
} satisfies Partial<Record<ProblemCode, number>>;

export type RefusalCode = keyof typeof STATUSES;

/** A handler throws this to answer with a problem document. */
export class Refusal extends Error {
  readonly problem: Problem;
  readonly retryAfterSeconds?: number;

  constructor(
    code: RefusalCode,
    details: { remainingAttempts?: number; retryAfterSeconds?: number } = {},
  ) {
    super(`Refused with ${code}`);
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.problem = {
      type: 'about:blank',
      title: code,
      status: STATUSES[code],
      detail: this.message,
      code,
      remainingAttempts: details.remainingAttempts,
    };
  }
}

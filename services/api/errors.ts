import type { Problem, ProblemCode } from '@/types/api';

/** Our server answered with a problem document. */
export class ProblemError extends Error {
  constructor(
    readonly problem: Problem,
    readonly retryAfterSeconds: number | null,
  ) {
    super(`Request failed with status ${problem.status} and code ${problem.code}`);
  }
}

/** A timeout, a network error, or a response from something other than our server. */
export class NoAnswerError extends Error {}

export function getProblemCode(error: unknown): ProblemCode | null {
  return error instanceof ProblemError ? error.problem.code : null;
}

export function isApiError(error: unknown): error is ProblemError | NoAnswerError {
  return error instanceof ProblemError || error instanceof NoAnswerError;
}

import { isForeignKeyViolation } from '../../db/errors.js';
import { ApiError } from '../../http/problem.js';

/** The same answer for "does not exist" and "is not yours", so that ids cannot be probed. */
export function createOutOfScopeError(): ApiError {
  return new ApiError('OUT_OF_SCOPE', "The event, zone or shift is outside the guard's assignment");
}

/** A write that passed the scope check breaks a foreign key when its event is erased meanwhile. */
export function rethrowErasureAsOutOfScope(error: unknown): never {
  throw isForeignKeyViolation(error) ? createOutOfScopeError() : error;
}

import { ApiError } from '../../http/problem.js';

/** The same answer for "does not exist" and "is not yours", so that ids cannot be probed. */
export function createOutOfScopeError(): ApiError {
  return new ApiError('OUT_OF_SCOPE', "The event, zone or shift is outside the guard's assignment");
}

import { getProblemCode, NoAnswerError } from '@/services/api/errors';
import type { ProblemCode } from '@/types/api';
import type { MessageKey } from '@/utils/i18n';

const MESSAGE_KEYS: Partial<Record<ProblemCode, MessageKey>> = {
  INVALID_CREDENTIALS: 'signIn.invalidCredentials',
  // The form has checked the format, so only an impossibly long email or password is left.
  VALIDATION_FAILED: 'signIn.invalidCredentials',
  RATE_LIMITED: 'signIn.rateLimited',
  RESEND_COOLDOWN: 'signIn.rateLimited',
  MAIL_UNAVAILABLE: 'signIn.mailUnavailable',
  TOO_MANY_CODE_ATTEMPTS: 'signIn.tooManyCodeAttempts',
  CODE_EXPIRED: 'code.expired',
};

/** Returns null for a request without an answer, which the "No connection" banner covers. */
export function getSignInErrorKey(error: unknown): MessageKey | null {
  if (!error || error instanceof NoAnswerError) return null;
  const code = getProblemCode(error);
  return (code && MESSAGE_KEYS[code]) ?? 'common.unexpectedError';
}

/** The value sets that the database enums and the API schemas share. */

export const VERDICTS = ['ALLOW', 'DENY'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const REASONS = [
  'OK',
  'UNKNOWN_PASS',
  'WRONG_EVENT',
  'REVOKED',
  'SUSPENDED',
  'NOT_YET_VALID',
  'EXPIRED',
  'WRONG_ZONE',
] as const;
export type Reason = (typeof REASONS)[number];

export const INPUT_METHODS = ['camera', 'manual'] as const;
export type InputMethod = (typeof INPUT_METHODS)[number];

export const PASS_STATUSES = ['active', 'revoked', 'suspended'] as const;
export type PassStatus = (typeof PASS_STATUSES)[number];

export const STAFF_ROLES = ['security'] as const;

import { getTableName } from 'drizzle-orm';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import { rateLimits } from './db/schema.js';
import { ApiError, type ProblemCode } from './http/problem.js';

interface Limit {
  points: number;
  /** In seconds. */
  duration: number;
}

const MINUTE_SECONDS = 60;

export const SHARED_LIMITS = {
  accountLoginFailures: { points: 10, duration: 15 * MINUTE_SECONDS },
  /** A venue's guards share one address, so 200 of them may mistype twice. */
  addressLoginFailures: { points: 500, duration: 15 * MINUTE_SECONDS },
  trustedDeviceLoginFailures: { points: 10, duration: 15 * MINUTE_SECONDS },
  /** Also bounds code guessing, since each new challenge costs a mail. */
  codeMails: { points: 10, duration: 60 * MINUTE_SECONDS },
  resendCooldown: { points: 1, duration: 30 },
} satisfies Record<string, Limit>;

type SharedLimitName = keyof typeof SHARED_LIMITS;
export type RateLimiters = Record<SharedLimitName | 'verifications', RateLimiterAbstract>;

export function createRateLimiters(config: Config, database: Database): RateLimiters {
  function createSharedLimiter(name: SharedLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...SHARED_LIMITS[name],
      keyPrefix: name,
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    accountLoginFailures: createSharedLimiter('accountLoginFailures'),
    addressLoginFailures: createSharedLimiter('addressLoginFailures'),
    trustedDeviceLoginFailures: createSharedLimiter('trustedDeviceLoginFailures'),
    codeMails: createSharedLimiter('codeMails'),
    resendCooldown: createSharedLimiter('resendCooldown'),
    // Per instance: a shared counter would add a database write to every scan.
    verifications: new RateLimiterMemory({
      points: config.verifyRateLimitPerMinute,
      duration: MINUTE_SECONDS,
    }),
  };
}

/** Throws a 429 with Retry-After when `key` has no point left. */
export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string,
  code: ProblemCode = 'RATE_LIMITED',
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(code, `Too many requests; retry after ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}

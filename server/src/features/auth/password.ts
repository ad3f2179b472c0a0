import { randomUUID } from 'node:crypto';
import { hash, parseOptions, verify } from '@node-rs/argon2';
import { limitCpuWork } from '../../cpu-budget.js';

const MAX_MEMORY_KIB = 256 * 1024;
const MAX_ITERATIONS = 10;
const MAX_LANES = 16;

export const PASSWORD_HASH_REQUIREMENT = `Must be an argon2id hash in PHC format with m <= ${MAX_MEMORY_KIB}, t <= ${MAX_ITERATIONS} and p <= ${MAX_LANES}`;

/** The library's defaults are argon2id with OWASP's parameters: 19 MiB, 2 iterations, 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return limitCpuWork(() => hash(password));
}

const decoyHash = await hashPassword(randomUUID());

/** Without a hash it verifies a decoy, so the duration does not reveal which accounts exist. */
export function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return limitCpuWork(() => verify(passwordHash ?? decoyHash, password));
}

/** The upper bounds keep one imported hash from exhausting memory at sign-in. */
export function isSupportedPasswordHash(passwordHash: string): boolean {
  if (!passwordHash.startsWith('$argon2id$')) return false;
  try {
    const { memoryCost, timeCost, parallelism } = parseOptions(passwordHash);
    return memoryCost <= MAX_MEMORY_KIB && timeCost <= MAX_ITERATIONS && parallelism <= MAX_LANES;
  } catch {
    return false;
  }
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * Connection exception, rejected login, missing database, rolled-back transaction, insufficient
 * resources, operator intervention (shutdown, statement timeout), and a read-only standby.
 */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|57|25006|25P03)/;

/** pg raises these client-side failures without a code. */
const UNAVAILABLE_MESSAGE =
  /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/;

/** The database may answer the same request later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  // Node aggregates the failures when a host name resolves to several addresses.
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  return cause instanceof Error && ('syscall' in cause || UNAVAILABLE_MESSAGE.test(cause.message));
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === '23503';
}

function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

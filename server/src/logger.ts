import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * An allowlist of properties: Drizzle's message repeats the query parameters and pg's `detail`
 * repeats the row, and both can hold attendee names.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

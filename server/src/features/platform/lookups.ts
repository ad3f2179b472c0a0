import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { events, users } from '../../db/schema.js';
import { ApiError } from '../../http/problem.js';

/** Inside a transaction, the lock keeps the event from being erased until the commit. */
export async function getEvent(
  executor: Executor,
  eventId: string,
): Promise<typeof events.$inferSelect> {
  const [event] = await executor
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .for('key share');
  if (!event) throw new ApiError('NOT_FOUND', `No event has the eventId "${eventId}"`);
  return event;
}

export async function assertUserExists(executor: Executor, userId: string): Promise<void> {
  const userCount = await executor.$count(users, eq(users.id, userId));
  if (userCount === 0) throw new ApiError('NOT_FOUND', `No user has the userId "${userId}"`);
}

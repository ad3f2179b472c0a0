import type { Event, Shift, ShiftTotals, User, Zone } from './api';

export interface Session {
  token: string;
  user: User;
  /** By the server's clock. */
  expiresAtMs: number;
}

/** An open shift with everything that the Scanner shows, so that it resumes offline. */
export interface ActiveShift extends Pick<Shift, 'id' | 'startedAt'> {
  event: Pick<Event, 'id' | 'name' | 'timezone'>;
  zone: Pick<Zone, 'id' | 'name'>;
  totals: Omit<ShiftTotals, 'shiftId'>;
}

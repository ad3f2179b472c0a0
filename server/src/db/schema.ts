import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { INPUT_METHODS, PASS_STATUSES, REASONS, STAFF_ROLES, VERDICTS } from '../domain.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const WITH_TIMEZONE = { withTimezone: true };
const CASCADE = { onDelete: 'cascade' } as const;

export const verdictEnum = pgEnum('verdict', VERDICTS);
export const reasonEnum = pgEnum('reason', REASONS);
export const inputMethodEnum = pgEnum('input_method', INPUT_METHODS);
export const passStatusEnum = pgEnum('pass_status', PASS_STATUSES);
export const staffRoleEnum = pgEnum('staff_role', STAFF_ROLES);

export const users = pgTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text(),
  active: boolean().notNull(),
  /** Rises when access is revoked, which voids the sign-ins that are under way. */
  credentialsVersion: integer().notNull().default(0),
});

export const loginChallenges = pgTable('login_challenges', {
  deviceId: uuid().primaryKey(),
  userId: text()
    .notNull()
    .references(() => users.id, CASCADE),
  credentialsVersion: integer().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(WITH_TIMEZONE).notNull(),
});

export const trustedDevices = pgTable(
  'trusted_devices',
  {
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    deviceId: uuid().notNull(),
    trustTokenHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceId] })],
);

/** Ending a session deletes its row. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** @socket.io/postgres-adapter dictates this table, for messages too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  payload: bytea().notNull(),
});

export const events = pgTable(
  'events',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    venue: text().notNull(),
    startsAt: timestamp(WITH_TIMEZONE).notNull(),
    endsAt: timestamp(WITH_TIMEZONE).notNull(),
    timezone: text().notNull(),
  },
  (table) => [check('events_period', sql`${table.startsAt} <= ${table.endsAt}`)],
);

export const zones = pgTable(
  'zones',
  {
    eventId: text()
      .notNull()
      .references(() => events.id, CASCADE),
    id: text().notNull(),
    name: text().notNull(),
    allowedCategories: text().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.id] })],
);

export const assignments = pgTable(
  'assignments',
  {
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    eventId: text()
      .notNull()
      .references(() => events.id, CASCADE),
    role: staffRoleEnum().notNull(),
    zoneIds: text().array().notNull(),
    active: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.eventId] })],
);

/** The one definition of a guard's scope: a row for each zone that the guard may cover. */
export const guardZones = pgView('guard_zones', {
  userId: text('user_id').notNull(),
  eventId: text('event_id').notNull(),
  zoneId: text('zone_id').notNull(),
  name: text().notNull(),
  allowedCategories: text('allowed_categories').array().notNull(),
}).as(sql`
  select a.user_id, z.event_id, z.id as zone_id, z.name, z.allowed_categories
  from assignments a
  join zones z on z.event_id = a.event_id
  where a.active and (cardinality(a.zone_ids) = 0 or z.id = any(a.zone_ids))
`);

export const passes = pgTable(
  'passes',
  {
    tokenHash: text().notNull(),
    eventId: text()
      .notNull()
      .references(() => events.id, CASCADE),
    attendeeName: text().notNull(),
    category: text().notNull(),
    sessionLabel: text().notNull(),
    status: passStatusEnum().notNull(),
    validFrom: timestamp(WITH_TIMEZONE).notNull(),
    validTo: timestamp(WITH_TIMEZONE).notNull(),
    zoneIds: text().array().notNull(),
    /** SHA-256 of the platform's photoUrl. */
    photoSourceHash: text(),
  },
  (table) => [
    // The hash leads, because WRONG_EVENT needs a lookup across events.
    primaryKey({ columns: [table.tokenHash, table.eventId] }),
    check('passes_period', sql`${table.validFrom} <= ${table.validTo}`),
  ],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull(),
    eventId: text().notNull(),
    sourceHash: text().notNull(),
    jpeg: bytea().notNull(),
  },
  (table) => [
    unique('photos_pass_unique').on(table.tokenHash, table.eventId),
    foreignKey({
      name: 'photos_pass_fk',
      columns: [table.tokenHash, table.eventId],
      foreignColumns: [passes.tokenHash, passes.eventId],
    }).onDelete('cascade'),
  ],
);

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    eventId: text().notNull(),
    zoneId: text().notNull(),
    startedAt: timestamp(WITH_TIMEZONE).notNull(),
    endedAt: timestamp(WITH_TIMEZONE),
    allowCount: integer().notNull().default(0),
    denyCount: integer().notNull().default(0),
  },
  (table) => [
    foreignKey({
      name: 'shifts_zone_fk',
      columns: [table.eventId, table.zoneId],
      foreignColumns: [zones.eventId, zones.id],
    }).onDelete('cascade'),
    uniqueIndex('shifts_one_open_per_user')
      .on(table.userId)
      .where(sql`${table.endedAt} is null`),
    index('shifts_session').on(table.sessionId),
    // The target of checks_shift_fk.
    unique('shifts_scope_unique').on(table.id, table.userId, table.eventId, table.zoneId),
  ],
);

/** A check copies the pass details that the guard saw, so later syncs do not rewrite history. */
export const checks = pgTable(
  'checks',
  {
    id: uuid().primaryKey(),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    shiftId: uuid().notNull(),
    userId: text().notNull(),
    eventId: text().notNull(),
    zoneId: text().notNull(),
    tokenHash: text().notNull(),
    inputMethod: inputMethodEnum().notNull(),
    scannedAt: timestamp(WITH_TIMEZONE).notNull(),
    checkedAt: timestamp(WITH_TIMEZONE).notNull(),
    verdict: verdictEnum().notNull(),
    reason: reasonEnum().notNull(),
    attendeeName: text(),
    category: text(),
    sessionLabel: text(),
    validFrom: timestamp(WITH_TIMEZONE),
    previousAllowAt: timestamp(WITH_TIMEZONE),
  },
  (table) => [
    foreignKey({
      name: 'checks_shift_fk',
      columns: [table.shiftId, table.userId, table.eventId, table.zoneId],
      foreignColumns: [shifts.id, shifts.userId, shifts.eventId, shifts.zoneId],
    }).onDelete('cascade'),
    check(
      'checks_reason_matches_verdict',
      sql`(${table.verdict} = 'ALLOW') = (${table.reason} = 'OK')`,
    ),
    index('checks_guard_history').on(table.userId, table.eventId, table.scannedAt, table.id),
    index('checks_audit_log').on(table.eventId, table.sequenceNumber),
    index('checks_previous_allow')
      .on(table.tokenHash, table.eventId, table.zoneId, table.checkedAt)
      .where(sql`${table.verdict} = 'ALLOW'`),
  ],
);

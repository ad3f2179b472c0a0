import { z } from 'zod';
import { PASS_STATUSES, STAFF_ROLES } from '../../domain.js';
import {
  createPageLimitSchema,
  emailSchema,
  labelSchema,
  MAX_TOKEN_LENGTH,
  optionalLabelSchema,
  passwordSchema,
  platformIdSchema,
} from '../../http/field-schemas.js';
import { isSupportedPasswordHash, PASSWORD_HASH_REQUIREMENT } from '../auth/password.js';
import { recordedCheckSchema } from '../checks/checks.schemas.js';
import { isIanaTimezone } from '../events/event-time.js';

export const MAX_PASS_BATCH_SIZE = 1000;
export const MAX_PASS_BATCH_BYTES = 20 * 1024 * 1024;
const MAX_LIST_LENGTH = 500;

/** zod validates every item before the length, so the excess is cut off first: refusal is quick. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z.array(itemSchema).max(maxLength),
  );
}

const zoneIdsSchema = createListSchema(platformIdSchema, MAX_LIST_LENGTH);

const eventTimeSchema = z.iso
  .datetime({ offset: true, local: true, error: 'Must be an ISO 8601 date and time' })
  .meta({ description: "ISO 8601. With no offset, it is read in the event's timezone" });

export const userParamsSchema = z.object({ userId: platformIdSchema });
export const eventParamsSchema = z.object({ eventId: platformIdSchema });
export const zoneParamsSchema = eventParamsSchema.extend({ zoneId: platformIdSchema });
export const assignmentParamsSchema = eventParamsSchema.extend(userParamsSchema.shape);

export const platformUserSchema = z
  .object({
    email: emailSchema,
    displayName: labelSchema,
    active: z.boolean(),
    password: passwordSchema.optional(),
    passwordHash: z
      .string()
      .max(256)
      .refine(isSupportedPasswordHash, PASSWORD_HASH_REQUIREMENT)
      .optional()
      .meta({ description: 'An argon2id hash in PHC format' }),
  })
  .refine((user) => user.password === undefined || user.passwordHash === undefined, {
    path: ['passwordHash'],
    error: 'Send at most one of password and passwordHash',
  })
  .meta({ id: 'PlatformUser' });
export type PlatformUser = z.infer<typeof platformUserSchema>;

export const platformEventSchema = z
  .object({
    name: labelSchema,
    venue: labelSchema,
    startsAt: eventTimeSchema,
    endsAt: eventTimeSchema,
    timezone: z
      .string()
      .trim()
      .max(64)
      .refine(isIanaTimezone, 'Must be an IANA timezone such as Europe/Berlin'),
  })
  .meta({ id: 'PlatformEvent' });
export type PlatformEvent = z.infer<typeof platformEventSchema>;

export const platformZoneSchema = z
  .object({
    name: labelSchema,
    allowedCategories: z
      .array(labelSchema)
      .max(MAX_LIST_LENGTH)
      .meta({ description: 'Empty admits every category' }),
  })
  .meta({ id: 'PlatformZone' });
export type PlatformZone = z.infer<typeof platformZoneSchema>;

export const platformAssignmentSchema = z
  .object({
    role: z.enum(STAFF_ROLES),
    zoneIds: zoneIdsSchema.meta({ description: 'Empty assigns every zone' }),
    active: z.boolean(),
  })
  .meta({ id: 'PlatformAssignment' });
export type PlatformAssignment = z.infer<typeof platformAssignmentSchema>;

const platformPassSchema = z
  .object({
    // The app trims what it reads, so a token stored with surrounding whitespace could never match.
    token: z.string().trim().min(1).max(MAX_TOKEN_LENGTH),
    attendeeName: labelSchema,
    category: labelSchema,
    sessionLabel: optionalLabelSchema,
    photoUrl: z
      .string()
      .nullable()
      .meta({ description: 'A data: URL, or a URL whose origin is in PHOTO_ORIGINS' }),
    status: z.enum(PASS_STATUSES),
    validFrom: eventTimeSchema,
    validTo: eventTimeSchema,
    zoneIds: zoneIdsSchema.meta({ description: 'Empty opens no zone' }),
  })
  .meta({ id: 'PlatformPass' });
export type PlatformPass = z.infer<typeof platformPassSchema>;

export const passBatchSchema = z
  .object({ passes: createListSchema(platformPassSchema, MAX_PASS_BATCH_SIZE) })
  .meta({ id: 'PassBatch' });

const photoErrorSchema = z
  .object({
    index: z.int().meta({ description: "The pass's index in the batch" }),
    message: z.string(),
  })
  .meta({ id: 'PhotoError' });
export type PhotoError = z.infer<typeof photoErrorSchema>;

export const passBatchResultSchema = z
  .object({ upsertedCount: z.int(), photoErrors: z.array(photoErrorSchema) })
  .meta({ id: 'PassBatchResult' });
export type PassBatchResult = z.infer<typeof passBatchResultSchema>;

export const auditQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Must be a nextCursor of this route')
    .optional(),
  limit: createPageLimitSchema(500, 1000),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditCheckSchema = z
  .object({
    ...recordedCheckSchema.shape,
    checkedAt: z.date(),
    guardId: z.string(),
    guardName: z.string(),
  })
  .meta({ id: 'AuditCheck' });

export const auditPageSchema = z
  .object({ checks: z.array(auditCheckSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AuditPage' });
export type AuditPage = z.infer<typeof auditPageSchema>;

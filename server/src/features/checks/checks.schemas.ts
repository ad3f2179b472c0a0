import { z } from 'zod';
import { INPUT_METHODS, REASONS, VERDICTS } from '../../domain.js';
import {
  createPageLimitSchema,
  MAX_TOKEN_LENGTH,
  platformIdSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/field-schemas.js';
import { shiftTotalsSchema } from '../shifts/shifts.schemas.js';

const verdictSchema = z.enum(VERDICTS).meta({ id: 'Verdict' });
const reasonSchema = z.enum(REASONS).meta({ id: 'Reason' });
const inputMethodSchema = z.enum(INPUT_METHODS).meta({ id: 'InputMethod' });

const tokenHashSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Must be 64 lowercase hexadecimal digits')
  .meta({ description: 'Lowercase hex SHA-256 of the UTF-8 token' });

export const verifyRequestSchema = z
  .object({
    checkId: uuidSchema,
    shiftId: uuidSchema,
    eventId: platformIdSchema,
    zoneId: platformIdSchema,
    token: z.string().max(MAX_TOKEN_LENGTH).optional(),
    tokenHash: tokenHashSchema.optional(),
    inputMethod: inputMethodSchema,
    scannedAt: timestampSchema,
  })
  .meta({ id: 'VerifyRequest', description: 'Send exactly one of `token` and `tokenHash`' });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

const checkOutcomeSchema = z.object({
  verdict: verdictSchema,
  reason: reasonSchema,
  attendeeName: z.string().nullable(),
  category: z.string().nullable(),
  sessionLabel: z.string().nullable(),
  validFrom: z.date().nullable().meta({ description: 'Only with NOT_YET_VALID' }),
});
export type CheckOutcome = z.infer<typeof checkOutcomeSchema>;

export const verdictResponseSchema = z
  .object({
    checkId: z.uuid(),
    ...checkOutcomeSchema.shape,
    photoUrl: z.string().nullable().meta({ description: 'Only with ALLOW; valid for 60 s' }),
    previousAllowAt: z
      .date()
      .nullable()
      .meta({ description: "Only with ALLOW: the pass's last ALLOW in this zone within 30 min" }),
    checkedAt: z.date().meta({ description: 'When the verdict was decided' }),
    serverTime: z.date().meta({ description: 'The current time, also on a replay' }),
    totals: shiftTotalsSchema,
  })
  .meta({ id: 'VerdictResponse' });
export type VerdictResponse = z.infer<typeof verdictResponseSchema>;

export const recordedCheckSchema = z.object({
  id: z.uuid(),
  shiftId: z.uuid(),
  eventId: z.string(),
  zoneId: z.string(),
  zoneName: z.string(),
  tokenHash: tokenHashSchema,
  inputMethod: inputMethodSchema,
  scannedAt: z.date(),
  ...checkOutcomeSchema.shape,
});

const checkSchema = z
  .object({ ...recordedCheckSchema.shape, syncState: z.literal('confirmed') })
  .meta({ id: 'Check' });

export const checkQuerySchema = z.object({
  shiftId: uuidSchema,
  verdict: verdictSchema.optional(),
  cursor: z.string().max(128).optional(),
  limit: createPageLimitSchema(50, 200),
});
export type CheckQuery = z.infer<typeof checkQuerySchema>;

export const checkPageSchema = z
  .object({
    checks: z.array(checkSchema),
    totals: shiftTotalsSchema,
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'CheckPage' });
export type CheckPage = z.infer<typeof checkPageSchema>;

export const checkConfirmationSchema = z.object({ checkId: z.uuid() }).meta({
  id: 'CheckConfirmation',
  description: 'The payload of the `check:confirmed` socket event',
});
export type CheckConfirmation = z.infer<typeof checkConfirmationSchema>;

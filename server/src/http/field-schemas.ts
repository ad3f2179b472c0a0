import { z } from 'zod';

/** The capacity of the largest QR code, in digits. */
export const MAX_TOKEN_LENGTH = 7089;

/** PostgreSQL's text type cannot hold NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

const storableStringSchema = z
  .string()
  .refine(
    (value) => !UNSTORABLE_CHARACTER.test(value),
    'Must not contain NUL or an unpaired surrogate',
  );

export const platformIdSchema = storableStringSchema.min(1).max(128);

export const optionalLabelSchema = storableStringSchema.trim().max(200);

export const labelSchema = optionalLabelSchema.min(1);

export const uuidSchema = z.uuid().toLowerCase();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine((value) => z.regexes.html5Email.test(value), 'Must be an email address')
  .meta({ format: 'email', description: 'Compared trimmed and case-insensitively' });

export const passwordSchema = z.string().min(1).max(1024);

export const timestampSchema = z.iso.datetime({ offset: true });

export function createPageLimitSchema(
  defaultLimit: number,
  maxLimit: number,
): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce
    .number()
    .int()
    .min(1)
    .max(maxLimit)
    .default(defaultLimit)
    .meta({ type: 'integer', minimum: 1, maximum: maxLimit, default: defaultLimit });
}

import { z } from 'zod';
import { emailSchema, passwordSchema, uuidSchema } from '../../http/field-schemas.js';

const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    deviceTrusted: z.boolean(),
  })
  .meta({ id: 'User' });

const signedInSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const loginRequestSchema = z
  .object({
    email: emailSchema,
    password: passwordSchema,
    deviceId: uuidSchema,
    trustToken: z.string().max(256).optional(),
  })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginResponseSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('code_required') }),
    z.object({ status: z.literal('authenticated'), ...signedInSchema.shape }),
  ])
  .meta({ id: 'LoginResponse' });
export type LoginResponse = z.infer<typeof loginResponseSchema>;

export const codeRequestSchema = z
  .object({
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, 'Must be 6 digits'),
    deviceId: uuidSchema,
  })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeResponseSchema = z
  .object({ ...signedInSchema.shape, trustToken: z.string() })
  .meta({ id: 'CodeResponse' });
export type CodeResponse = z.infer<typeof codeResponseSchema>;

export const resendCodeRequestSchema = z
  .object({ deviceId: uuidSchema })
  .meta({ id: 'ResendCodeRequest' });

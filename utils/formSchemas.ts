import { object, string, type ObjectSchema } from 'yup';

import type { Translator } from '@/utils/i18n';

export const CODE_LENGTH = 6;

const TYPED_TOKEN_PATTERN = /^[A-Za-z0-9_-]{6,64}$/;

export interface SignInValues {
  email: string;
  password: string;
}

export function createSignInSchema({ t }: Translator): ObjectSchema<SignInValues> {
  return object({
    email: string().trim().required(t('signIn.emailRequired')).email(t('signIn.emailInvalid')),
    password: string().required(t('signIn.passwordRequired')),
  });
}

export function createManualEntrySchema({ t }: Translator): ObjectSchema<{ token: string }> {
  const message = t('manualEntry.invalid');
  return object({ token: string().trim().required(message).matches(TYPED_TOKEN_PATTERN, message) });
}

/** Keeps the digits of typed or pasted text such as "481 209". */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

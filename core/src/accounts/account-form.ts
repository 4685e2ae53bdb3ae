import { z } from 'zod';
import { createParsedSchema, emailSchema } from '../forms/input-schemas.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

/** A pasted code may contain spaces or punctuation. */
const codeSchema = createParsedSchema((text) => {
  const digits = text.replace(/\D/g, '');
  return digits.length === CODE_LENGTH ? digits : undefined;
}, `Enter the ${CODE_LENGTH}-digit code from the email.`);

export const signUpFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInFormSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const confirmEmailFormSchema = z.object({ code: codeSchema });
export const resetRequestFormSchema = z.object({ email: emailSchema });
export const resetPasswordFormSchema = z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema });
export const deleteAccountFormSchema = z.object({ password: currentPasswordSchema });

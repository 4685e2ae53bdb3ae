import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { emailSchema } from '../forms/input-schemas.ts';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);
const sessionResponseSchema = z.object({ token: z.string(), ownerId: z.uuid() });

export const signUpRoute = defineRoute({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create an account and start a session',
  isPublic: true,
  body: z.object({ email: emailSchema, password: newPasswordSchema }),
  response: sessionResponseSchema,
});

export const signInRoute = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Start a session',
  isPublic: true,
  body: z.object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password.') }),
  response: sessionResponseSchema,
});

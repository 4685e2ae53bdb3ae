import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import {
  confirmEmailFormSchema,
  deleteAccountFormSchema,
  resetPasswordFormSchema,
  resetRequestFormSchema,
  signInFormSchema,
  signUpFormSchema,
} from './account-form.ts';

const sessionResponseSchema = z.object({ token: z.string(), ownerId: z.uuid() });
const emptyResponseSchema = z.object({});

export const signUpRoute = defineRoute({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create an account, mail a confirmation code and start a session',
  isPublic: true,
  body: signUpFormSchema,
  response: sessionResponseSchema,
});

export const signInRoute = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Start a session',
  isPublic: true,
  body: signInFormSchema,
  response: sessionResponseSchema,
});

export const signOutRoute = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the current session',
  response: emptyResponseSchema,
});

export const confirmEmailRoute = defineRoute({
  method: 'POST',
  path: '/auth/confirm',
  summary: 'Confirm the email address with the mailed code',
  body: confirmEmailFormSchema,
  response: emptyResponseSchema,
});

export const requestConfirmationCodeRoute = defineRoute({
  method: 'POST',
  path: '/auth/confirm/code',
  summary: 'Mail a new confirmation code',
  response: emptyResponseSchema,
});

export const requestResetCodeRoute = defineRoute({
  method: 'POST',
  path: '/auth/reset/code',
  summary: 'Mail a password reset code if the address has an account',
  isPublic: true,
  body: resetRequestFormSchema,
  response: emptyResponseSchema,
});

export const resetPasswordRoute = defineRoute({
  method: 'POST',
  path: '/auth/reset',
  summary: 'Set a new password with the mailed code, end all sessions and start a new one',
  isPublic: true,
  body: resetPasswordFormSchema,
  response: sessionResponseSchema,
});

export const checkAccountRoute = defineRoute({
  method: 'POST',
  path: '/auth/account-status',
  summary: 'Distinguish a deleted account from an expired session',
  isPublic: true,
  body: z.object({ ownerId: z.uuid() }),
  response: z.object({ exists: z.boolean() }),
});

export const getAccountRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/account',
  summary: 'Get the email address and whether it is confirmed',
  response: z.object({ email: z.string(), isEmailConfirmed: z.boolean() }),
});

/** This is a POST because some proxies drop the body of a DELETE. */
export const deleteAccountRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/account/deletion',
  summary: 'Erase the account and everything that the server stores for it',
  body: deleteAccountFormSchema,
  response: emptyResponseSchema,
});

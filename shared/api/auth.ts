import { z } from 'zod';

import { CODE_LENGTH, PASSWORD_LIMITS } from '@/shared/cloud-limits';

import { accountSchema } from './account';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z.string().min(PASSWORD_LIMITS.minLength).max(PASSWORD_LIMITS.maxLength);
export const passwordSchema = z.string().min(1).max(PASSWORD_LIMITS.maxLength);
export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

/** Mail is written in the language of the request's Accept-Language header. */
export const authEndpoints = {
  /** Mails a verification code. Calling it again mails a new code. */
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema }),
    response: emptyResponseSchema,
  },
  verifyEmail: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    body: z.object({ email: emailSchema, password: passwordSchema, code: codeSchema }),
    response: sessionSchema,
  },
  /** The password of a sign-up that awaits its code is refused with `email_unverified`. */
  logIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: sessionSchema,
  },
  /** Mails a recovery code. */
  requestRecovery: {
    method: 'POST',
    path: '/auth/recover',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: emptyResponseSchema,
  },
  /** Sets a new password, verifies the email and ends every other session. */
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema, code: codeSchema }),
    response: sessionSchema,
  },
  logOut: { method: 'POST', path: '/auth/logout', access: 'account', response: emptyResponseSchema },
  /** Removes every record and file of the account. It requires no hosting condition. */
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    access: 'account',
    body: z.object({ password: passwordSchema }),
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;

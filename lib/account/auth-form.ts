import type { z } from 'zod';

import { ENDPOINTS } from '@/shared/api';

/** The endpoint that each step of the sign-in flow submits to. */
export const AUTH_STEP_ENDPOINTS = {
  signIn: 'logIn',
  signUp: 'signUp',
  verify: 'verifyEmail',
  recover: 'requestRecovery',
  reset: 'resetPassword',
} as const;
export type AuthStep = keyof typeof AUTH_STEP_ENDPOINTS;

export type AuthField = 'email' | 'password' | 'code';
export type AuthValues = Record<AuthField, string>;

const getBodySchema = (step: AuthStep): z.ZodObject => ENDPOINTS[AUTH_STEP_ENDPOINTS[step]].body;

/** Returns the fields of `values` that the server would reject at `step`. */
export function findInvalidFields(step: AuthStep, values: AuthValues): AuthField[] {
  const issues = getBodySchema(step).safeParse(values).error?.issues ?? [];
  return [...new Set(issues.map((issue) => issue.path[0] as AuthField))];
}

import { DEV_BILLING_PUBLIC_KEY } from '@/dev/billing/keys';

/** The configuration that the dev server and the test servers share. */
export const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Sidelight <no-reply@sidelight.test>',
  SIGNING_SECRET: 'a-signing-secret-for-development-only',
  BILLING_PUBLIC_KEY: DEV_BILLING_PUBLIC_KEY,
  LOG_LEVEL: 'warn',
};

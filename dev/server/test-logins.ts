import { MEGABYTE } from '@/shared/units';

export const TEST_PASSWORD = 'rehearse42';

export const TEST_MODERATOR_EMAIL = 'moderator@sidelight.test';

export const TEST_LOGINS = [
  { email: 'unverified@sidelight.test', description: 'unverified', isVerified: false, isVip: false, declared18: false },
  { email: 'free@sidelight.test', description: 'no VIP', isVip: false, declared18: false },
  { email: 'vip@sidelight.test', description: 'VIP' },
  { email: 'full@sidelight.test', description: 'VIP holding 290 MB', usedBytes: 290 * MEGABYTE },
];

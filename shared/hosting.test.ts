import { getHostingBlockers, type HostingAccount } from './hosting';

const NOW = new Date('2027-01-10T12:00:00Z');
const ELIGIBLE_ACCOUNT: HostingAccount = {
  emailVerified: true,
  declared18: true,
  ageSignal: 'none',
  subscription: { state: 'active', expiresAt: '2027-01-10T12:00:00.001Z' },
};

test.each<[Partial<HostingAccount>, string[]]>([
  [{}, []],
  [{ ageSignal: 'unknown' }, []],
  [{ subscription: { state: 'grace', expiresAt: '2027-01-11T00:00:00Z' } }, []],
  [{ subscription: { state: 'active', expiresAt: '2027-01-10T12:00:00Z' } }, ['vip_required']],
  [{ subscription: { state: 'expired', expiresAt: '2027-02-01T00:00:00Z' } }, ['vip_required']],
  [{ subscription: { state: 'none', expiresAt: null } }, ['vip_required']],
  [{ emailVerified: false }, ['email_unverified']],
  [{ declared18: false, ageSignal: 'minor' }, ['age_restricted', 'declaration_required']],
])('an otherwise eligible account with %j has the blockers %j', (changes, expected) => {
  expect(getHostingBlockers({ ...ELIGIBLE_ACCOUNT, ...changes }, NOW)).toEqual(expected);
});

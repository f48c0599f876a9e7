import { UserError } from '@/lib/user-error';

import { createI18n } from './use-i18n';

test("writes a fraction in an error message with the locale's decimal separator", () => {
  const error = new UserError('media.error.tooLarge', { maxGigabytes: 0.5 });

  expect(createI18n('de', 'de-DE').formatError(error)).toContain('0,5');
});

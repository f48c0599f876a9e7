import type { Response } from 'express';

import type { Refusal } from '@/shared/api/refusals';

import { MessagePage } from './message-page';
import { sendPage } from './page';

export function sendErrorPage(response: Response, { code }: Refusal) {
  sendPage(response, (locale) => {
    const { t } = locale;
    if (code === 'not_found') {
      return (
        <MessagePage
          locale={locale}
          icon="ban"
          title={t('pages.error.notFound')}
          hint={t('pages.error.notFoundHint')}
        />
      );
    }
    const title = t(code === 'rate_limited' ? 'pages.error.rateLimited' : 'pages.error.failed');
    return <MessagePage locale={locale} icon="alert" title={title} hint={t('pages.error.retryHint')} />;
  });
}

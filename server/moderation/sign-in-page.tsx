import type { Response } from 'express';

import { Icon } from '@/server/pages/icon';
import { MessagePage } from '@/server/pages/message-page';
import { sendPage } from '@/server/pages/page';

interface SignInState {
  csrfToken: string;
  /** The email of the attempt that failed. */
  refusedEmail?: string;
}

export function sendSignInPage(response: Response, { csrfToken, refusedEmail }: SignInState) {
  sendPage(response, (locale) => {
    const { t } = locale;
    return (
      <MessagePage locale={locale} icon="lock" title={t('moderation.title')} hint={t('moderation.signInHint')}>
        <form className="stack" method="post">
          <input type="hidden" name="csrfToken" value={csrfToken} />
          <label className="field">
            {t('moderation.email')}
            <input name="email" type="email" dir="ltr" autoComplete="username" defaultValue={refusedEmail} required />
          </label>
          <label className="field">
            {t('moderation.password')}
            <input name="password" type="password" autoComplete="current-password" required />
          </label>
          {refusedEmail !== undefined && (
            <p className="notice danger" role="alert">
              <Icon name="alert" />
              {t('moderation.wrongCredentials')}
            </p>
          )}
          <button className="button primary">{t('moderation.signIn')}</button>
        </form>
      </MessagePage>
    );
  });
}

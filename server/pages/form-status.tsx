import type { ServerTranslate } from '@/locales/server';

import { Icon } from './icon';

/** The outcomes of a form that `handleJsonForm` submits. The script shows one of them. */
export function FormStatus({ t, sentMessage }: { t: ServerTranslate; sentMessage: string }) {
  const failureMessages = {
    offline: t('pages.offline'),
    rateLimited: t('pages.error.retryHint'),
    failed: t('pages.error.failed'),
  };
  return (
    <div role="status" className="form-status">
      <p className="notice success" data-outcome="sent" hidden>
        <Icon name="check" />
        {sentMessage}
      </p>
      {Object.entries(failureMessages).map(([outcome, message]) => (
        <p key={outcome} className="notice danger" data-outcome={outcome} hidden>
          <Icon name="alert" />
          {message}
        </p>
      ))}
    </div>
  );
}

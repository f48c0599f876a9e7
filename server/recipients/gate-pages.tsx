import type { Response } from 'express';

import type { ServerTranslate } from '@/locales/server';
import { Icon } from '@/server/pages/icon';
import { MessagePage } from '@/server/pages/message-page';
import { sendPage } from '@/server/pages/page';
import type { RoomRow } from '@/server/rooms/repository';
import { getRoomPath } from '@/server/rooms/room-state';
import { PIN_LENGTH } from '@/shared/cloud-limits';
import { MINUTE_MS, SECOND_MS } from '@/shared/units';

type PinFailure = { outcome: 'incomplete' } | { outcome: 'wrong'; remainingAttemptCount: number };

function PinForm({ t, failure }: { t: ServerTranslate; failure?: PinFailure }) {
  return (
    <form className="stack" method="post">
      <div className="pin" dir="ltr">
        <input
          name="pin"
          aria-label={t('pages.pin.label')}
          aria-invalid={failure !== undefined}
          aria-describedby={failure && 'pin-error'}
          title={t('pages.pin.incomplete')}
          inputMode="numeric"
          autoComplete="one-time-code"
          pattern={`[0-9]{${PIN_LENGTH}}`}
          required
          autoFocus
        />
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <span key={index} aria-hidden />
        ))}
      </div>
      {failure && (
        <p id="pin-error" className="notice danger" role="alert">
          <Icon name="alert" />
          {failure.outcome === 'wrong'
            ? t('pages.pin.wrong', { count: failure.remainingAttemptCount })
            : t('pages.pin.incomplete')}
        </p>
      )}
      <button className="button primary">{t('pages.pin.submit')}</button>
    </form>
  );
}

/** Shows nothing about the room: the link alone must not reveal whose it is. */
export function sendPinPage(response: Response, failure?: PinFailure) {
  sendPage(response, (locale) => (
    <MessagePage
      locale={locale}
      icon="lock"
      title={locale.t('pages.pin.title')}
      hint={locale.t('pages.pin.hint')}
      styleSheets={['pin']}
      scripts={['pin']}
    >
      <PinForm t={locale.t} failure={failure} />
    </MessagePage>
  ));
}

export function sendLockedPage(response: Response, room: RoomRow, lockedUntil: Date) {
  const remainingMs = lockedUntil.getTime() - Date.now();
  response.status(429).set('Retry-After', String(Math.ceil(remainingMs / SECOND_MS)));
  sendPage(response, (locale) => (
    <MessagePage
      locale={locale}
      icon="time"
      title={locale.t('pages.locked.title')}
      hint={locale.t('pages.locked.hint', { count: Math.ceil(remainingMs / MINUTE_MS) })}
    >
      <a className="button" href={getRoomPath(room)}>
        {locale.t('pages.locked.retry')}
      </a>
    </MessagePage>
  ));
}

export function sendUnavailablePage(response: Response) {
  sendPage(response.status(404), (locale) => (
    <MessagePage
      locale={locale}
      icon="ban"
      title={locale.t('pages.unavailable.title')}
      hint={locale.t('pages.unavailable.hint')}
    />
  ));
}

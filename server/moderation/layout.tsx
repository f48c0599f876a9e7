import type { Response } from 'express';
import type { ReactNode } from 'react';

import type { ServerTranslate } from '@/locales/server';
import { Brand, Icon } from '@/server/pages/icon';
import { Page, sendPage, type PageLocale } from '@/server/pages/page';

import { PATHS } from './paths';
import { getSession } from './session-routes';

const SECTIONS = ['profiles', 'reports', 'decisions'] as const;
export type Section = (typeof SECTIONS)[number];

function OutcomeNotice({ t, outcome }: { t: ServerTranslate; outcome: unknown }) {
  if (outcome !== 'recorded' && outcome !== 'outdated') return null;
  return (
    <p role="status" className={outcome === 'recorded' ? 'notice success' : 'notice warning'}>
      <Icon name={outcome === 'recorded' ? 'check' : 'alert'} />
      {t(`moderation.outcome.${outcome}`)}
    </p>
  );
}

export function sendModerationPage(
  response: Response,
  currentSection: Section,
  renderContent: (locale: PageLocale) => ReactNode,
) {
  const { moderator, csrfToken } = getSession(response);
  sendPage(response, (locale) => (
    <Page locale={locale} title={locale.t('moderation.title')} styleSheets={['queue', 'review']} scripts={['queue']}>
      <header className="featured">
        <Brand />
        <nav aria-label={locale.t('moderation.title')}>
          {SECTIONS.map((section) => (
            <a key={section} href={PATHS[section]} aria-current={section === currentSection ? 'page' : undefined}>
              {locale.t(`moderation.section.${section}`)}
            </a>
          ))}
        </nav>
        <form method="post" action={PATHS.signOut}>
          <input type="hidden" name="csrfToken" value={csrfToken} />
          <span className="secondary">{moderator.email}</span>
          <button className="button quiet">{locale.t('moderation.signOut')}</button>
        </form>
      </header>
      <main className="stack">
        <OutcomeNotice t={locale.t} outcome={response.req.query.outcome} />
        {renderContent(locale)}
      </main>
    </Page>
  ));
}

interface DetailLayoutProps {
  title: string;
  subtitle: string;
  aside: ReactNode;
  children: ReactNode;
}

export function DetailLayout({ title, subtitle, aside, children }: DetailLayoutProps) {
  return (
    <>
      <div>
        <h1>
          <bdi>{title}</bdi>
        </h1>
        <p className="muted">{subtitle}</p>
      </div>
      <div className="detail">
        <div className="stack">{children}</div>
        {aside}
      </div>
    </>
  );
}

/** The `queue` script replaces the UTC text with the moderator's local time. */
export function Time({ date }: { date: Date }) {
  return (
    <time className="secondary" dateTime={date.toISOString()}>
      {date.toUTCString()}
    </time>
  );
}

import type { Response } from 'express';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { getTextDirection, type Language } from '@/locales/languages';
import { createServerTranslator, type ServerTranslate } from '@/locales/server';
import { getLanguage } from '@/server/http/request';

export interface PageLocale {
  language: Language;
  t: ServerTranslate;
}

interface PageProps {
  locale: PageLocale;
  title: string;
  /** The names of files in a feature's assets/ directory, without extensions. */
  styleSheets?: string[];
  scripts?: string[];
  children: ReactNode;
}

export function Page({ locale, title, styleSheets = [], scripts = [], children }: PageProps) {
  return (
    <html lang={locale.language} dir={getTextDirection(locale.language)}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <title>{`${title} · Sidelight`}</title>
        {['tokens', 'base', 'controls', ...styleSheets].map((name) => (
          <link key={name} rel="stylesheet" href={`/assets/${name}.css`} />
        ))}
        {scripts.map((name) => (
          <script key={name} type="module" src={`/assets/${name}.js`} />
        ))}
      </head>
      <body>{children}</body>
    </html>
  );
}

/** Sends the `Page` that `renderPage` returns, in the language of the request. */
export function sendPage(response: Response, renderPage: (locale: PageLocale) => ReactNode) {
  const language = getLanguage(response.req);
  const html = renderToStaticMarkup(renderPage({ language, t: createServerTranslator(language) }));
  response.vary('Accept-Language').type('html').send(`<!doctype html>${html}`);
}

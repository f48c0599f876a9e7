import type { CSSProperties } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { COLORS, RADII } from '@/constants/design-tokens';
import { getTextDirection, type Language } from '@/locales/languages';
import { createServerTranslator } from '@/locales/server';
import type { CodePurpose } from '@/server/db/schema';
import { CODE_LIMITS } from '@/shared/cloud-limits';
import { MINUTE_MS } from '@/shared/units';

import type { MailContent } from './mailer';

interface Message {
  subject: string;
  body: string;
  code?: string;
  footer: string;
}

const colors = COLORS.light;

const STYLES = {
  body: { margin: 0, padding: 16, background: colors.background, color: colors.text, font: '15px/1.5 sans-serif' },
  card: { maxWidth: 480, margin: 'auto', overflow: 'hidden', borderRadius: RADII.sheet, background: colors.surface },
  banner: { padding: '20px 24px', background: colors.featured, color: colors.accent, fontSize: 17, fontWeight: 700 },
  heading: { margin: 0, fontSize: 22, lineHeight: 1.3 },
  code: {
    margin: '20px 0',
    padding: 12,
    borderRadius: RADII.card,
    background: colors.surfaceMuted,
    fontSize: 34,
    fontWeight: 700,
    letterSpacing: 6,
    textAlign: 'center',
  },
  footer: { margin: 0, fontSize: 13, color: colors.textMuted },
} satisfies Record<string, CSSProperties>;

// Mail clients load no style sheets and webmail drops the root element, so the styles and the direction are inline.
function renderMail(language: Language, { subject, body, code, footer }: Message): MailContent {
  const html = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style={STYLES.body}>
        <div dir={getTextDirection(language)} style={STYLES.card}>
          <div style={STYLES.banner}>Sidelight</div>
          <div style={{ padding: 24 }}>
            <h1 style={STYLES.heading}>{subject}</h1>
            <p>{body}</p>
            {code && <p style={STYLES.code}>{code}</p>}
            <p style={STYLES.footer}>{footer}</p>
          </div>
        </div>
      </body>
    </html>,
  );
  return { subject, text: [body, code, footer].filter(Boolean).join('\n\n'), html: `<!doctype html>${html}` };
}

export function renderCodeMail(language: Language, purpose: CodePurpose, code: string): MailContent {
  const t = createServerTranslator(language);
  return renderMail(language, {
    subject: t(`mail.subject.${purpose}`),
    body: t('mail.enterCode', { count: CODE_LIMITS.lifetimeMs / MINUTE_MS }),
    code,
    footer: t('mail.ignore'),
  });
}

export function renderAlreadyRegisteredMail(language: Language): MailContent {
  const t = createServerTranslator(language);
  return renderMail(language, {
    subject: t('mail.subject.alreadyRegistered'),
    body: t('mail.alreadyRegistered'),
    footer: t('mail.ignore'),
  });
}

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

// Mail clients load no style sheets and webmail drops the root element, so the styles and the direction are inline.
function renderMail(language: Language, { subject, body, code, footer }: Message): MailContent {
  const html = renderToStaticMarkup(
    <html lang={language}>
      <body style={{ padding: 16, background: colors.background, color: colors.text, font: '15px/1.5 sans-serif' }}>
        <div
          dir={getTextDirection(language)}
          style={{ maxWidth: 420, margin: 'auto', padding: 32, borderRadius: RADII.sheet, background: colors.surface }}
        >
          <strong style={{ color: colors.accentText }}>Sidelight</strong>
          <h1 style={{ fontSize: 22 }}>{subject}</h1>
          <p>{body}</p>
          {code && <p style={{ fontSize: 34, fontWeight: 700, letterSpacing: 6 }}>{code}</p>}
          <p style={{ fontSize: 13, color: colors.textMuted }}>{footer}</p>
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

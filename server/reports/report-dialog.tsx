import type { ServerTranslate } from '@/locales/server';
import { FormStatus } from '@/server/pages/form-status';
import { Icon } from '@/server/pages/icon';
import { REPORT_LIMITS } from '@/shared/cloud-limits';

import { REPORT_REASONS } from './report-form';

/** The Report button and its dialog, which posts a body of `reportFormSchema` to `action`. The page must load the `report` script. */
export function ReportDialog({ t, action }: { t: ServerTranslate; action: string }) {
  return (
    <>
      <button id="report-open" className="button quiet" type="button" aria-haspopup="dialog">
        <Icon name="flag" />
        {t('pages.report.open')}
      </button>
      <dialog id="report-dialog" aria-labelledby="report-title">
        <form className="stack" method="post" action={action}>
          <h2 id="report-title">{t('pages.report.title')}</h2>
          <p className="muted">{t('pages.report.hint')}</p>
          <div id="report-fields" className="stack">
            <fieldset>
              <legend className="secondary">{t('pages.report.reasonLabel')}</legend>
              {REPORT_REASONS.map((reason) => (
                <label key={reason} className="choice">
                  <input type="radio" name="reason" value={reason} required />
                  {t(`pages.report.reason.${reason}`)}
                </label>
              ))}
            </fieldset>
            <label className="field">
              {t('pages.report.details')}
              <textarea name="details" rows={2} maxLength={REPORT_LIMITS.maxDetailsLength} dir="auto" />
            </label>
            <button className="button primary">{t('pages.report.submit')}</button>
          </div>
          <FormStatus t={t} sentMessage={t('pages.report.sent')} />
          <button id="report-close" className="button" type="button">
            {t('pages.close')}
          </button>
        </form>
      </dialog>
    </>
  );
}

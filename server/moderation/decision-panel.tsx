import type { ServerTranslate } from '@/locales/server';

import { MAX_REASON_LENGTH } from './decision-forms';

interface DecisionPanelProps {
  t: ServerTranslate;
  /** The action that accepts the content, then the one that refuses it with a reason. */
  actions: ['approve', 'reject'] | ['dismiss', 'takeDown'];
  version: number;
  csrfToken: string;
}

/** Posts a decision to the current page. */
export function DecisionPanel({ t, actions: [acceptAction, refuseAction], version, csrfToken }: DecisionPanelProps) {
  return (
    <form className="card stack decision" method="post">
      <input type="hidden" name="csrfToken" value={csrfToken} />
      <input type="hidden" name="version" value={version} />
      <button className="button primary" name="action" value={acceptAction} formNoValidate>
        {t(`moderation.action.${acceptAction}`)}
      </button>
      <label className="field">
        {t('moderation.reason')}
        <textarea name="reason" rows={4} maxLength={MAX_REASON_LENGTH} dir="auto" required />
      </label>
      <button className="button danger" name="action" value={refuseAction}>
        {t(`moderation.action.${refuseAction}`)}
      </button>
    </form>
  );
}

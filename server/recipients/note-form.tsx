import type { ServerTranslate } from '@/locales/server';
import { FormStatus } from '@/server/pages/form-status';
import { Icon } from '@/server/pages/icon';
import { NOTE_LIMITS } from '@/shared/cloud-limits';
import { formatTimecode } from '@/shared/format';

export function NoteForm({ t, action, videoId }: { t: ServerTranslate; action: string; videoId: string }) {
  return (
    <form id="note-form" className="card stack" method="post" action={action} aria-labelledby="note-title">
      <div className="row">
        <div>
          <h2 id="note-title">{t('pages.note.title')}</h2>
          <p className="secondary">{t('pages.note.privacy')}</p>
        </div>
        <button id="note-time" className="button" type="button" title={t('pages.note.useCurrentTime')}>
          <Icon name="time" />
          <span data-template={t('pages.note.time')}>{t('pages.note.time', { time: formatTimecode(0) })}</span>
        </button>
      </div>
      <input type="hidden" name="videoId" value={videoId} />
      <input type="hidden" name="atMs" value={0} />
      <label className="field">
        {t('pages.note.text')}
        <textarea name="text" rows={3} maxLength={NOTE_LIMITS.maxTextLength} dir="auto" required />
      </label>
      <label className="field">
        {t('pages.note.name')}
        <input name="name" maxLength={NOTE_LIMITS.maxNameLength} autoComplete="name" dir="auto" />
      </label>
      <button className="button primary">{t('pages.note.submit')}</button>
      <FormStatus t={t} sentMessage={t('pages.note.sent')} />
    </form>
  );
}

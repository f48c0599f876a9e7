import type { ServerTranslate } from '@/locales/server';
import type { PageLocale } from '@/server/pages/page';
import type { RoomRow } from '@/server/rooms/repository';
import type { RoomVideo } from '@/shared/api/rooms';
import { REPORT_LIMITS } from '@/shared/cloud-limits';

import { Time } from './layout';
import type { ReportRow } from './queue-repository';

export function ReportList({ locale: { t }, reports }: { locale: PageLocale; reports: ReportRow[] }) {
  return (
    <section className="card stack">
      <div className="row">
        <h2>{t('moderation.reportCount', { count: reports.length })}</h2>
        {reports.length >= REPORT_LIMITS.hidingReportCount && (
          <span className="pill danger">{t('moderation.hidden')}</span>
        )}
      </div>
      {reports.map(({ id, reason, details, createdAt }) => (
        <div key={id} className="report">
          <div className="row">
            <strong>{t(`pages.report.reason.${reason}`)}</strong>
            <Time date={createdAt} />
          </div>
          <p className="muted" dir="auto">
            {details}
          </p>
        </div>
      ))}
    </section>
  );
}

export function RoomVideos({ t, room, videos }: { t: ServerTranslate; room: RoomRow; videos: RoomVideo[] }) {
  return (
    <section className="card stack">
      <div>
        <h2 dir="auto">{room.performerName}</h2>
        <p className="muted" dir="auto">
          {room.role}
        </p>
      </div>
      {videos.length === 0 && <p className="muted">{t('pages.room.empty')}</p>}
      <div className="videos">
        {videos.map(({ id, label, playbackUrl, posterUrl }) => (
          <figure key={id}>
            <video src={playbackUrl} poster={posterUrl ?? undefined} preload="metadata" controls playsInline />
            <figcaption className="secondary" dir="auto">
              {label}
            </figcaption>
          </figure>
        ))}
      </div>
    </section>
  );
}

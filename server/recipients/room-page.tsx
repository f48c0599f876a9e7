import type { Response } from 'express';

import { Brand, Icon } from '@/server/pages/icon';
import { Page, sendPage, type PageLocale } from '@/server/pages/page';
import { ReportDialog } from '@/server/reports/report-dialog';
import type { RoomRow } from '@/server/rooms/repository';
import { getRoomPath } from '@/server/rooms/room-state';
import type { VideoRow } from '@/server/videos/repository';

import { NoteForm } from './note-form';
import { Player, toVersion, VersionList } from './player';

interface RoomProps {
  locale: PageLocale;
  room: RoomRow;
}

function RoomHeading({ locale: { t, language }, room }: RoomProps) {
  const expiryFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeStyle: 'long', timeZone: 'UTC' });
  return (
    <section className="room-heading featured">
      <div>
        <p className="room-title">
          <bdi>{room.title}</bdi>
        </p>
        <h1>
          <bdi>{room.performerName}</bdi>
        </h1>
      </div>
      <dl>
        {room.role && (
          <div>
            <dt>{t('pages.room.role')}</dt>
            <dd>
              <bdi>{room.role}</bdi>
            </dd>
          </div>
        )}
        <div>
          <dt>{t('pages.room.availableUntil')}</dt>
          <dd>
            <time dateTime={room.expiresAt.toISOString()}>{expiryFormat.format(room.expiresAt)}</time>
          </dd>
        </div>
      </dl>
    </section>
  );
}

function RoomContent({ locale: { t }, room, videos }: RoomProps & { videos: VideoRow[] }) {
  const versions = videos.map((video, index) => toVersion(t, room, video, index));
  const [firstVersion] = versions;
  if (!firstVersion) {
    return (
      <section className="card room-empty">
        <Icon name="video" />
        <h2>{t('pages.room.empty')}</h2>
        <p className="muted">{t('pages.room.emptyHint')}</p>
      </section>
    );
  }
  return (
    <div className="room-content">
      <div className="stack">
        <Player t={t} version={firstVersion} isDownloadEnabled={room.downloadEnabled} />
        <VersionList t={t} versions={versions} isDownloadEnabled={room.downloadEnabled} />
      </div>
      {room.notesEnabled && <NoteForm t={t} action={`${getRoomPath(room)}/notes`} videoId={firstVersion.id} />}
    </div>
  );
}

export function sendRoomPage(response: Response, room: RoomRow, videos: VideoRow[]) {
  const hasVideos = videos.length > 0;
  const scripts = [
    'room',
    'report',
    ...(hasVideos ? ['player'] : []),
    ...(hasVideos && room.notesEnabled ? ['note'] : []),
  ];
  sendPage(response, (locale) => (
    <Page locale={locale} title={room.performerName} styleSheets={['room']} scripts={scripts}>
      <header className="row">
        <Brand />
        <span className="pill">
          <Icon name="lock" />
          {locale.t('pages.room.private')}
        </span>
      </header>
      <main className="stack" data-access-url={`${getRoomPath(room)}/access`}>
        <RoomHeading locale={locale} room={room} />
        <RoomContent locale={locale} room={room} videos={videos} />
      </main>
      <footer className="row">
        <p className="secondary">{locale.t('pages.room.confidential')}</p>
        <ReportDialog t={locale.t} action={`${getRoomPath(room)}/reports`} />
      </footer>
    </Page>
  ));
}

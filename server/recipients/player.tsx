import type { ServerTranslate } from '@/locales/server';
import { Icon } from '@/server/pages/icon';
import type { RoomRow } from '@/server/rooms/repository';
import { getRoomPath } from '@/server/rooms/room-state';
import type { VideoRow } from '@/server/videos/repository';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

export function toVersion(t: ServerTranslate, room: RoomRow, video: VideoRow, index: number) {
  const url = `${getRoomPath(room)}/videos/${video.id}`;
  return {
    id: video.id,
    label: video.label || t('pages.room.version', { number: index + 1 }),
    ratio: video.ratio,
    timecode: formatTimecode(video.durationSec * SECOND_MS),
    url,
    posterUrl: video.posterKey ? `${url}/poster` : undefined,
  };
}
type Version = ReturnType<typeof toVersion>;

interface CommonProps {
  t: ServerTranslate;
  isDownloadEnabled: boolean;
}

export function Player({ t, version, isDownloadEnabled }: CommonProps & { version: Version }) {
  return (
    <div className="stack">
      <video
        src={version.url}
        poster={version.posterUrl}
        aria-label={version.label}
        data-ratio={version.ratio}
        controls
        controlsList={isDownloadEnabled ? undefined : 'nodownload'}
        playsInline
        preload="metadata"
        dir="ltr"
      />
      <p id="playback-error" className="notice danger" role="alert" hidden>
        <Icon name="alert" />
        {t('pages.room.playbackFailed')}
      </p>
    </div>
  );
}

export function VersionList({ t, versions, isDownloadEnabled }: CommonProps & { versions: Version[] }) {
  return (
    <fieldset className="card versions" aria-label={t('pages.room.versions')}>
      {versions.map((version, index) => (
        <div key={version.id} className="version">
          <label>
            <input
              type="radio"
              name="version"
              value={version.id}
              defaultChecked={index === 0}
              autoComplete="off"
              data-url={version.url}
              data-poster-url={version.posterUrl}
              data-label={version.label}
              data-ratio={version.ratio}
            />
            <span className="thumbnail">
              {version.posterUrl ? <img src={version.posterUrl} alt="" /> : <Icon name="video" />}
            </span>
            <span className="version-text">
              <span id={`label-${version.id}`}>
                <bdi>{version.label}</bdi>
              </span>
              <span className="secondary">{`${version.ratio} · ${version.timecode}`}</span>
            </span>
          </label>
          {isDownloadEnabled && (
            <a
              className="button"
              href={`${version.url}/download`}
              title={t('pages.room.download')}
              aria-label={t('pages.room.download')}
              aria-describedby={`label-${version.id}`}
            >
              <Icon name="download" />
            </a>
          )}
        </div>
      ))}
    </fieldset>
  );
}

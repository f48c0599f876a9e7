import type { Response } from 'express';

import type { ServerTranslate } from '@/locales/server';
import { Brand } from '@/server/pages/icon';
import { MessagePage } from '@/server/pages/message-page';
import { Page, sendPage } from '@/server/pages/page';
import { ReportDialog } from '@/server/reports/report-dialog';
import type { ProfileContent } from '@/shared/api/profile';
import { groupIntoRows, groupIntoWideRows } from '@/shared/photo-gallery';

import { PhotoLink, PhotoViewer } from './photo-viewer';
import type { PhotoRow } from './photo-repository';

interface PublicProfile {
  baseUrl: string;
  path: string;
  content: ProfileContent;
  photos: PhotoRow[];
}

const getPhotoPath = (profilePath: string, photo: PhotoRow) => `${profilePath}/photos/${photo.id}`;

/** The card that a messenger shows for the link. React moves these tags into the head. */
function LinkPreview({ baseUrl, path, content, photos: [cover] }: PublicProfile) {
  return (
    <>
      <meta property="og:type" content="profile" />
      <meta property="og:title" content={content.name} />
      {content.bio && <meta property="og:description" content={content.bio} />}
      {cover && <meta property="og:image" content={baseUrl + getPhotoPath(path, cover)} />}
    </>
  );
}

function Introduction({ t, content: { name, bio, skills } }: { t: ServerTranslate; content: ProfileContent }) {
  return (
    <div className="introduction" dir="auto">
      <h1>{name}</h1>
      {bio && (
        <p className="bio" dir="auto">
          {bio}
        </p>
      )}
      {skills.length > 0 && (
        <ul className="skills" aria-label={t('profilePage.skills')}>
          {skills.map((skill) => (
            <li key={skill} dir="auto">
              {skill}
            </li>
          ))}
        </ul>
      )}
    </div>
  );
}

function Portfolio({ t, path, content, photos }: PublicProfile & { t: ServerTranslate }) {
  const [cover, ...galleryPhotos] = photos;
  const renderPhoto = (photo: PhotoRow) => (
    <PhotoLink
      key={photo.id}
      photo={photo}
      url={getPhotoPath(path, photo)}
      label={t('profilePage.photo', { number: photos.indexOf(photo) + 1, total: photos.length })}
      isCover={photo === cover}
    />
  );
  return (
    <main>
      <div className="hero featured">
        {cover && renderPhoto(cover)}
        <Introduction t={t} content={content} />
      </div>
      {galleryPhotos.length > 0 && (
        <section className="gallery" aria-label={t('profilePage.photos')}>
          {groupIntoWideRows(groupIntoRows(galleryPhotos)).map((rows, wideRowIndex) => (
            <div key={wideRowIndex} className="wide-row">
              {rows.map((row, rowIndex) => (
                <div key={rowIndex} className="narrow-row">
                  {row.map(renderPhoto)}
                </div>
              ))}
            </div>
          ))}
        </section>
      )}
      <PhotoViewer t={t} />
    </main>
  );
}

export function sendProfilePage(response: Response, profile: PublicProfile) {
  sendPage(response, (locale) => (
    <Page
      locale={locale}
      title={profile.content.name}
      styleSheets={['profile', 'viewer']}
      scripts={['viewer', 'report']}
    >
      <LinkPreview {...profile} />
      <Portfolio t={locale.t} {...profile} />
      <footer className="row">
        <Brand />
        <ReportDialog t={locale.t} action={`${profile.path}/reports`} />
      </footer>
    </Page>
  ));
}

export function sendUnavailablePage(response: Response) {
  sendPage(response.status(404), (locale) => (
    <MessagePage
      locale={locale}
      icon="ban"
      title={locale.t('profilePage.unavailable')}
      hint={locale.t('profilePage.unavailableHint')}
    />
  ));
}

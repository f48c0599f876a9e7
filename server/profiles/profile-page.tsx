import type { Response } from 'express';

import type { ServerTranslate } from '@/locales/server';
import { Brand } from '@/server/pages/icon';
import { MessagePage } from '@/server/pages/message-page';
import { Page, sendPage } from '@/server/pages/page';
import { ReportDialog } from '@/server/reports/report-dialog';
import type { ProfileContent } from '@/shared/api/profile';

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
    <div className="introduction">
      <h1>
        <bdi>{name}</bdi>
      </h1>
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
  const [coverLink, ...galleryLinks] = photos.map((photo, index) => (
    <PhotoLink
      key={photo.id}
      photo={photo}
      url={getPhotoPath(path, photo)}
      label={t('profilePage.photo', { number: index + 1, total: photos.length })}
      isCover={index === 0}
    />
  ));
  return (
    <main>
      <div className="hero featured">
        {coverLink}
        <Introduction t={t} content={content} />
      </div>
      {galleryLinks.length > 0 && (
        <section className="portfolio">
          <h2>{t('profilePage.photos')}</h2>
          <div className="gallery">{galleryLinks}</div>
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

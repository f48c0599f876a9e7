import type { ServerTranslate } from '@/locales/server';
import { Icon } from '@/server/pages/icon';
import { isLandscape } from '@/shared/photo-gallery';

import type { PhotoRow } from './photo-repository';

/** All photos start at this height. A row shrinks them in proportion, so it fills the page without a crop. */
const MAX_HEIGHT_PIXELS = 640;

interface PhotoLinkProps {
  photo: PhotoRow;
  url: string;
  label: string;
  isCover: boolean;
}

/** A photo that opens the viewer or, without scripts, the file. */
export function PhotoLink({ photo, url, label, isCover }: PhotoLinkProps) {
  const width = Math.round((photo.width / photo.height) * MAX_HEIGHT_PIXELS);
  return (
    <a className="photo" href={url} data-orientation={isLandscape(photo) ? 'landscape' : 'portrait'}>
      <img src={url} alt={label} width={width} height={MAX_HEIGHT_PIXELS} loading={isCover ? 'eager' : 'lazy'} />
    </a>
  );
}

/** Shows the page's photos one at a time. The `viewer` script fills it. */
export function PhotoViewer({ t }: { t: ServerTranslate }) {
  return (
    <dialog id="viewer" aria-label={t('profilePage.photos')}>
      <button id="viewer-close" className="button" aria-label={t('pages.close')}>
        <Icon name="close" />
      </button>
      <div id="viewer-slides" role="group" aria-label={t('profilePage.photos')} tabIndex={0} dir="ltr" />
      <div className="viewer-controls" dir="ltr">
        <button id="viewer-previous" className="button" aria-label={t('profilePage.previous')}>
          <Icon name="previous" />
        </button>
        <p id="viewer-caption" aria-live="polite" dir="auto" />
        <button id="viewer-next" className="button" aria-label={t('profilePage.next')}>
          <Icon name="next" />
        </button>
      </div>
    </dialog>
  );
}

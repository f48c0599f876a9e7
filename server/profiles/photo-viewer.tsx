import type { ServerTranslate } from '@/locales/server';
import { Icon } from '@/server/pages/icon';

import type { PhotoRow } from './photo-repository';

interface PhotoLinkProps {
  photo: PhotoRow;
  url: string;
  label: string;
  isCover: boolean;
}

/** A cropped photo that opens the viewer or, without scripts, the file. */
export function PhotoLink({ photo: { width, height }, url, label, isCover }: PhotoLinkProps) {
  return (
    <a className="photo" href={url} data-orientation={width > height ? 'landscape' : 'portrait'}>
      <img src={url} alt={label} width={width} height={height} loading={isCover ? 'eager' : 'lazy'} />
    </a>
  );
}

/** Shows the page's photos uncropped. The `viewer` script fills it. */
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

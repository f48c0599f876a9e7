import { clamp } from '@/lib/math';

import { createRow, EMPTY_ELEMENT, type Element } from './elements';
import { markup } from './html';

export interface PhotoGeometry {
  width: number;
  height: number;
  /** The focal point, as fractions of the photo's width and height. */
  focalX: number;
  focalY: number;
}

export interface PrintPhoto extends PhotoGeometry {
  dataUri: string;
}

/** Returns the rectangle at which `photo` covers a frame with its focal point as near the centre as possible. */
export function getCoverRect(photo: PhotoGeometry, frameWidth: number, frameHeight: number) {
  const scale = Math.max(frameWidth / photo.width, frameHeight / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: clamp(frameWidth / 2 - photo.focalX * width, frameWidth - width, 0),
    top: clamp(frameHeight / 2 - photo.focalY * height, frameHeight - height, 0),
  };
}

/** Clips the whole image in place of using object-fit, since a print engine keeps the JPEG data only of a whole image. */
export function createPhoto(photo: PrintPhoto | undefined, heightPt: number, radiusPt = 0): Element {
  if (!photo) return EMPTY_ELEMENT;
  return (widthPt) => {
    const { left, top, width, height } = getCoverRect(photo, widthPt, heightPt);
    const image = markup`<img alt="" src="${photo.dataUri}" style="left:${left}pt;top:${top}pt;width:${width}pt;height:${height}pt">`;
    const html = markup`<div class="photo" style="width:${widthPt}pt;height:${heightPt}pt;border-radius:${radiusPt}pt">${image}</div>`;
    return [{ html, heightPt }];
  };
}

export function createPhotoRow(photos: readonly PrintPhoto[], heightPt: number, gapPt: number, radiusPt = 0): Element {
  return createRow(
    photos.map((photo) => createPhoto(photo, heightPt, radiusPt)),
    { gapPt },
  );
}

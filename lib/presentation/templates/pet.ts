import {
  createBox,
  createRow,
  createSection,
  createStack,
  createText,
  createTitle,
  toTextCss,
  type Block,
  type Element,
} from '@/lib/presentation/elements';
import { CONTACT_KEYS } from '@/lib/presentation/forms';
import { markup, type Html } from '@/lib/presentation/html';
import { layoutFilledPages } from '@/lib/presentation/paginate';
import { createPhoto, createPhotoRow, type PrintPhoto } from '@/lib/presentation/photo';
import { estimateWidthPt } from '@/lib/presentation/text-metrics';
import { splitList } from '@/lib/text-list';

import { BODY_STYLE, createValueList, LABEL_STYLE, listFacts, PARAGRAPH_STYLE, type TemplateContext } from './context';

const MARGIN_PT = 40;
const PORTRAIT_DIAMETER_PT = 220;
const MAX_GALLERY_GROWTH_PT = 280;
const GALLERY = { gapPt: 10, radiusPt: 16 };
/** From this height, three photos side by side would be narrow slices. */
const COLLAGE_HEIGHT_PT = 250;
const TAG = { paddingPt: 9, heightPt: 20, gapPt: 5 };

/** Shows the comma-separated items of `text` as pills, or as a paragraph if one of them is wider than a line. */
function createTags(text: string, background: 'tint' | 'accent'): Element {
  const style = {
    ...BODY_STYLE,
    lineHeightPt: TAG.heightPt,
    color: background === 'accent' ? 'paper' : 'ink',
  } as const;
  const getWidthPt = (tag: string) => estimateWidthPt(tag, style) + 2 * TAG.paddingPt + TAG.gapPt;
  const toBlock = (row: string[]): Block => {
    const pills = row.map(
      (tag) =>
        markup`<p style="${toTextCss(tag, style)};padding:0 ${TAG.paddingPt}pt;margin-inline-end:${TAG.gapPt}pt;border-radius:${TAG.heightPt}pt;background:var(--${background})">${tag}</p>`,
    );
    return { html: markup`<div style="display:flex">${pills}</div>`, heightPt: TAG.heightPt };
  };
  return (widthPt) => {
    const tags = splitList(text);
    if (tags.some((tag) => getWidthPt(tag) > widthPt)) return createText(text, PARAGRAPH_STYLE)(widthPt);
    const rows: string[][] = [];
    let freePt = 0;
    for (const tag of tags) {
      if (getWidthPt(tag) > freePt) {
        rows.push([]);
        freePt = widthPt;
      }
      rows.at(-1)?.push(tag);
      freePt -= getWidthPt(tag);
    }
    return createStack(
      rows.map((row) => () => [toBlock(row)]),
      TAG.gapPt,
    )(widthPt);
  };
}

function createGallery(photos: PrintPhoto[], heightPt: number): Element {
  const { gapPt, radiusPt } = GALLERY;
  if (photos.length < 3 || heightPt < COLLAGE_HEIGHT_PT) return createPhotoRow(photos, heightPt, gapPt, radiusPt);
  const smallPhotos = photos.slice(1).map((photo) => createPhoto(photo, (heightPt - gapPt) / 2, radiusPt));
  return createRow([createPhoto(photos[0], heightPt, radiusPt), createStack(smallPhotos, gapPt)], {
    gapPt,
    weights: [2, 1],
  });
}

function createHeader(context: TemplateContext, galleryHeightPt: number): Element {
  const { fields, photos, size, t } = context;
  const facts = listFacts(context, ['petAge', 'petHeight', 'petWeight']).map(({ label, value }) =>
    createStack([
      createText(value, { sizePt: 13, lineHeightPt: 18, isBold: true, isSerif: true }),
      createText(label, { sizePt: 8, lineHeightPt: 11 }),
    ]),
  );
  const title = createStack([
    createText(t('presentation.template.pet'), LABEL_STYLE),
    createTitle(fields.petName, { sizePt: 56, isSerif: true, isBold: true }),
    createText(fields.breed, { sizePt: 15, lineHeightPt: 21, isSerif: true, isItalic: true, color: 'accent' }),
  ]);
  const text = createStack([title, createRow(facts, { gapPt: 8 })], 22);
  const gapPt = 30;
  const weights = [PORTRAIT_DIAMETER_PT, size.widthPt - 2 * MARGIN_PT - gapPt - PORTRAIT_DIAMETER_PT];
  const portrait = createPhoto(photos[0], PORTRAIT_DIAMETER_PT, PORTRAIT_DIAMETER_PT);
  // A single photo is shown large, in the gallery.
  const hasPortrait = photos.length > 1;
  const content = hasPortrait ? createRow([portrait, text], { gapPt, weights, align: 'center' }) : text;
  const banner = createBox(content, {
    paddingPt: [MARGIN_PT, MARGIN_PT],
    css: 'background:var(--tint);border-radius:0 0 36pt 36pt',
  });
  const gallery = createGallery(hasPortrait ? photos.slice(1) : photos, galleryHeightPt);
  return createStack([banner, createBox(gallery, { paddingPt: [0, MARGIN_PT] })], 24);
}

export function layoutPet(context: TemplateContext): Html[] {
  const { fields, photos, size, t } = context;
  const minGalleryHeightPt = photos.length > 3 ? 165 : 210;
  const createTitledSection = (title: string, body: Element) =>
    createSection(createText(title, { sizePt: 14, lineHeightPt: 19, isSerif: true, isBold: true }), body, 7);
  const story = [
    createTitledSection(t('presentation.field.petBio'), createText(fields.petBio, PARAGRAPH_STYLE)),
    createTitledSection(
      t('presentation.section.handler'),
      createValueList(context, ['name', 'location', ...CONTACT_KEYS]),
    ),
  ];
  const traits = [
    createTitledSection(t('presentation.field.temperament'), createTags(fields.temperament, 'accent')),
    createTitledSection(t('presentation.field.petSkills'), createTags(fields.petSkills, 'tint')),
  ];
  return layoutFilledPages(size, MAX_GALLERY_GROWTH_PT, (extraPt) => ({
    header: createHeader(context, minGalleryHeightPt + extraPt),
    marginPt: MARGIN_PT,
    headerGapPt: 26,
    columns: [
      { content: createStack(story, 20), paddingPt: [MARGIN_PT, 14] },
      { content: createStack(traits, 20), paddingPt: [14, MARGIN_PT] },
    ],
  }));
}

import {
  createBox,
  createRow,
  createRule,
  createStack,
  createText,
  createTitle,
  sumHeightsPt,
  type Element,
} from '@/lib/presentation/elements';
import { AGENCY_KEYS, BODY_KEYS, CONTACT_KEYS, PROFILE_KEYS } from '@/lib/presentation/forms';
import type { Html } from '@/lib/presentation/html';
import { layoutPages } from '@/lib/presentation/paginate';
import { createPhoto, createPhotoRow, type PrintPhoto } from '@/lib/presentation/photo';

import { createFactTable, createLabelledSection, createValueList, LABEL_STYLE, type TemplateContext } from './context';

const MARGIN_PT = 48;
const GAP_PT = 10;
/** The number of photos on successive pages, repeated as needed. */
const PAGE_PHOTO_COUNTS = [3, 1, 2];

function createCover({ fields, photos, size, t }: TemplateContext): Element {
  const title = createStack(
    [
      createText(t('presentation.template.portfolio'), { ...LABEL_STYLE, sizePt: 9, lineHeightPt: 13 }),
      createTitle(fields.name, { sizePt: 54, isSerif: true }),
      createText(fields.headline, { sizePt: 14, lineHeightPt: 20, isSerif: true, isItalic: true }),
    ],
    4,
  );
  if (photos.length === 0) {
    return createBox(title, { paddingPt: [0, MARGIN_PT], minHeightPt: size.heightPt, css: 'background:var(--tint)' });
  }
  const caption = createBox(title, { paddingPt: [36, MARGIN_PT] });
  return createStack([createPhoto(photos[0], size.heightPt - sumHeightsPt(caption(size.widthPt))), caption]);
}

function createPhotoPage(photos: PrintPhoto[], { size }: TemplateContext): Element {
  const heightPt = size.heightPt - 2 * MARGIN_PT;
  const [first, second] = photos;
  if (photos.length === 1) return createPhoto(first, size.heightPt);
  const halfPt = (heightPt - GAP_PT) / 2;
  const content =
    photos.length === 2
      ? [
          createRow([createPhoto(first, halfPt), () => []], { weights: [5, 3] }),
          createRow([() => [], createPhoto(second, halfPt)], { weights: [3, 5] }),
        ]
      : [createPhoto(first, halfPt * 1.14), createPhotoRow(photos.slice(1), halfPt * 0.86, GAP_PT)];
  return createBox(createStack(content, GAP_PT), { paddingPt: [MARGIN_PT, MARGIN_PT] });
}

function groupPhotos(photos: PrintPhoto[], pageIndex = 0): PrintPhoto[][] {
  if (photos.length === 0) return [];
  const photoCount = PAGE_PHOTO_COUNTS[pageIndex % PAGE_PHOTO_COUNTS.length];
  return [photos.slice(0, photoCount), ...groupPhotos(photos.slice(photoCount), pageIndex + 1)];
}

function layoutContactPages(context: TemplateContext): Html[] {
  const { fields, size, t } = context;
  const contactStyle = { sizePt: 11, lineHeightPt: 17 };
  const story = createStack(
    [
      createText(fields.bio, { sizePt: 13, lineHeightPt: 21, isSerif: true, align: 'natural' }),
      createLabelledSection(t('presentation.section.agency'), createValueList(context, AGENCY_KEYS, contactStyle)),
      createLabelledSection(t('presentation.section.contact'), createValueList(context, CONTACT_KEYS, contactStyle)),
    ],
    30,
  );
  const facts = createStack(
    [
      createLabelledSection(t('presentation.section.profile'), createFactTable(context, PROFILE_KEYS), 10),
      createLabelledSection(t('presentation.section.measurements'), createFactTable(context, BODY_KEYS), 10),
    ],
    30,
  );
  if (createStack([story, facts])(size.widthPt).length === 0) return [];
  const title = createStack(
    [createTitle(fields.name, { sizePt: 34, isSerif: true }), createRule('accent', 1.5, '40pt')],
    16,
  );
  return layoutPages(size, {
    marginPt: 72,
    isSinglePageCentered: true,
    columns: [
      { content: createStack([title, story], 26), weight: 62, paddingPt: [MARGIN_PT, 36] },
      { content: facts, weight: 38, paddingPt: [26, 32], isTinted: true },
    ],
  });
}

export function layoutPortfolio(context: TemplateContext): Html[] {
  const photoPages = groupPhotos(context.photos.slice(1)).map((photos) => createPhotoPage(photos, context));
  return [
    ...[createCover(context), ...photoPages].flatMap((header) =>
      layoutPages(context.size, { header, columns: [], marginPt: 0 }),
    ),
    ...layoutContactPages(context),
  ];
}

import {
  createBox,
  createGrid,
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

import { createLabelledSection, createValueList, LABEL_STYLE, listFacts, type TemplateContext } from './context';

const MARGIN_PT = 18;
const GAP_PT = 5;
const SECTION_GAP_PT = 12;
const STRIP_HEIGHT_PT = 122;
const STRIP_PHOTO_COUNT = 3;
const MAX_BACK_PHOTO_COUNT = 4;
const MIN_COLLAGE_HEIGHT_PT = 240;
const SMALL_STYLE = { sizePt: 8.5, lineHeightPt: 12 };
const NAME_STYLE = { isSerif: true, isBold: true, isCaps: true } as const;

function createFront(context: TemplateContext, stripPhotos: PrintPhoto[]): Element {
  const { fields, photos, size } = context;
  const summary = listFacts(context, ['height', 'playingAge']).map(({ label, value }) => `${label} ${value}`);
  const caption = createStack(
    [
      createTitle(fields.name, { ...NAME_STYLE, sizePt: 30, align: 'center' }),
      createText([fields.headline.trim(), ...summary].filter(Boolean).join(' · '), {
        ...LABEL_STYLE,
        isBold: false,
        align: 'center',
      }),
    ],
    6,
  );
  const heightPt = size.heightPt - 2 * MARGIN_PT;
  const captionBox = createBox(
    caption,
    photos.length > 0
      ? { paddingPt: [13, 8] }
      : { paddingPt: [0, 20], minHeightPt: heightPt, css: 'background:var(--tint)' },
  );
  const lowerPart = createStack([createPhotoRow(stripPhotos, STRIP_HEIGHT_PT, GAP_PT), captionBox], GAP_PT);
  const headshot = createPhoto(photos[0], heightPt - GAP_PT - sumHeightsPt(lowerPart(size.widthPt - 2 * MARGIN_PT)));
  const content = createStack([headshot, lowerPart], GAP_PT);
  return createBox(content, { paddingPt: [MARGIN_PT, MARGIN_PT] });
}

function createCollage(photos: PrintPhoto[], heightPt: number): Element {
  if (photos.length <= 2) return createPhotoRow(photos, heightPt, GAP_PT);
  const halfPt = (heightPt - GAP_PT) / 2;
  const createPair = (pair: PrintPhoto[]) =>
    createStack(
      pair.map((photo) => createPhoto(photo, halfPt)),
      GAP_PT,
    );
  const firstColumn = photos.length === 3 ? createPhoto(photos[0], heightPt) : createPair(photos.slice(0, 2));
  return createRow([firstColumn, createPair(photos.slice(-2))], { gapPt: GAP_PT });
}

function createDetails(context: TemplateContext): Element {
  const { fields, size, t } = context;
  const facts = listFacts(context, [...BODY_KEYS, ...PROFILE_KEYS]).map(({ label, value }) =>
    createStack([createText(label, { ...LABEL_STYLE, sizePt: 6, lineHeightPt: 9 }), createText(value, SMALL_STYLE)]),
  );
  const contacts = [
    createLabelledSection(t('presentation.section.agency'), createValueList(context, AGENCY_KEYS, SMALL_STYLE), 2),
    createLabelledSection(t('presentation.section.contact'), createValueList(context, CONTACT_KEYS, SMALL_STYLE), 2),
  ];
  const contactRow = createRow(contacts, { gapPt: GAP_PT });
  // A row cannot break across pages, so long contact details are stacked.
  const isRowShort = sumHeightsPt(contactRow(size.widthPt - 2 * MARGIN_PT)) < size.heightPt / 5;
  const title = createStack([createTitle(fields.name, { ...NAME_STYLE, sizePt: 15 }), createRule('ink', 0.5)], 6);
  return createStack(
    [title, createGrid(facts, 4, GAP_PT), isRowShort ? contactRow : createStack(contacts, SECTION_GAP_PT)],
    SECTION_GAP_PT,
  );
}

export function layoutCard(context: TemplateContext): Html[] {
  const { photos, size } = context;
  const otherPhotos = photos.slice(1);
  const stripPhotoCount = otherPhotos.length > MAX_BACK_PHOTO_COUNT ? STRIP_PHOTO_COUNT : 0;
  const details = createDetails(context);
  const freePt = size.heightPt - 2 * MARGIN_PT - SECTION_GAP_PT - sumHeightsPt(details(size.widthPt - 2 * MARGIN_PT));
  const backPhotos = otherPhotos.length > 0 ? otherPhotos.slice(stripPhotoCount) : photos;
  const collage = createCollage(backPhotos, Math.max(MIN_COLLAGE_HEIGHT_PT, Math.floor(freePt)));
  return [
    ...layoutPages(size, {
      header: createFront(context, otherPhotos.slice(0, stripPhotoCount)),
      columns: [],
      marginPt: 0,
    }),
    ...layoutPages(size, {
      marginPt: MARGIN_PT,
      columns: [{ content: createStack([collage, details], SECTION_GAP_PT), paddingPt: [MARGIN_PT, MARGIN_PT] }],
    }),
  ];
}

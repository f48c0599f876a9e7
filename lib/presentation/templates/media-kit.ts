import { sum } from '@/lib/math';
import { createBarChart, createColumnChart, type ChartEntry } from '@/lib/presentation/charts';
import {
  createBox,
  createRow,
  createSection,
  createStack,
  createText,
  createTitle,
  sumHeightsPt,
  type Element,
} from '@/lib/presentation/elements';
import type { ListKey } from '@/lib/presentation/fields';
import { CONTACT_KEYS } from '@/lib/presentation/forms';
import type { Html } from '@/lib/presentation/html';
import { parseCount, parseDecimal } from '@/lib/presentation/measurements';
import { layoutFilledPages } from '@/lib/presentation/paginate';
import { createPhotoRow, type PrintPhoto } from '@/lib/presentation/photo';

import {
  BODY_STYLE,
  createValueList,
  HAIRLINE_CSS,
  LABEL_STYLE,
  listFacts,
  listRows,
  PARAGRAPH_STYLE,
  type TemplateContext,
} from './context';

const MARGIN_PT = 36;
const MIN_BANNER_HEIGHT_PT = 200;
const MIN_STRIP_HEIGHT_PT = 122;
const MAX_PHOTO_GROWTH_PT = 200;
/** A strip of one photo would crop it to a slit, so up to this many share the banner. */
const MAX_BANNER_PHOTO_COUNT = 2;

function listChartEntries(context: TemplateContext, key: 'platforms' | 'ageGroups' | 'countries'): ChartEntry[] {
  const isCount = key === 'platforms';
  return listRows(context, key).map(([label = '', text = '']) => {
    const value = isCount ? parseCount(text) : parseDecimal(text);
    if (value === null) return { label, value: 0, formattedValue: text };
    return { label, value, formattedValue: context.formatNumber(value) + (isCount ? '' : '%') };
  });
}

function createBanner({ fields, size, t }: TemplateContext, photos: PrintPhoto[], extraPt: number): Element {
  const title = createStack(
    [
      createText(t('presentation.template.mediakit'), { ...LABEL_STYLE, sizePt: 9, color: 'paper' }),
      createTitle(fields.name, { sizePt: 44, isBold: true, color: 'paper' }),
      createText(
        [fields.headline, fields.location]
          .map((text) => text.trim())
          .filter(Boolean)
          .join(' · '),
        { sizePt: 12, lineHeightPt: 17, color: 'paper' },
      ),
    ],
    8,
  );
  const createPanel = (minHeightPt: number) =>
    createBox(title, { paddingPt: [24, MARGIN_PT], minHeightPt, css: 'background:var(--accent)' });
  if (photos.length === 0) return createPanel(MIN_BANNER_HEIGHT_PT);
  const weights = photos.length === 1 ? ([3, 2] as const) : ([4, 5] as const);
  const heightPt = sumHeightsPt(
    createPanel(MIN_BANNER_HEIGHT_PT + extraPt)((size.widthPt * weights[0]) / sum(weights)),
  );
  const row = createRow([createPanel(heightPt), createPhotoRow(photos, heightPt, 0)], { weights });
  return createBox(row, { paddingPt: [0, 0], css: 'background:var(--accent)' });
}

function createFigures(context: TemplateContext): Element {
  const followerCount = sum(listChartEntries(context, 'platforms').map(({ value }) => value));
  const followers = { label: context.t('presentation.column.followers'), value: context.formatNumber(followerCount) };
  const figures = [...(followerCount > 0 ? [followers] : []), ...listFacts(context, ['engagement', 'monthlyViews'])];
  const cells = figures.map(({ label, value }) =>
    createStack([
      createTitle(value, { sizePt: 24, isBold: true }, 1),
      createText(label, { ...LABEL_STYLE, color: 'ink', isBold: false }),
    ]),
  );
  return createBox(createRow(cells, { gapPt: 16 }), { paddingPt: [14, MARGIN_PT], css: 'background:var(--tint)' });
}

function createHeader(context: TemplateContext, extraPt: number): Element {
  const { photos } = context;
  const bannerPhotoCount = photos.length <= MAX_BANNER_PHOTO_COUNT ? photos.length : 1;
  return createStack([
    createBanner(context, photos.slice(0, bannerPhotoCount), extraPt / 2),
    createFigures(context),
    createPhotoRow(photos.slice(bannerPhotoCount), MIN_STRIP_HEIGHT_PT + extraPt / 2, 0),
  ]);
}

export function layoutMediaKit(context: TemplateContext): Html[] {
  const { fields, size, t } = context;
  const createTitledSection = (title: string, body: Element) =>
    createSection(createText(title, { sizePt: 12, lineHeightPt: 16, isBold: true }), body, 5);

  function createTable(key: ListKey, isValueEmphasized: boolean): Element {
    const valueStyle = {
      ...BODY_STYLE,
      align: 'end',
      isBold: isValueEmphasized,
      color: isValueEmphasized ? 'accent' : 'ink',
    } as const;
    const rows = listRows(context, key).map(([name = '', value = '']) => {
      const cells = [createText(name, { ...BODY_STYLE, isBold: !isValueEmphasized }), createText(value, valueStyle)];
      return createBox(createRow(cells, { gapPt: 10, weights: isValueEmphasized ? [2, 1] : [2, 3] }), {
        paddingPt: [3, 0],
        css: HAIRLINE_CSS,
      });
    });
    return createTitledSection(t(`presentation.field.${key}`), createStack(rows));
  }

  const story = [
    createText(fields.bio, PARAGRAPH_STYLE),
    createTable('collaborations', false),
    createTable('rates', true),
    createTitledSection(t('presentation.section.contact'), createValueList(context, CONTACT_KEYS)),
  ];
  const charts = [
    createTitledSection(t('presentation.field.platforms'), createBarChart(listChartEntries(context, 'platforms'))),
    createTitledSection(t('presentation.field.ageGroups'), createColumnChart(listChartEntries(context, 'ageGroups'))),
    createTitledSection(t('presentation.field.countries'), createBarChart(listChartEntries(context, 'countries'))),
  ];
  return layoutFilledPages(size, MAX_PHOTO_GROWTH_PT, (extraPt) => ({
    header: createHeader(context, extraPt),
    marginPt: 30,
    headerGapPt: 22,
    columns: [
      { content: createStack(story, 15), weight: 3, paddingPt: [MARGIN_PT, 32] },
      { content: createStack(charts, 15), weight: 2, paddingPt: [0, MARGIN_PT] },
    ],
  }));
}

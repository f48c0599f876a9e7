import {
  createBox,
  createRow,
  createRule,
  createSection,
  createStack,
  createText,
  createTitle,
  type Element,
} from '@/lib/presentation/elements';
import type { ListKey } from '@/lib/presentation/fields';
import { AGENCY_KEYS, APPEARANCE_KEYS, CONTACT_KEYS, CREDIT_KEYS, PROFILE_KEYS } from '@/lib/presentation/forms';
import type { Html } from '@/lib/presentation/html';
import { layoutPages } from '@/lib/presentation/paginate';
import { createPhoto } from '@/lib/presentation/photo';

import {
  createFactTable,
  createLabelledSection,
  createValueList,
  LABEL_STYLE,
  listRows,
  PARAGRAPH_STYLE,
  type TemplateContext,
} from './context';

const SIDEBAR_STYLE = { sizePt: 8.5, lineHeightPt: 13 };
const CREDIT_STYLE = { sizePt: 9.5, lineHeightPt: 14 };

function createRuledSection(title: string, body: Element): Element {
  const heading = createText(title, { sizePt: 13, lineHeightPt: 18, isSerif: true });
  return createSection(createStack([heading, createRule('accent', 0.75)], 3), body, 5);
}

function createCredits(context: TemplateContext, key: ListKey): Element {
  const rows = listRows(context, key).map(([production = '', role = '', company = '']) => {
    const cells = [
      createText(production, { ...CREDIT_STYLE, isBold: true }),
      createText(role, CREDIT_STYLE),
      createText(company, CREDIT_STYLE),
    ];
    return createBox(createRow(cells, { gapPt: 8, weights: [7, 5, 7] }), { paddingPt: [2.5, 0] });
  });
  return createRuledSection(context.t(`presentation.field.${key}`), createStack(rows));
}

export function layoutCv(context: TemplateContext): Html[] {
  const { fields, photos, size, t } = context;
  const sidebar = [
    createPhoto(photos[0], 190),
    createLabelledSection(
      t('presentation.section.profile'),
      createFactTable(context, [...PROFILE_KEYS, ...APPEARANCE_KEYS], SIDEBAR_STYLE),
    ),
    createLabelledSection(t('presentation.section.agency'), createValueList(context, AGENCY_KEYS, SIDEBAR_STYLE)),
    createLabelledSection(t('presentation.section.contact'), createValueList(context, CONTACT_KEYS, SIDEBAR_STYLE)),
  ];
  const main = [
    createStack(
      [
        createTitle(fields.name, { sizePt: 38, isSerif: true }),
        createText(fields.headline, { ...LABEL_STYLE, sizePt: 9, lineHeightPt: 13 }),
      ],
      3,
    ),
    createText(fields.bio, PARAGRAPH_STYLE),
    ...CREDIT_KEYS.map((key) => createCredits(context, key)),
    createRuledSection(
      t('presentation.field.skills'),
      createText(fields.skills, { ...CREDIT_STYLE, lineHeightPt: 14, align: 'natural' }),
    ),
  ];
  return layoutPages(size, {
    marginPt: 40,
    columns: [
      { content: createStack(sidebar, 22), weight: 34, paddingPt: [26, 22], isTinted: true },
      { content: createStack(main, 17), weight: 66, paddingPt: [28, 32] },
    ],
  });
}

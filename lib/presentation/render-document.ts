import type { AppTranslate } from '@/locales/app';
import { paletteSchema, type Palette } from '@/shared/palette';

import type { Fields } from './fields';
import { markup } from './html';
import { getPageSize, MAX_PHOTO_COUNTS, type PageSize, type Paper, type Template, type UnitSystem } from './options';
import type { PrintPhoto } from './photo';
import { layoutCard } from './templates/card';
import { layoutCv } from './templates/cv';
import { layoutMediaKit } from './templates/media-kit';
import { layoutPet } from './templates/pet';
import { layoutPortfolio } from './templates/portfolio';

export interface DocumentContent {
  template: Template;
  fields: Fields;
  photos: PrintPhoto[];
  palette: Palette;
  paper: Paper;
  units: UnitSystem;
}

export interface DocumentLocale {
  t: AppTranslate;
  language: string;
  direction: 'ltr' | 'rtl';
  formatNumber(value: number): string;
}

export interface PrintDocument extends PageSize {
  html: string;
  pageCount: number;
}

const LAYOUTS = {
  portfolio: layoutPortfolio,
  card: layoutCard,
  mediakit: layoutMediaKit,
  pet: layoutPet,
  cv: layoutCv,
};
/** Print engines round the page height, and content of exactly that height could add a blank page. */
const ROUNDING_ALLOWANCE_PT = 1;

/**
 * Lays a presentation out as explicit pages. On iOS, expo-print gives an automatic page break no margins, and on
 * Android it runs no script, so text is measured here. A page only has a minimum height: too low an estimate cuts nothing.
 * The fonts are the system's, which cover every script without a network.
 */
export function renderDocument(content: DocumentContent, locale: DocumentLocale): PrintDocument {
  const { template, fields, units } = content;
  const { t, language, direction, formatNumber } = locale;
  const { widthPt, heightPt } = getPageSize(template, content.paper);
  const size = { widthPt, heightPt: heightPt - ROUNDING_ALLOWANCE_PT };
  const photos = content.photos.slice(0, MAX_PHOTO_COUNTS[template]);
  const pages = LAYOUTS[template]({ fields, photos, units, size, t, formatNumber });
  const { paper, tint, accent, ink } = paletteSchema.parse(content.palette);
  const [start, end] = direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];

  const html = markup`<!doctype html>
<html lang="${language}" dir="${direction}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${t(`presentation.template.${template}`)}</title>
<style>
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html {
  --paper: ${paper}; --tint: ${tint}; --accent: ${accent}; --ink: ${ink}; --start: ${start}; --end: ${end};
  --serif: 'Iowan Old Style', 'Noto Serif', Georgia, serif;
  --sans: 'Helvetica Neue', Roboto, 'Noto Sans', Arial, sans-serif;
  background: var(--paper); -webkit-text-size-adjust: none; text-size-adjust: none;
}
section { display: flex; flex-direction: column; width: ${widthPt}pt; min-height: ${size.heightPt}pt; background: var(--paper) }
section + section { page-break-before: always }
p { white-space: pre-line; overflow-wrap: anywhere; unicode-bidi: plaintext; font-variant-ligatures: no-common-ligatures !important }
.columns { display: flex; flex-grow: 1 }
.box { display: flex; flex-direction: column; justify-content: center }
.photo { position: relative; overflow: hidden }
.photo img { position: absolute }
</style>
<body>${pages.map((page) => markup`<section>${page}</section>`)}</body>
</html>`;
  return { html: String(html), widthPt, heightPt, pageCount: Math.max(1, pages.length) };
}

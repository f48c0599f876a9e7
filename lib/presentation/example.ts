import type { AppTranslate } from '@/locales/app';
import type { Palette } from '@/shared/palette';

import { isMeasurementKey, LIST_COLUMNS, type Fields, type ListKey } from './fields';
import { getSubjectKey, TEMPLATE_FORMS, type Form } from './forms';
import { MAX_PHOTO_COUNTS, type Template } from './options';
import type { PrintPhoto } from './photo';
import type { DocumentContent } from './render-document';

const PHOTO_GEOMETRY = { width: 400, height: 500, focalX: 0.5, focalY: 0.45 };
const PERSON_SHAPES = '<circle cx="200" cy="200" r="72"/><path d="M60 500v-80a140 128 0 0 1 280 0v80z"/>';
const PAW_SHAPES = `<path d="M200 222c34 0 78 54 78 84 0 42-50 22-78 22s-78 20-78-22c0-30 44-84 78-84z"/>
  <ellipse cx="166" cy="164" rx="25" ry="35"/><ellipse cx="234" cy="164" rx="25" ry="35"/>
  <ellipse cx="112" cy="220" rx="22" ry="30"/><ellipse cx="288" cy="220" rx="22" ry="30"/>`;
/** A placeholder list has one row for each. They give its chart a shape. */
const ROW_NUMBERS = ['50', '30', '20'];

function drawPlaceholderPhoto(template: Template, { tint, ink }: Palette): PrintPhoto {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PHOTO_GEOMETRY.width} ${PHOTO_GEOMETRY.height}">
    <rect width="100%" height="100%" fill="${tint}"/><rect width="100%" height="100%" fill="${ink}" opacity=".1"/>
    <g fill="${ink}" opacity=".25">${template === 'pet' ? PAW_SHAPES : PERSON_SHAPES}</g></svg>`;
  return { ...PHOTO_GEOMETRY, dataUri: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

function createPlaceholderRows(key: ListKey, t: AppTranslate): string[][] {
  return ROW_NUMBERS.map((number) =>
    LIST_COLUMNS[key].map((column) =>
      column === 'followers' || column === 'percent' ? number : t(`presentation.column.${column}`),
    ),
  );
}

/** Returns each text and list of `form` with its own label as its value. */
function createPlaceholderFields({ sections, lists }: Form, t: AppTranslate): Partial<Fields> {
  const textKeys = sections.flatMap(({ keys }) => keys).filter((key) => !isMeasurementKey(key));
  return Object.fromEntries([
    ...textKeys.map((key) => [key, t(`presentation.field.${key}`)]),
    ...lists.map((key) => [key, createPlaceholderRows(key, t)]),
  ]);
}

/**
 * Returns `content` with a placeholder in every photo frame, to show the layout before there are photos.
 * Labels stand in for the text until more than a name has been typed, so they never mix with the user's details.
 */
export function createExampleContent(content: Omit<DocumentContent, 'photos'>, t: AppTranslate): DocumentContent {
  const { template, fields, palette } = content;
  const form = TEMPLATE_FORMS[template];
  const subjectKey = getSubjectKey(template);
  const hasDetails =
    form.sections.some(({ keys }) => keys.some((key) => key !== 'name' && key !== subjectKey && fields[key])) ||
    form.lists.some((key) => fields[key].length > 0);
  return {
    ...content,
    fields: {
      ...fields,
      ...(!hasDetails && createPlaceholderFields(form, t)),
      name: fields.name || t('presentation.field.name'),
      petName: fields.petName || t('presentation.field.petName'),
    },
    photos: Array<PrintPhoto>(MAX_PHOTO_COUNTS[template]).fill(drawPlaceholderPhoto(template, palette)),
  };
}

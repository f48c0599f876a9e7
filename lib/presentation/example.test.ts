import { PRESENTATION_PALETTES } from '@/constants/presentation-palettes';
import { createAppTranslator } from '@/locales/app';

import { createExampleContent } from './example';
import { EMPTY_FIELDS } from './fields';

const createExample = (template, fields = {}, language: 'en' | 'de' = 'en') =>
  createExampleContent(
    {
      template,
      fields: { ...EMPTY_FIELDS, ...fields },
      palette: PRESENTATION_PALETTES.navy,
      paper: 'a4',
      units: 'metric',
    },
    createAppTranslator(language),
  );

test('fills every photo frame of the template', () => {
  expect(createExample('card').photos).toHaveLength(8);
});

test('shows the label of an empty field in the language of the app', () => {
  expect(createExample('card', {}, 'de').fields.headline).toBe('Beruf');
});

test('keeps a typed name among the placeholders', () => {
  expect(createExample('pet', { petName: 'Biscuit' }).fields).toMatchObject({ petName: 'Biscuit', breed: 'Breed' });
});

test('adds no placeholder rows to typed credits', () => {
  const film = [['Salt', 'Irene', '']];

  expect(createExample('cv', { film }).fields).toMatchObject({ film, theatre: [] });
});

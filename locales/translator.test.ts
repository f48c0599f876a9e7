import { createTranslator } from './translator';

test('selects the plural form by the rules of the language', () => {
  const t = createTranslator('pl', { days: { one: '{{count}} dzień', few: 'few', many: '{{count}} dni', other: 'x' } });

  expect(t('days', { count: 5 })).toBe('5 dni');
});

test('does not expand a placeholder inside a parameter value', () => {
  const t = createTranslator('en', { greeting: '{{title}} for {{role}}' });

  expect(t('greeting', { title: '{{role}} $&', role: 'Mara' })).toBe('{{role}} $& for Mara');
});

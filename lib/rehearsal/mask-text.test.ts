import { maskText } from './mask-text';

test.each([
  ['initials', "Don't go, Élise.", 'D··· g·, É····.'],
  ['initials', 'मीरा', 'मी·'],
  ['initials', '修好了，你就不来了。', '修··，你····。'],
  ['hidden', 'So go.', '•• ••.'],
] as const)('%s turns %s into %s', (hideMode, text, expected) => {
  expect(maskText(text, hideMode)).toBe(expected);
});

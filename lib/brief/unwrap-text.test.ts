import { unwrapText } from './unwrap-text';

test('rejoins Korean that a mail program wrapped by its character count', () => {
  const line = Array(12).fill('셀프테이프').join(' ');
  const text = [line, line, '제출'].join('\n');

  expect(unwrapText(text, [{ start: 0, end: text.length }]).text).not.toMatch(/\n./);
});

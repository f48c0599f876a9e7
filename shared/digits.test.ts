import { extractDigits } from './digits';

test.each(['482913', 'PIN: 482 913.', '٤٨٢٩١٣', '۴۸۲۹۱۳', '४८२९१३', '๔๘๒๙๑๓', '４８２９１３'])(
  'extracts the ASCII digits of %s',
  (text) => {
    expect(extractDigits(text)).toBe('482913');
  },
);

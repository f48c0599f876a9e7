import { SAMPLE_FIELDS } from '@/dev/print-server/sample-content';
import { LIST_COLUMNS, LONG_TEXT_KEYS, MAX_SHORT_TEXT_LENGTH, SHORT_TEXT_KEYS } from '@/lib/presentation/fields';

const SCRIPT_SAMPLES = [
  '東京を拠点に活動する俳優です。舞台と映像の両方で経験を積んできました。'.repeat(5),
  'मैं मुंबई में रहने वाली अभिनेत्री हूँ और रंगमंच पर काम करती हूँ। '.repeat(4),
  'أنا ممثلة أعيش في القاهرة وأعمل في المسرح والسينما منذ عشر سنوات. '.repeat(4),
  `https://reyes.example/${'long-path/'.repeat(14)}?a=1&b=2`,
  '<b>Bold</b> <script>alert(1)</script>',
];
const fillShortText = (prefix) =>
  `${prefix} ${'Wolfeschlegel Montgomery de la Cruz '.repeat(4)}`.slice(0, MAX_SHORT_TEXT_LENGTH);

/** Every field at or beyond a realistic maximum. Each long text ends with `END`, and each list with the row `Row24`. */
export const OVERLONG_FIELDS = {
  ...SAMPLE_FIELDS,
  ...Object.fromEntries(SHORT_TEXT_KEYS.map((key) => [key, fillShortText(key)])),
  ...Object.fromEntries(
    LONG_TEXT_KEYS.map((key) => [key, [`${SAMPLE_FIELDS.bio} `.repeat(8), ...SCRIPT_SAMPLES, 'END'].join('\n')]),
  ),
  ...Object.fromEntries(
    Object.keys(LIST_COLUMNS).map((key) => [
      key,
      Array.from({ length: 25 }, (_, index) => [
        index % 8 === 1 ? fillShortText('Row') : `Row${index}`,
        String(index + 3),
        'Northlight',
      ]),
    ]),
  ),
};

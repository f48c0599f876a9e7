import { CancelledError } from '@/lib/user-error';

import { parseBrief, parseBriefAsync } from './parse-brief';
import type { TextRange } from './types';

/** The reference date is a Monday. */
const parse = (text: string, locale = 'en-US') => parseBrief(text, { locale, referenceDate: '2027-03-01' });
const slice = (text: string, range: TextRange | undefined) => text.slice(range?.start ?? 0, range?.end ?? 0);

describe('deadline', () => {
  test('offers the other order of a numeric date that only the locale decides', () => {
    expect(parse('Deadline: 04/05/2027', 'en-GB').deadline).toMatchObject({
      value: { date: '2027-05-04' },
      alternativeDate: '2027-04-05',
    });
  });

  test('offers no other order when a weekday decides', () => {
    expect(parse('Deadline: Tuesday 04/05/2027').deadline).toMatchObject({
      value: { date: '2027-05-04' },
      alternativeDate: null,
    });
  });

  test('proposes the earlier reading of "next Friday"', () => {
    expect(parse('Please send it by next Friday.').deadline).toMatchObject({
      value: { date: '2027-03-05' },
      alternativeDate: '2027-03-12',
    });
  });

  test('offers the stated weekday when it contradicts the date', () => {
    expect(parse('Due Friday, March 11').deadline).toMatchObject({
      value: { date: '2027-03-11' },
      alternativeDate: '2027-03-12',
    });
  });

  test('counts "tomorrow" from the date of the email', () => {
    expect(parse('Sent: 26 February 2027 10:00\n\nWe need the tape by tomorrow.').deadline?.value.date).toBe(
      '2027-02-27',
    );
  });

  test.each([
    ['Tapes are due on the twenty-first of March.', '2027-03-21'],
    ['Envía el vídeo antes del treinta y uno de marzo.', '2027-03-31'],
    ["Merci d'envoyer la vidéo avant le dix-huit mars.", '2027-03-18'],
    ['Bitte schick das Video bis zum dritten März.', '2027-03-03'],
    ['Invia il video entro il ventotto marzo.', '2027-03-28'],
    ['Envie o vídeo até vinte e dois de março.', '2027-03-22'],
    ['Пришлите видео до двадцать третьего марта.', '2027-03-23'],
  ])('reads the spelled day in "%s"', (text, expectedDate) => {
    expect(parse(text).deadline?.value.date).toBe(expectedDate);
  });

  test('does not read "the second may" as a date', () => {
    expect(parse('Send two takes by email, and the second may be shorter.').deadline).toBeNull();
  });

  test.each([
    ['Please send the tape within two weeks.', '2027-03-15'],
    ['Please send the tape within forty-eight hours.', '2027-03-03'],
    ['请在三天内提交视频。', '2027-03-04'],
    ['動画は今月末までに提出してください。', '2027-03-31'],
  ])('counts the period in "%s" from the day of import', (text, expectedDate) => {
    expect(parse(text).deadline?.value.date).toBe(expectedDate);
  });

  test('keeps a past deadline', () => {
    expect(parse('Deadline: June 1, 2025').deadline?.value.date).toBe('2025-06-01');
  });

  test('ignores a date that does not exist', () => {
    expect(parse('Deadline: February 30').deadline).toBeNull();
  });

  test('ignores shoot and callback dates', () => {
    expect(parse('We shoot on April 4. Callbacks are March 20 at 2pm.').deadline).toBeNull();
  });

  test('ignores an appointment', () => {
    expect(parse('Please come to the studio on March 12 at 3pm.').deadline).toBeNull();
  });

  test('ignores the earliest day of sending', () => {
    expect(parse("Don't send anything before March 5. Deadline March 9.").deadline?.value.date).toBe('2027-03-09');
  });

  test('proposes the last day of a period', () => {
    expect(parse('Submissions: March 2-9').deadline?.value.date).toBe('2027-03-09');
  });

  test('reads 12am as the start of its day', () => {
    expect(parse('Due March 12 at 12am').deadline?.value.time).toBe('00:00');
  });

  test('names the time zone as written', () => {
    expect(parse('Due March 20 at 5pm Pacific Time').deadline).toMatchObject({
      value: { utcOffsetMinutes: -420 },
      timeZoneName: 'Pacific Time',
    });
  });

  test('has the range of its date and time in the source', () => {
    const text = '🎬 Größe\r\n> Deadline: March 20 at 5pm, thanks';

    expect(slice(text, parse(text).deadline?.range)).toBe('March 20 at 5pm');
  });
});

describe('names', () => {
  test('proposes a labelled title', () => {
    expect(parse('Hello!\nProject: Night Ferry (short film)').title?.value).toBe('Night Ferry');
  });

  test('proposes the role without its description', () => {
    expect(parse('Role: MAYA, 25-35, an accountant').role?.value).toBe('MAYA');
  });

  test('proposes the file-name rule as written', () => {
    expect(parse('Please label the file Lastname_Firstname_MAYA.').fileNameRule?.value).toBe('Lastname_Firstname_MAYA');
  });

  test('proposes the delivery address, not the one for questions', () => {
    expect(parse('Questions: help@example.com\nSend the tape to tapes@example.com.').submitTo?.value).toBe(
      'tapes@example.com',
    );
  });

  test('proposes an upload link', () => {
    expect(parse('Upload it at https://example.com/Up?id=7.').submitTo?.value).toBe('https://example.com/Up?id=7');
  });
});

describe('files', () => {
  test('takes a corrected size limit', () => {
    expect(parse('Videos up to 500 MB.\n\nCorrection: keep the video under 200 MB.').maxFileMB?.value).toBe(200);
  });

  test('proposes the lower end of a range as the minimum length', () => {
    expect(parse('The video should run 60-90 seconds.').minDurationSec?.value).toBe(60);
  });

  test('lists the slate and each named scene as required files', () => {
    expect(
      parse('Send your slate, Scene 1 and Scene 2 as separate files.').requiredFiles.map(({ value }) => value),
    ).toEqual([
      { kind: 'slate', label: null },
      { kind: 'scene', label: 'Scene 1' },
      { kind: 'scene', label: 'Scene 2' },
    ]);
  });

  test.each([
    ['Slate with your name. Upload each scene as a separate file.', ['slate', 'scene']],
    ['Start with a slate. Upload the slate and the scene as separate files.', ['slate', 'scene']],
    ['Send two scenes, each with a slate, as separate files.', ['scene', 'scene']],
  ])('lists the required files of %j', (text, expectedKinds) => {
    expect(parse(text).requiredFiles.map(({ value }) => value.kind)).toEqual(expectedKinds);
  });

  test('takes no title from a first line that names the role', () => {
    expect(parse('Role: Mara\nPlease send your tape by Friday.').title).toBeNull();
  });

  test.each([
    ['Slate first with your name and height, then the scene, all in one file.', 'your name and height'],
    ['Slate with your name and send it by Friday.', null],
  ])('reads the contents of the slate after "with" in %j', (text, expectedDetail) => {
    expect(parse(text).checklistTopics[0]).toMatchObject({ value: 'slate', detail: expectedDetail });
  });

  test('gives the contents of the slate', () => {
    expect(parse('Start with a slate (name, height, city).').checklistTopics[0]?.detail).toBe('name, height, city');
  });
});

describe('a language without a vocabulary', () => {
  const POLISH_BRIEF = 'Zgłoszenia przyjmujemy 15.03.2027. Zdjęcia 20.04.2027. Nagranie 16:9, plik 200 MB.';

  test('has no language', () => {
    expect(parse(POLISH_BRIEF).language).toBeNull();
  });

  test('proposes the earliest numeric date', () => {
    expect(parse(POLISH_BRIEF).deadline?.value.date).toBe('2027-03-15');
  });

  test('finds the size and the ratio', () => {
    expect(parse(POLISH_BRIEF)).toMatchObject({ maxFileMB: { value: 200 }, ratios: [{ value: '16:9' }] });
  });
});

test('suggests nothing for empty text', () => {
  expect(Object.values(parse('')).flat().filter(Boolean)).toEqual([]);
});

describe('clock time', () => {
  test.each([
    ['Tapes are due Friday at half past five.', '17:30'],
    ['Tapes are due Friday at quarter to twelve.', '11:45'],
    ['Bitte schick uns das Video bis Freitag um halb eins.', '12:30'],
  ])('reads the fraction of an hour in %s', (text, expectedTime) => {
    expect(parse(text).deadline?.value.time).toBe(expectedTime);
  });

  test('reads an hour after an at sign', () => {
    expect(parse('Tapes are due March 12 @ 5').deadline?.value.time).toBe('17:00');
  });

  test('moves a Japanese hour past 24 to the next day', () => {
    expect(parse('応募の締切は3月31日25時です。').deadline?.value).toMatchObject({ date: '2027-04-01', time: '01:00' });
  });
});

test('reads no date in "may first" before a verb', () => {
  expect(parse('Before you send it you may first rehearse with a friend.').deadline).toBeNull();
});

test('proposes no deadline from third-person narration', () => {
  const text = 'A retired locksmith has to find the owner of a stolen violin by Friday or lose the shop.';

  expect(parse(text).deadline).toBeNull();
});

test('gives the cell as the source of a deadline under a column heading', () => {
  const text = 'Shoot\tTapes due\tCallback\nApril 2\tMarch 12\tMarch 20';

  expect(slice(text, parse(text).deadline?.range)).toBe('March 12');
});

describe('slate order', () => {
  const isSlateFirst = (text: string) => parse(text).checklistTopics.find(({ value }) => value === 'slate')?.isFirst;

  test.each([
    'Please start with a slate, then do the scene.',
    'First, introduce yourself to the camera.',
    'Antes de la escena, preséntate a la cámara.',
    'Commencez par une présentation de vous.',
    'Bitte stell dich am Anfang kurz vor und spiel dann die Szene.',
    "All'inizio del video fai una presentazione.",
    'Comece com uma apresentação para a câmera.',
    '请先做自我介绍，再表演。',
    '冒頭で自己紹介をしてください。',
    '먼저 자기소개를 해 주세요.',
    'शुरू में अपना परिचय दें।',
    'Сначала представьтесь.',
    'في البداية عرف بنفسك.',
  ])('puts the slate first for %s', (text) => {
    expect(isSlateFirst(text)).toBe(true);
  });

  test.each([
    'Please include a slate.',
    'Do the scene first, then the slate.',
    'Do the scene first and slate at the end.',
    'Slate with your first name and height.',
  ])('leaves the order open for %s', (text) => {
    expect(isSlateFirst(text)).toBeUndefined();
  });
});

test('refuses text past the character limit', () => {
  expect(() => parse('a'.repeat(500_001))).toThrow('text.length (500001) must be at most 500000');
});

describe('parseBriefAsync', () => {
  const options = { locale: 'en-US', referenceDate: '2027-03-01' };

  afterEach(() => jest.restoreAllMocks());

  test('reports progress when its steps are slow', async () => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1000));
    const onProgress = jest.fn();

    await parseBriefAsync('Due March 12', options, { signal: new AbortController().signal, onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.35, 0.55, 0.65, 0.8, 0.9]);
  });

  test('rejects after an abort', async () => {
    const controls = { signal: AbortSignal.abort(), onProgress: jest.fn() };

    await expect(parseBriefAsync('Due March 12', options, controls)).rejects.toBeInstanceOf(CancelledError);
  });
});

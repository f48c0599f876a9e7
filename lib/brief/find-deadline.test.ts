import { parseBrief } from './parse-brief';

/** The reference date is a Monday. */
const parseDeadline = (text: string) =>
  parseBrief(text, { locale: 'en-GB', referenceDate: '2027-03-01' }).deadline?.value ?? null;

test.each([
  ['Please send the tape by ten to five on Friday.', '16:50'],
  ['Please send the tape by 8 on Friday evening.', '20:00'],
  ['Mándame el vídeo el jueves antes de las ocho menos cuarto de la tarde.', '19:45'],
  ["Merci d'envoyer la vidéo jeudi avant midi et demi.", '12:30'],
  ['Bitte schick das Video bis Donnerstag, zehn vor sechs.', '17:50'],
  ['Mandami il video giovedì entro le sei meno un quarto.', '17:45'],
  ['Me manda o vídeo na quinta até quinze para as seis da tarde.', '17:45'],
  ['Пришли видео в четверг до четверти шестого вечера.', '17:15'],
  ['Пришли видео в четверг до полседьмого вечера.', '18:30'],
  ['请在周四下午五点一刻前把视频发给我。', '17:15'],
  ['영상은 목요일 저녁 여덟 시 반까지 보내 주세요.', '20:30'],
  ['वीडियो गुरुवार दोपहर ढाई बजे तक भेज दीजिए।', '14:30'],
  ['أرسل الفيديو يوم الخميس قبل الساعة السادسة إلا ربعًا مساءً.', '17:45'],
])('reads the time in words of %j', (text, expectedTime) => {
  expect(parseDeadline(text)?.time).toBe(expectedTime);
});

test('takes the time outside the parentheses', () => {
  expect(parseDeadline('Tapes are due at 5pm ET (2pm PT) on March 10.')).toEqual({
    date: '2027-03-10',
    time: '17:00',
    utcOffsetMinutes: -300,
  });
});

test('reads no time in a number of scenes', () => {
  expect(parseDeadline('Entro venerdì invia il video con le 2 scene.')?.time).toBeNull();
});

test.each([
  ['Tapes are due a week on Friday.', '2027-03-12'],
  ['请在下下周五前把视频发给我。', '2027-03-19'],
  ['Schick das Video bis Freitag nächster Woche.', '2027-03-12'],
  ['Send your tape the day before the callback on 12 March.', '2027-03-11'],
  ['The callback is on 12 March. Please send your tape two days before.', '2027-03-10'],
  ['3月12日に審査しますので、動画は前日までに送ってください。', '2027-03-11'],
  ['Пришлите видео в течение недели.', '2027-03-08'],
])('counts from another day in %j', (text, expectedDate) => {
  expect(parseDeadline(text)?.date).toBe(expectedDate);
});

test.each([
  ['Auditions are due the first Monday in April.', '2027-04-05'],
  ['Tapes are due by the last Friday of March.', '2027-03-26'],
])('reads a weekday of a month in %j', (text, expectedDate) => {
  expect(parseDeadline(text)?.date).toBe(expectedDate);
});

test.each([
  ['Shoot Callback Deadline\n22 March 15 March 9 March', '2027-03-09'],
  ['Veröffentlicht Abgabe Recall Dreh\n01.03. 09.03. 15.03. 22.03.', '2027-03-09'],
  ['发布 截止 复试 拍摄\n3月1日 3月9日 3月15日 3月22日', '2027-03-09'],
])('finds the column of the deadline in %j', (text, expectedDate) => {
  expect(parseDeadline(text)?.date).toBe(expectedDate);
});

test.each([
  ['Send your tape and signed NDA by Friday.', '2027-03-05'],
  ['Envía tu vídeo para el taller antes del viernes.', '2027-03-05'],
])('ignores the incidental event in %j', (text, expectedDate) => {
  expect(parseDeadline(text)?.date).toBe(expectedDate);
});

test.each([
  ['Deadline: 5 March → 12 March', '2027-03-12'],
  ['Tapes due 10 March → callbacks 15 March', '2027-03-10'],
  ['Tapes due 01.03.2027 - 10.03.2027', '2027-03-10'],
  ['The mixer has moved to 25 March. The deadline is still 9 March.', '2027-03-09'],
  ["Casting's deadline is Friday at noon but please get it to me by Thursday.", '2027-03-04'],
])('chooses between the dates of %j', (text, expectedDate) => {
  expect(parseDeadline(text)?.date).toBe(expectedDate);
});

test.each([
  'Tom has until Friday to find the money.',
  'A nurse must deliver a kidney across the city by midnight on Friday.',
  'Lucía debe pagar la deuda de su padre antes del 31 de marzo.',
])('proposes no deadline from the plot line %j', (text) => {
  expect(parseDeadline(text)).toBeNull();
});

test.each([
  'You would need to be free 17-19 March.',
  'Necesitas estar libre hasta el 19 de marzo para este casting.',
  "Il faut être libre jusqu'au 19 mars pour ce projet.",
  'Du musst bis zum 19. März Zeit haben, und das ist wichtig.',
  'Devi essere libero fino al 19 marzo per il progetto.',
  'Você precisa estar livre até 19 de março para o projeto.',
  'Нужно быть свободным до 19 марта для этого проекта.',
  '需要在3月19日前一直有空。',
  '3月19日まで予定を空けてください。',
  '3월 19일까지 일정을 비워 주세요.',
  'आपको 19 मार्च तक खाली रहना होगा।',
  'يجب أن تكون متفرغًا حتى 19 مارس.',
])('takes no deadline from the availability in %j', (text) => {
  expect(parseDeadline(text)).toBeNull();
});

test.each(["If you're free, send a tape by 19 March.", '有空的话请在3月19日前把视频发给我。'])(
  'keeps the deadline after the condition in %j',
  (text) => {
    expect(parseDeadline(text)?.date).toBe('2027-03-19');
  },
);

test.each(['Previews from 2 April; closes 20 May.', 'Usage: 1 year, expires 1 March 2028.'])(
  'takes no deadline from the end of the job in %j',
  (text) => {
    expect(parseDeadline(text)).toBeNull();
  },
);

test('applies "by" across a time, a zone and a comma', () => {
  expect(parseDeadline('Showreels and CVs by midday (GMT), Wednesday 17 March.')?.date).toBe('2027-03-17');
});

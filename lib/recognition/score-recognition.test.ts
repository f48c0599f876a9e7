import { toRecognizedLines } from '@/tests/support/recognition';

import { scoreRecognition } from './score-recognition';
import { detectWritingSystem } from './writing-systems';

const REAL_TEXTS = [
  [
    'latin',
    'Deadline: 1 June 2025, 5pm PT\nMP4 (H.264), max 100MB, 1080p.\nName it Last_First, send to jo@example.com',
  ],
  ['latin', 'Bitte schicken Sie Ihr Selbstporträt bis 15. Januar. Höchstens zwei Minuten, Querformat.'],
  ['latin', 'Prosimy o przesłanie nagrania w poziomie do 15 stycznia. Szczegóły w załączniku.'],
  ['latin', 'Vui lòng gửi video trước ngày 15 tháng 1. Độ dài tối đa hai phút.'],
  ['latin', 'INT. FERRY - NIGHT\nMARA (CONT’D)\nYou kept the ticket.\nMcKAY (V.O.)\nI keep everything.'],
  ['latin', 'URGENT CASTING\nShoot: 18 June, Mumbai\nBudget: 25k per day'],
  ['latin', '**Role:** Nora\n**Deadline:** 1 June'],
  ['chinese', '初稿时间：5.19\n发布时间：5.29\n视频角色'],
  ['japanese', '動画納品期限\n2027/11/12(金)\n撮影予定\nファイル名'],
  ['chinese', '请在1月15日前发送试镜视频，时长不超过两分钟。'],
  ['japanese', '動画は1月15日までに送ってください。長さは2分以内です。'],
  ['korean', '영상은 1월 15일까지 보내 주세요. 길이는 2분 이내입니다.'],
  ['devanagari', 'कृपया अपना वीडियो 15 जनवरी तक भेजें। अवधि दो मिनट से कम होनी चाहिए।'],
];

/** The output of Tesseract's English model for printed briefs in each script. */
const LATIN_NOISE = {
  Thai: 'dssmAsuauAsuauaaw\nAsaunav3alouusthdmetuduf 15 uasiAL\nANUEIUIAU 2 uli aguuduau\nWukavdEeu Wulukthdawu',
  Cyrillic: 'KacTvHr Ha ponb AHHbI\nMpuwnnte camonpobsbl fo 15 AHBaps.\nJnntenbHOCTb He 60/1ee ABYX MUHYT.',
  Arabic: 'mle 15 Jus gual Jw) zn\noxiind> 6 ay Y saoll',
  Greek: 'Akpdaon ya tov polo tng Avvag\nYtellte to Bivteo wg 15 lavouapiou.\nAtdpkela €wg SVo Aetttd.',
  Hebrew: '0101 "WN TH7ON7 |WIN\nann 15 Ty (10000 NX NI7YT7 KX)\nNI7T MY TY IN',
};

test.each(REAL_TEXTS)('accepts %s text: %s', (writingSystem, text) => {
  expect(scoreRecognition(toRecognizedLines(text), writingSystem)).toBeGreaterThan(0);
});

test.each(REAL_TEXTS)('detects the writing system %s in: %s', (writingSystem, text) => {
  expect(detectWritingSystem(text)).toBe(writingSystem);
});

test.each(Object.entries(LATIN_NOISE))('rejects the Latin noise of %s text', (_script, text) => {
  expect(scoreRecognition(toRecognizedLines(text), 'latin')).toBe(0);
});

test('rejects rare Chinese characters even when they are labelled as Chinese', () => {
  expect(scoreRecognition(toRecognizedLines('凵匚冂卩厶乚丩勹廴爿', 'zh'), 'chinese')).toBe(0);
});

test('tolerates more misread words on a page with a reported language', () => {
  const text = 'Molimo pošaljite snimku do petka, a poz4dina neka bude jednostavna';

  const isAccepted = (languageCode) => scoreRecognition(toRecognizedLines(text, languageCode), 'latin') > 0;

  expect([isAccepted('hr'), isAccepted('und')]).toEqual([true, false]);
});

test('tolerates more misread words on a page with frequent words', () => {
  const lines = toRecognizedLines('Please send the tape by Friday and keep the backgr0und plain');

  expect(scoreRecognition(lines, 'latin')).toBeGreaterThan(0);
});

test('rejects the Latin fragments of a page whose own script was skipped', () => {
  const lines = toRecognizedLines('Casting\nself-tape\nMP4, 1080p, 100 MB\nGoogle Drive\njo@example.com', 'en');

  expect(scoreRecognition(lines, 'latin')).toBe(0);
});

test.each([
  ['korean', 'Bengali', '정여(너되] 6어186<띄이 이이) 띄18(이이 디욱\n15109 의181(에일 (지혁 01[열이 8@ 90잉원1(9|'],
  ['japanese', 'Arabic', '3 abe) 5 出 s。ごに\n15 3 al Ju ラテ\nりな 92 ひとっアカ) ea'],
  ['devanagari', 'Gujarati', 'चारेरात भाटे 5लाडारो, कोछसे छे\nशुरुवार सुधीभां विडिखो, भोऊलो,\nशूटिंग समदावाध्मां थे'],
])('rejects the noise of Tesseract’s %s model for %s text', (writingSystem, _script, text) => {
  expect(scoreRecognition(toRecognizedLines(text), writingSystem)).toBe(0);
});

import fc from 'fast-check';

import { getFileBaseName, getProjectBaseName, getRatioSuffix, isNamingIncomplete } from './export-names';
import { findUnusedFileName, toSafeBaseName } from './safe-file-name';

const naming = { performerName: 'Ana Reyes', role: 'Mara', title: 'Night Ferry', fileNameRule: null };

test.each([
  ['Lastname_Firstname_MAYA', 'Ana Reyes', 'Reyes_Ana_MAYA'],
  ['ROLE_FirstLast.mp4', 'Ana Reyes', 'MARA_AnaReyes'],
  ['[First Name] [Last Name] - Role', 'Ana Reyes', 'Ana Reyes - Mara'],
  ['YourName_Project', 'Ana Reyes', 'AnaReyes_NightFerry'],
  ['SURNAME_SongTitle', 'Ana Reyes', 'REYES_SongTitle'],
  ['INES_Nombre_Apellido', 'Ana de la Cruz', 'INES_Ana_delaCruz'],
  ['Nom_Prénom_Rôle', 'Ana Reyes', 'Reyes_Ana_Mara'],
  ['Nachname_HANNE', 'Ana Maria Reyes', 'Reyes_HANNE'],
  ['Varal_SeuNome', 'Ana Reyes', 'Varal_AnaReyes'],
  ['Фамилия_Имя', 'Анна Петрова', 'Петрова_Анна'],
  ['美咲_氏名', '山田 花子', '美咲_山田花子'],
  ['姓_名', '李小明', '李_小明'],
  ['서윤_이름_나이', '김하늘', '서윤_김하늘_나이'],
  ['Lastname_Firstname_MAYA', 'Cher', 'Cher_MAYA'],
  ['Last_First', 'Ana Reyes', 'Reyes_Ana'],
  ['Ad_Soyad', 'Elif Kaya', 'Elif_Kaya'],
  ['Spring_Ad_Name', 'Ana Reyes', 'Spring_Ad_AnaReyes'],
  ['Last_Light_Firstname_Lastname', 'Ana Reyes', 'Last_Light_Ana_Reyes'],
  ['Nameless_Lastname', 'Ana Reyes', 'Nameless_Reyes'],
])('fills the rule %s for %s', (fileNameRule, performerName, expectedName) => {
  expect(getProjectBaseName({ ...naming, fileNameRule, performerName })).toBe(expectedName);
});

test('without a rule, joins the name and the role', () => {
  expect(getProjectBaseName(naming)).toBe('Ana_Reyes_Mara');
});

test('without a name and a role, uses the title', () => {
  expect(getProjectBaseName({ ...naming, performerName: '', role: '' })).toBe('Night_Ferry');
});

test.each([
  [{ performerName: '' }, true],
  [{ role: '' }, false],
  [{ role: '', fileNameRule: 'Name_Role' }, true],
  [{ performerName: '', fileNameRule: 'cloudbalm_v1' }, false],
])('isNamingIncomplete with %j is %s', (changes, expected) => {
  expect(isNamingIncomplete({ ...naming, ...changes })).toBe(expected);
});

test('adds the label only when there are several files', () => {
  const file = { label: 'Speech 2', customName: null };

  expect([1, 2].map((fileCount) => getFileBaseName(naming, file, fileCount))).toEqual([
    'Ana_Reyes_Mara',
    'Ana_Reyes_Mara_Speech_2',
  ]);
});

test('the ratio that a rule is for has no suffix', () => {
  const requirements = { ratios: ['16:9' as const], fileNameRule: 'Name' };
  const ratios = ['16:9', '9:16'] as const;

  expect(ratios.map((ratio) => getRatioSuffix(ratio, ratios, requirements))).toEqual(['', '_9x16']);
});

test.each([
  ['../a/b:c?', 'abc'],
  ['CON', 'Sidelight'],
  [' .hidden. ', 'hidden'],
  ['tape\u202e4pm #1', 'tape4pm 1'],
])('makes %j safe', (text, expectedName) => {
  expect(toSafeBaseName(text)).toBe(expectedName);
});

test('a safe name is never empty, too long or reserved', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (text) => {
    const name = toSafeBaseName(text);
    expect(name).toMatch(/^[^/\\:*?"<>|]+$/);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
  });

  fc.assert(property, { seed: 1 });
});

test('numbers a name that is in use in any case', () => {
  expect(findUnusedFileName('Tape.mp4', ['tape.mp4', 'TAPE_2.mp4'])).toBe('Tape_3.mp4');
});

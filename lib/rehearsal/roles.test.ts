import { formatSpeakerName, resolveRole } from './roles';

const SPEAKERS = ['MARA', 'DR. ABARA', 'WITNESS'];

test.each([
  ['the chosen role', 'WITNESS', 'Mara', 'WITNESS'],
  ['the project’s role in another case', null, 'Mara', 'MARA'],
  ['the speaker inside a longer role', null, 'Witness (Lorna)', 'WITNESS'],
  ['the project’s role when the chosen one has left the script', 'JONAH', 'Dr. Abara', 'DR. ABARA'],
  ['no role when nothing matches', null, '', null],
])('resolves %s', (_, chosenRole, projectRole, expected) => {
  expect(resolveRole(SPEAKERS, chosenRole, projectRole)).toBe(expected);
});

test('the only speaker of a monologue is the user', () => {
  expect(resolveRole(['EDITH'], null, '')).toBe('EDITH');
});

test('formats a name in capitals for a sentence', () => {
  expect(formatSpeakerName("DR. O'HARA")).toBe("Dr. O'Hara");
});

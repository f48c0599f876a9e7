import { separateSides } from './separate-sides';

test.each([
  'Anna: hey can you tape by friday?\nMe: sure, how long?\nAnna: 90 sec max, landscape\nMe: ok!',
  'F: Bis wann muss das Video da sein?\nA: Bis zum 10. März.\nF: Darf ich hochkant filmen?\nA: Nein.',
])('finds no dialogue in the instructions %j', (text) => {
  expect(separateSides(text).script).toEqual([]);
});

test('keeps dialogue about filming that follows a scene heading', () => {
  const text = 'INT. STUDIO - DAY\nANNA: Is the deadline today?\nBEN: Yes, and you shot it vertical.\nANNA: Oh no.';

  expect(separateSides(text).script).toHaveLength(3);
});

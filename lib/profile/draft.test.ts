import { createDraft, differsFromProfile, listInvalidFields, movePhoto, omitDeletedPhotos, parseSkills } from './draft';

const profile = { name: 'Ana', bio: 'Actor', skills: ['Piano', 'Judo'], photos: [{ id: 'a' }, { id: 'b' }] };
const draft = createDraft(profile, '');

test.each([
  [' Piano ,Stage combat,, ', ['Piano', 'Stage combat']],
  ['Piano\nJudo\nPiano', ['Piano', 'Judo']],
  ['殺陣、ピアノ，歌', ['殺陣', 'ピアノ', '歌']],
  ['غناء، رقص', ['غناء', 'رقص']],
])('parses the skills in %j', (skillsText, expectedSkills) => {
  expect(parseSkills(skillsText)).toEqual(expectedSkills);
});

test.each([
  [{}, []],
  [{ name: '  ' }, ['name']],
  [{ skillsText: 'x'.repeat(40) }, []],
  [{ skillsText: 'x'.repeat(41) }, ['skills']],
  [{ skillsText: [...Array(21).keys()].join() }, ['skills']],
])('with %j the invalid fields are %j', (changes, expectedFields) => {
  expect(listInvalidFields({ ...draft, ...changes })).toEqual(expectedFields);
});

test('spacing and separators are no change', () => {
  expect(differsFromProfile({ ...draft, name: 'Ana ', skillsText: 'Piano\nJudo,' }, profile)).toBe(false);
});

test('another photo order is a change', () => {
  expect(differsFromProfile({ ...draft, photos: movePhoto(draft.photos, 1, 0) }, profile)).toBe(true);
});

test('a hosted photo that no longer exists is omitted, and a local one stays', () => {
  const photos = [
    { id: 'deleted', path: null },
    { id: 'local', path: 'local.jpg' },
    { id: 'a', path: null },
  ];

  expect(omitDeletedPhotos({ ...draft, photos }, profile).photos.map(({ id }) => id)).toEqual(['local', 'a']);
});

import { arrangeProjects } from './project-list';

const OPTIONS = { filter: 'all', searchText: '', now: new Date(2027, 0, 10) };

const createSummary = (title, date, status = 'draft') => ({
  title,
  role: '',
  status,
  deadline: date && { date, time: null, utcOffsetMinutes: null },
});

const listTitles = (projects, options) =>
  arrangeProjects(projects, { ...OPTIONS, ...options }).listedProjects.map((project) => project.title);

test('features the nearest upcoming deadline', () => {
  const projects = [
    createSummary('Past', '2027-01-01'),
    createSummary('Later', '2027-02-01'),
    createSummary('Soon', '2027-01-12'),
  ];

  expect(arrangeProjects(projects, OPTIONS).featuredProject.title).toBe('Soon');
});

test('does not feature a shared project', () => {
  expect(arrangeProjects([createSummary('Sent', '2027-01-12', 'shared')], OPTIONS).featuredProject).toBeNull();
});

test('lists upcoming deadlines before projects without one', () => {
  const projects = [
    createSummary('None', null),
    createSummary('Later', '2027-02-01'),
    createSummary('Soon', '2027-01-12'),
  ];

  expect(listTitles(projects, { filter: 'draft' })).toEqual(['Soon', 'Later', 'None']);
});

test('leaves archived projects out of the unfiltered list', () => {
  expect(listTitles([createSummary('Old', null, 'archived'), createSummary('New', null)], {})).toEqual(['New']);
});

test('search ignores letter case and accents', () => {
  const projects = [createSummary('Café Noir', null), createSummary('Night Ferry', null)];

  expect(listTitles(projects, { searchText: ' CAFE ' })).toEqual(['Café Noir']);
});

test('search finds archived projects', () => {
  expect(listTitles([createSummary('Old', null, 'archived')], { searchText: 'old' })).toEqual(['Old']);
});

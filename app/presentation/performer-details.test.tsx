import { insertPresentation } from '@/db/presentations';
import { PRESENTATION_PALETTES } from '@/constants/presentation-palettes';
import { EMPTY_FIELDS } from '@/lib/presentation/fields';
import { insertTestProject } from '@/tests/support/records';
import { createTestServices } from '@/tests/support/render-app';

import { adoptPerformerDetails, getPerformerDetails, savePerformerDetails } from './performer-details';

let database;

beforeEach(async () => {
  ({ database } = await createTestServices());
  await savePerformerDetails(database, EMPTY_FIELDS);
});

async function restorePresentation(fields) {
  const projectId = insertTestProject(database).id;
  const style = { palette: PRESENTATION_PALETTES.navy, paper: 'a4', units: 'metric' } as const;
  insertPresentation(database, { ...style, projectId, template: 'card', fields: { ...EMPTY_FIELDS, ...fields } });
  await adoptPerformerDetails(database, projectId);
}

test('a restored presentation fills the details of a new phone', async () => {
  await restorePresentation({ name: 'Ana Reyes', height: 170 });

  expect(getPerformerDetails()).toMatchObject({ name: 'Ana Reyes', height: 170 });
});

test('a restored presentation replaces no typed detail', async () => {
  await savePerformerDetails(database, { agency: 'Harbour Artists' });

  await restorePresentation({ agency: 'Former Agency', hair: 'Brown' });

  expect(getPerformerDetails()).toMatchObject({ agency: 'Harbour Artists', hair: 'Brown' });
});

test('the restored presentation of another performer fills nothing', async () => {
  await savePerformerDetails(database, { name: 'Ana Reyes' });

  await restorePresentation({ name: 'Tom Okafor', height: 188 });

  expect(getPerformerDetails()).toMatchObject({ name: 'Ana Reyes', height: null });
});

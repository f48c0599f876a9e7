// Users hold backups like this fixture. Never regenerate it: when a test here fails, convert older backups on import.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { listDrafts } from '@/db/drafts';
import * as schema from '@/db/schema';
import { webCryptoCipher } from '@/dev/web-crypto-cipher';
import { getProjectPath } from '@/lib/project/paths';
import { createTestCoreServices } from '@/tests/support/services/core';

import { restoreBackup } from './project-backup';

const PALETTE = { paper: '#15171C', tint: '#2A2E37', accent: '#D9A441', ink: '#EDEAE2' };
const EXPECTED_ROWS = {
  projects: [{ title: 'Night Ferry 夜', role: 'Mara', sharedAt: new Date('2027-01-09T10:00:00Z') }],
  briefs: [{ sourceType: 'text', rawText: 'Self-tape for Mara, due 1 June.' }],
  requirements: [
    {
      deadline: { date: '2027-06-01', time: '17:00', utcOffsetMinutes: 60 },
      framing: 'closeUp',
      maxFileMB: 50,
      ratios: ['16:9'],
      subtitlesRequired: true,
    },
  ],
  checklistItems: [{ label: 'Headshot and CV', topic: 'headshot', done: true }],
  scriptLines: [{ speaker: 'JONAS', text: 'So go.', directions: [{ offset: 0, text: 'quietly' }] }],
  rehearsals: [{ myRole: 'MARA', silenceMs: 1500, characterVoices: [{ speaker: 'JONAS', rate: 0.9, pitch: 1.1 }] }],
  takes: [{ label: 'Take 1', preferred: true, micPeakDb: -9.5, cueTimes: [{ atMs: 100 }] }],
  requiredFiles: [{ label: 'Scene 1', customName: 'Ana_Scene' }],
  requiredFileClips: [{ order: 0 }],
  exportedFiles: [{ ratio: '16:9', fileName: 'Ana_Scene.mp4', durationMs: 900 }],
  presentations: [
    {
      template: 'cv',
      palette: PALETTE,
      fields: { name: 'Ana Reyes', height: 170, film: [['Salt', 'Irene', 'Low Tide']] },
    },
  ],
  presentationPhotos: [{ focalX: 0.25, focalY: 0.75 }],
  attachments: [{ kind: 'photo', presentationId: null }, { kind: 'pdf' }],
  dnaIdeas: [{ title: 'After dark', palette: PALETTE, layout: 'split', pinned: true }],
};

let services;
let projectId;

const listRows = (tableName) => services.database.select().from(schema[tableName]).all();

beforeAll(async () => {
  services = { ...(await createTestCoreServices()), cipher: webCryptoCipher };
  await services.files.writeBytes('backup', await readFile('tests/fixtures/backup/version-1.sidelight'));
  projectId = await restoreBackup(services, services.files.getUri('backup'), { password: 'rehearse42' });
});

test.each(Object.entries(EXPECTED_ROWS))('restores the rows of %s', (tableName, expectedRows) => {
  expect(listRows(tableName)).toMatchObject(expectedRows);
});

test('restores the draft with its trim and subtitles', () => {
  expect(listDrafts(services.database, projectId)).toMatchObject([
    { content: { trimInMs: 100, subtitles: [{ startMs: 200, endMs: 1000, text: 'So go.', lang: 'en' }] } },
  ]);
});

test.each([
  ['requiredFileClips', 'draftId', 'drafts'],
  ['exportedFiles', 'requiredFileId', 'requiredFiles'],
  ['attachments', 'presentationId', 'presentations'],
])('%s.%s refers to the restored row of %s', (tableName, columnName, parentTableName) => {
  expect(listRows(tableName).at(-1)[columnName]).toBe(listRows(parentTableName)[0].id);
});

test.each([
  ['scriptLines', 'recordingPath', 'lines/line.m4a'],
  ['takes', 'filePath', 'takes/take.mp4'],
  ['exportedFiles', 'subtitlePath', 'exports/export.srt'],
  ['presentationPhotos', 'path', 'photos/photo.jpg'],
  ['attachments', 'path', 'attachments/headshot.jpg'],
])('%s.%s is %s in the restored project', (tableName, columnName, entryName) => {
  expect(listRows(tableName)[0][columnName]).toBe(getProjectPath(projectId, entryName));
});

test.each([
  ['attachments/cv.pdf', 'd89d575abeb3a1b8da0581df4a5ec5c55d6147248269198cb28f4426c12d2f05'],
  ['attachments/headshot.jpg', '5e8f6c5ee94881999039f07b3b8d23297f3af3fdd79f900a5d29ad63be230984'],
  ['exports/export.jpg', 'de29d582c75a98131ecf5cb0722ba7429bf68495077ab3aed2690939d8fd3789'],
  ['exports/export.mp4', '705f75dc5c3b1658ab65698372307c225f09f2943605fde18dee2b6429ea4015'],
  ['exports/export.srt', 'fd3e6638c697ff0e6eb01d13c9d36173a748f7570ad492aa2a0c537029bf1c38'],
  ['lines/line.m4a', 'fda2b889ab7be63f6a440cdb12daba8955b817bcb4c6e0923214e280f588cfb2'],
  ['photos/photo.jpg', '4cfec5ff63aa52524c2de91e3a9b743605b7e140389dc513fdb432ceddeb49ba'],
  ['takes/take.jpg', '849b07b15cb075f6eb1c72c2461b38b317161576bf67d421d57aa7aa20e35c34'],
  ['takes/take.mp4', '7c17a868ec4a9e5ccc6723380ca60155209c83083345fbf0741090d8d49e73da'],
])('restores %s byte for byte', async (entryName, expectedSha256) => {
  const bytes = await services.files.readBytes(services.files.getUri(getProjectPath(projectId, entryName)));

  expect(createHash('sha256').update(bytes).digest('hex')).toBe(expectedSha256);
});

import { createDraftContent } from '@/lib/draft/draft';

import { assignClips } from './clips';
import { parseCustomSize } from './custom-size';
import { applyTracking, listJoinedCues } from './draft-edits';
import { formatPreciseTimecode, snapToFrame } from './frame-time';
import { applyProgressUpdate } from './job-progress';

describe('assignClips', () => {
  const createDraft = (id, day, take = {}) => ({
    id,
    content: createDraftContent(1000),
    take: { id, kind: 'scene', preferred: false, createdAt: new Date(2027, 0, day), ...take },
  });
  const slate = createDraft('slate', 1, { kind: 'slate' });
  const [first, second, third] = [createDraft('first', 2), createDraft('second', 3), createDraft('third', 4)];
  const createFile = (kind, chosenDraftIds: string[] = []) => ({ kind, chosenDraftIds });
  const assignIds = (input) =>
    assignClips({
      files: [createFile('scene')],
      drafts: [slate, first, second, third],
      needsSlate: false,
      ...input,
    }).map((clips) => clips.map((clip) => clip.id));

  test('uses the newest scene', () => {
    expect(assignIds({})).toEqual([['third']]);
  });

  test('prefers the preferred take', () => {
    expect(assignIds({ drafts: [createDraft('best', 1, { preferred: true }), third] })).toEqual([['best']]);
  });

  test('joins the slate after the scene when the brief asks for one', () => {
    expect(assignIds({ needsSlate: true })).toEqual([['third', 'slate']]);
  });

  test('joins the slate before the scene where the brief asks for that', () => {
    expect(assignIds({ needsSlate: true, isSlateFirst: true })).toEqual([['slate', 'third']]);
  });

  test('keeps the slate apart when it has a file of its own', () => {
    const files = [createFile('slate'), createFile('scene')];

    expect(assignIds({ files, needsSlate: true })).toEqual([['slate'], ['third']]);
  });

  test('gives two speeches different takes in recording order', () => {
    expect(assignIds({ files: [createFile('scene'), createFile('scene')] })).toEqual([['second'], ['third']]);
  });

  test('leaves a file empty when no take is left', () => {
    expect(assignIds({ files: [createFile('scene'), createFile('scene')], drafts: [first] })).toEqual([['first'], []]);
  });

  test('keeps the order that the user chose', () => {
    expect(assignIds({ files: [createFile('scene', ['slate', 'first'])] })).toEqual([['slate', 'first']]);
  });

  test('the opened draft replaces the take of its kind', () => {
    expect(assignIds({ needsSlate: true, openedDraftId: 'first' })).toEqual([['first', 'slate']]);
  });
});

test('listJoinedCues cuts cues to each trim and shifts them to the joined video', () => {
  const subtitles = [
    { startMs: 0, endMs: 900, text: 'Cut', lang: 'en' },
    { startMs: 500, endMs: 2000, text: 'Kept', lang: 'en' },
  ];
  const content = { ...createDraftContent(5000), trimInMs: 1000, trimOutMs: 4000, subtitles };

  expect(listJoinedCues([content, content])).toMatchObject([
    { startMs: 0, endMs: 1000, text: 'Kept' },
    { startMs: 3000, endMs: 4000, text: 'Kept' },
  ]);
});

test('applyTracking keeps a crop that the user set meanwhile', () => {
  const content = createDraftContent(1000);
  const trackedCrop = { ...content.crop['9:16'], keyframes: [{ atMs: 0, centerX: 0.2, centerY: 0.5 }] };
  const manualCrop = { ...content.crop['9:16'], mode: 'manual' as const };

  const { crop } = applyTracking(
    { ...content, crop: { ...content.crop, '4:5': manualCrop } },
    { ...content, crop: { ...content.crop, '9:16': trackedCrop, '4:5': trackedCrop } },
  );

  expect([crop['9:16'], crop['4:5']]).toEqual([trackedCrop, manualCrop]);
});

test('applyProgressUpdate estimates the time left from the speed of the stage', () => {
  const files = [{ fileName: 'a.mp4', stage: 'encoding', fraction: 0, stageStartedAtMs: 1000 }];

  const [file] = applyProgressUpdate(files, { fileName: 'a.mp4', stage: 'encoding', fraction: 0.25 }, 6000);

  expect(file.remainingMs).toBe(15_000);
});

test.each([
  ['25', 25_000_000],
  ['2,5', 2_500_000],
  ['٢٥', 25_000_000],
  ['0', null],
  ['4001', null],
  ['big', null],
])('parseCustomSize(%j) is %j', (text, expectedBytes) => {
  expect(parseCustomSize(text)).toBe(expectedBytes);
});

test('snapToFrame returns a time inside the nearest frame', () => {
  expect([40, 60, 95].map((atMs) => snapToFrame(atMs, 1000 / 30))).toEqual([34, 67, 100]);
});

test('formatPreciseTimecode shows hundredths', () => {
  expect(formatPreciseTimecode(108_067)).toBe('1:48.06');
});

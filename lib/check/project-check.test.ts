import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';

import { checkProject } from './project-check';
import { selectSubmissions } from './submissions';
import { getSubmitUrl } from './submit-address';

const NOW = new Date('2027-01-10T12:00:00Z');
const SCENE = { id: 'scene', kind: 'scene', label: '' } as const;
const SLATE = { id: 'slate', kind: 'slate', label: '' } as const;

const createVideo = (values = {}) => ({
  requiredFileId: 'scene',
  ratio: '16:9' as const,
  fileName: 'Reyes_Ana.mp4',
  sizeBytes: 30_000_000,
  durationMs: 120_000,
  subtitlePath: null,
  hasBurntInSubtitles: false,
  hasSlate: false,
  ...values,
});

function getStatus(kind, { requirements = {}, video = {}, ...input }: Record<string, object | string> = {}) {
  const lines = checkProject({
    requirements: { ...EMPTY_REQUIREMENTS, ...(requirements as object) },
    submissions: [{ file: SCENE, videos: [createVideo(video)] }],
    now: NOW,
    ...input,
  });
  return lines.find((line) => line.kind === kind)?.status;
}

const createDeadline = (time) => ({ date: '2027-01-10', time, utcOffsetMinutes: 0 });

test.each([
  ['duration', 'pass', { maxDurationSec: 120 }, {}],
  ['duration', 'fail', { maxDurationSec: 120 }, { durationMs: 120_001 }],
  ['duration', 'warn', { minDurationSec: 121 }, {}],
  ['size', 'pass', { maxFileMB: 30 }, {}],
  ['size', 'fail', { maxFileMB: 30 }, { sizeBytes: 30_000_001 }],
  ['ratio', 'pass', { ratios: ['16:9'] }, {}],
  ['ratio', 'warn', { ratios: ['16:9', '9:16'] }, {}],
  ['ratio', 'fail', { ratios: ['9:16'] }, {}],
  ['subtitles', 'pass', {}, {}],
  ['subtitles', 'fail', { subtitlesRequired: true }, {}],
  ['subtitles', 'pass', { subtitlesRequired: true }, { hasBurntInSubtitles: true }],
  ['subtitles', 'pass', { subtitlesRequired: true }, { subtitlePath: 'a.srt' }],
  ['deadline', 'pass', { deadline: createDeadline('17:00') }, {}],
  ['deadline', 'warn', { deadline: createDeadline('12:30') }, {}],
  ['deadline', 'fail', { deadline: createDeadline('11:59') }, {}],
])('%s is %s for the requirements %j and the video %j', (kind, expectedStatus, requirements, video) => {
  expect(getStatus(kind, { requirements, video })).toBe(expectedStatus);
});

test('a required file without an export fails', () => {
  expect(getStatus('ratio', { submissions: [{ file: SCENE, videos: [] }] })).toBe('fail');
});

test('before the export, the length of the trimmed takes is checked', () => {
  const input = { submissions: [{ file: SCENE, videos: [] }], plannedDurationsMs: new Map([['scene', 61_000]]) };

  expect(getStatus('duration', { ...input, requirements: { maxDurationSec: 60 } })).toBe('fail');
});

test('a slate file is exempt from the minimum length', () => {
  const submissions = [{ file: SLATE, videos: [createVideo({ durationMs: 10_000 })] }];

  expect(getStatus('duration', { submissions, requirements: { minDurationSec: 60 } })).toBe('pass');
});

test.each([
  ['warn', { topic: 'slate' }, {}],
  ['pass', { topic: 'slate' }, { hasSlate: true }],
  ['pass', { topic: 'hands', done: true }, {}],
  ['pass', { topic: 'fileName' }, {}],
  ['warn', { topic: 'fileName' }, { fileName: 'tape.mp4' }],
  ['warn', { topic: 'separateFiles' }, {}],
])('an item is %s as %j with the video %j', (expectedStatus, item, video) => {
  const checklist = [{ id: 'item', label: 'Item', kind: 'custom', done: false, ...item }];

  expect(getStatus('item', { checklist, video, expectedBaseName: 'Reyes_Ana' })).toBe(expectedStatus);
});

test('selects the newest video in the ratio of the brief', () => {
  const exports = [
    createVideo({ ratio: 'cover', fileName: 'cover' }),
    createVideo({ ratio: '9:16', fileName: 'vertical' }),
    createVideo({ fileName: 'new' }),
    createVideo({ fileName: 'old' }),
  ];

  expect(selectSubmissions([SCENE], exports, ['16:9'])).toMatchObject([{ videos: [{ fileName: 'new' }] }]);
});

test('a video without a required file counts for the first scene', () => {
  const submissions = selectSubmissions([SLATE, SCENE], [createVideo({ requiredFileId: null })], []);

  expect(submissions.map(({ videos }) => videos.length)).toEqual([0, 1]);
});

test.each([
  ['tapes@casting.example', 'mailto:tapes@casting.example'],
  ['casting.example/upload', 'https://casting.example/upload'],
  ['https://casting.example/@mara', 'https://casting.example/@mara'],
])('opens the submit address %s as %s', (address, expectedUrl) => {
  expect(getSubmitUrl(address)).toBe(expectedUrl);
});

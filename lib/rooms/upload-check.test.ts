import { findUploadRefusal } from './upload-check';

const EMPTY_ROOM = { videoCount: 0, remainingBytes: 300_000_000 };
const createVideo = (values = {}) => ({ sizeBytes: 10_000_000, durationSec: 60, ...values });

test.each([
  ['exactly 30 MB', [createVideo({ sizeBytes: 30_000_000 })], EMPTY_ROOM],
  ['exactly 300 s', [createVideo({ durationSec: 300 })], EMPTY_ROOM],
  ['a third video', [createVideo()], { ...EMPTY_ROOM, videoCount: 2 }],
  ['exactly the remaining quota', [createVideo()], { ...EMPTY_ROOM, remainingBytes: 10_000_000 }],
])('accepts %s', (_, videos, capacity) => {
  expect(findUploadRefusal(videos, capacity)).toBeNull();
});

test.each([
  ['one byte over 30 MB', [createVideo({ sizeBytes: 30_000_001 })], EMPTY_ROOM, 'video_too_large'],
  ['one millisecond over 300 s', [createVideo({ durationSec: 300.001 })], EMPTY_ROOM, 'video_too_long'],
  ['a selection that makes four videos', [createVideo(), createVideo()], { ...EMPTY_ROOM, videoCount: 2 }, 'room_full'],
  [
    'a selection one byte over the quota',
    [createVideo(), createVideo()],
    { ...EMPTY_ROOM, remainingBytes: 19_999_999 },
    'quota_exceeded',
  ],
])('refuses %s', (_, videos, capacity, expectedCode) => {
  expect(findUploadRefusal(videos, capacity)?.code).toBe(expectedCode);
});

test('reports the duration of a video that is both too long and too large', () => {
  const video = createVideo({ sizeBytes: 90_000_000, durationSec: 400 });

  expect(findUploadRefusal([createVideo(), video], EMPTY_ROOM)).toEqual({ code: 'video_too_long', video });
});

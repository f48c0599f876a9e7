import { selectSubmissions } from './submissions';

const ORIGINAL = { requiredFileId: null, ratio: '16:9', fileName: 'original.mp4', isRoomCopy: false };
const ROOM_COPY = { ...ORIGINAL, fileName: 'copy.mp4', isRoomCopy: true };

test('a newer room copy does not replace the video to send', () => {
  expect(selectSubmissions([], [ROOM_COPY, ORIGINAL], [])[0].videos).toEqual([ORIGINAL]);
});

test('a room copy is sent when it is the only video', () => {
  expect(selectSubmissions([], [ROOM_COPY], [])[0].videos).toEqual([ROOM_COPY]);
});

import { readFile } from 'node:fs/promises';

import type { RoomSettings } from '@/shared/api/rooms';

import type { TestServer } from './index';

const SAMPLE_VIDEOS = { 'scene-1': 'Scene 1', vertical: 'Scene 1, vertical', slate: 'Slate' };

/** Creates an account and a room that holds three sample videos with posters. */
export async function createSampleRoom(server: TestServer, settings?: Partial<RoomSettings>) {
  const account = await server.createAccount();
  const room = await server.createRoom(account, settings);
  for (const [name, label] of Object.entries(SAMPLE_VIDEOS)) {
    const { body } = await server.uploadVideo(
      account,
      room.id,
      await readFile(`dev/sample-data/media/${name}.mp4`),
      label,
    );
    const file = await readFile(`dev/sample-data/media/${name}.jpg`);
    await server.call('uploadPoster', { account, params: { roomId: room.id, videoId: body.video.id }, file });
  }
  return { account, room };
}

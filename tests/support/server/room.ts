import type { RoomSettings } from '@/shared/api/rooms';

import type { TestServer } from './index';
import { createMp4 } from './videos';

/** Creates an account with one room that holds one 60-second video. */
export async function createRoomWithVideo(server: TestServer, settings?: Partial<RoomSettings>) {
  const account = await server.createAccount();
  const room = await server.createRoom(account, settings);
  const { video } = (await server.uploadVideo(account, room.id, await createMp4())).body;
  return { account, room, video, params: { roomId: room.id, videoId: video.id } };
}

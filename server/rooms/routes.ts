import type { ServerContext } from '@/server/context';
import { createApiRouter } from '@/server/http/api-router';
import { roomEndpoints } from '@/shared/api/rooms';
import { HOUR_MS, MINUTE_MS } from '@/shared/units';

import { createRoom, deleteRoom, getRoom, listRooms, revokeRoom, updateRoom } from './service';

const ROOM_CREATION_LIMIT = { name: 'room-creation', maxRequestCount: 60, windowMs: HOUR_MS };
const ROOM_UPDATE_LIMIT = { name: 'room-update', maxRequestCount: 60, windowMs: MINUTE_MS };

export function createRoomRouter(context: ServerContext) {
  return createApiRouter(context, roomEndpoints, {
    listRooms: { handle: async ({ user }) => ({ rooms: await listRooms(context, user) }) },
    createRoom: { rateLimit: ROOM_CREATION_LIMIT, handle: ({ user, body }) => createRoom(context, user, body) },
    getRoom: { handle: ({ user, params }) => getRoom(context, user, params.roomId) },
    updateRoom: {
      rateLimit: ROOM_UPDATE_LIMIT,
      handle: ({ user, params, body }) => updateRoom(context, user, params.roomId, body),
    },
    revokeRoom: { handle: ({ user, params }) => revokeRoom(context, user, params.roomId) },
    deleteRoom: { handle: ({ user, params }) => deleteRoom(context, user.id, params.roomId) },
  });
}

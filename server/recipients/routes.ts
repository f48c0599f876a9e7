import { Router, type Request } from 'express';

import type { ServerContext } from '@/server/context';
import { parseInput, RefusalError, requireFound } from '@/server/http/refusal-error';
import { getClientAddress, getIdParameter } from '@/server/http/request';
import { reportFormSchema } from '@/server/reports/report-form';
import { submitReport } from '@/server/reports/service';
import type { RoomRow } from '@/server/rooms/repository';
import { getLockEnd, getRoomPath } from '@/server/rooms/room-state';
import { findVideosOfRoom } from '@/server/videos/repository';
import { pinSchema } from '@/shared/api/rooms';
import { ROOM_LIMITS } from '@/shared/cloud-limits';
import { DAY_MS, MINUTE_MS } from '@/shared/units';

import { attemptPin, createAccessToken, findOpenRoom, readAccessToken } from './access';
import { sendLockedPage, sendPinPage, sendUnavailablePage } from './gate-pages';
import { sendRoomPage } from './room-page';
import { addNote, getDownload, getRoomVideo, noteFormSchema } from './service';

const ACCESS_COOKIE_NAME = 'room_access';
const PIN_LIMIT = { name: 'pin', maxRequestCount: 100, windowMs: 15 * MINUTE_MS };

export function createRecipientRouter(context: ServerContext) {
  const { config, database, signer, mediaStore } = context;
  const router = Router();

  const readRecipient = (request: Request, room: RoomRow) =>
    readAccessToken(signer, room, request.cookies[ACCESS_COOKIE_NAME]);

  /** Checks the room and the recipient anew, so that closing a room also stops those who are inside. */
  async function requireAccess(request: Request<{ token: string }>) {
    const room = requireFound(await findOpenRoom(context, request.params.token));
    const recipient = readRecipient(request, room);
    if (!recipient?.hasAccess) throw new RefusalError({ code: 'not_found' });
    return { room, recipient };
  }

  router.get('/r/:token', async (request, response) => {
    const room = await findOpenRoom(context, request.params.token);
    if (!room) return sendUnavailablePage(response);
    if (readRecipient(request, room)?.hasAccess) {
      return sendRoomPage(response, room, await findVideosOfRoom(database, room.id));
    }
    const lockedUntil = getLockEnd(room);
    return lockedUntil ? sendLockedPage(response, room, lockedUntil) : sendPinPage(response);
  });

  router.post('/r/:token', async (request, response) => {
    await context.rateLimiter.consume(PIN_LIMIT, getClientAddress(request));
    const room = await findOpenRoom(context, request.params.token);
    if (!room) return sendUnavailablePage(response);
    const pin = pinSchema.safeParse(request.body?.pin);
    if (!pin.success) return sendPinPage(response.status(400), { outcome: 'incomplete' });

    const result = await attemptPin(context, room, pin.data);
    if (result.outcome === 'locked') return sendLockedPage(response, room, result.lockedUntil);
    if (result.outcome === 'wrong') return sendPinPage(response.status(403), result);
    // A returning recipient keeps the same ID, and so remains one reporter.
    response.cookie(ACCESS_COOKIE_NAME, createAccessToken(signer, room, readRecipient(request, room)?.id), {
      path: getRoomPath(room),
      httpOnly: true,
      sameSite: 'lax',
      secure: config.PUBLIC_BASE_URL.startsWith('https:'),
      maxAge: ROOM_LIMITS.maxExpiryDays * DAY_MS,
    });
    response.redirect(303, getRoomPath(room));
  });

  router.get('/r/:token/access', async (request, response) => {
    await requireAccess(request);
    response.json({});
  });

  router.get('/r/:token/videos/:videoId', async (request, response) => {
    const { room } = await requireAccess(request);
    const video = await getRoomVideo(context, room, getIdParameter(request, 'videoId'));
    mediaStore.send(response, video.storageKey);
  });

  router.get('/r/:token/videos/:videoId/poster', async (request, response) => {
    const { room } = await requireAccess(request);
    const video = await getRoomVideo(context, room, getIdParameter(request, 'videoId'));
    mediaStore.send(response, requireFound(video.posterKey));
  });

  router.get('/r/:token/videos/:videoId/download', async (request, response) => {
    const { room } = await requireAccess(request);
    const { video, fileName } = await getDownload(context, room, getIdParameter(request, 'videoId'));
    mediaStore.send(response.attachment(fileName), video.storageKey);
  });

  router.post('/r/:token/notes', async (request, response) => {
    const { room } = await requireAccess(request);
    await addNote(context, room, parseInput(noteFormSchema, request.body));
    response.json({});
  });

  router.post('/r/:token/reports', async (request, response) => {
    const { room, recipient } = await requireAccess(request);
    const form = parseInput(reportFormSchema, request.body);
    const target = { targetType: 'room', targetId: room.id, ownerId: room.userId } as const;
    await submitReport(context, { ...target, ...form, reporterKey: recipient.id }, getClientAddress(request));
    response.json({});
  });

  return router;
}

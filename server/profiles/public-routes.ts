import { Router } from 'express';

import type { ServerContext } from '@/server/context';
import { parseInput, RefusalError, requireFound } from '@/server/http/refusal-error';
import { getClientAddress, getIdParameter } from '@/server/http/request';
import { reportFormSchema } from '@/server/reports/report-form';
import { submitReport } from '@/server/reports/service';

import { findPhotos } from './photo-repository';
import { sendProfilePage, sendUnavailablePage } from './profile-page';
import { getClosedReason, getProfilePath } from './profile-state';
import { findProfileBySlug } from './repository';

const SLUG_PATTERN = /^[\w-]+$/;

export function createPublicProfileRouter(context: ServerContext) {
  const { config, database, mediaStore, signer } = context;
  const router = Router();

  /** Returns the approved version, or null for an unknown link and a closed profile alike. */
  async function findPublicProfile(slug: string) {
    const profile = SLUG_PATTERN.test(slug) ? await findProfileBySlug(database, slug) : undefined;
    if (!profile?.approvedContent || getClosedReason(profile)) return null;
    return { id: profile.id, ownerId: profile.userId, path: getProfilePath(profile), content: profile.approvedContent };
  }

  router.get('/p/:slug', async (request, response) => {
    const profile = await findPublicProfile(request.params.slug);
    if (!profile) return sendUnavailablePage(response);
    const photos = await findPhotos(database, profile.content.photoIds);
    sendProfilePage(response, { ...profile, photos, baseUrl: config.PUBLIC_BASE_URL });
  });

  router.get('/p/:slug/photos/:photoId', async (request, response) => {
    const { content } = requireFound(await findPublicProfile(request.params.slug));
    const photoId = getIdParameter(request, 'photoId');
    if (!content.photoIds.includes(photoId)) throw new RefusalError({ code: 'not_found' });
    const [photo] = await findPhotos(database, [photoId]);
    mediaStore.send(response, requireFound(photo).storageKey);
  });

  router.post('/p/:slug/reports', async (request, response) => {
    // Another site's form cannot send JSON, so it cannot make its visitors report a profile.
    if (!request.is('json')) throw new RefusalError({ code: 'invalid_request', fields: [] });
    const { id, ownerId } = requireFound(await findPublicProfile(request.params.slug));
    const form = parseInput(reportFormSchema, request.body);
    const address = getClientAddress(request);
    const reporterKey = signer.sign(['profile-reporter', id, address]);
    await submitReport(context, { targetType: 'profile', targetId: id, ownerId, reporterKey, ...form }, address);
    response.json({});
  });

  return router;
}

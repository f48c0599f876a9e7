import { Router, type Request, type Response } from 'express';

import type { ServerContext } from '@/server/context';
import { parseInput, RefusalError } from '@/server/http/refusal-error';
import { getIdParameter } from '@/server/http/request';
import { findPhotosOfUser } from '@/server/profiles/photo-repository';
import { toPrivatePhoto } from '@/server/profiles/photos';
import { findProfileById } from '@/server/profiles/repository';
import { findVideosOfRoom } from '@/server/videos/repository';
import { toRoomVideo } from '@/server/videos/service';

import { resolutionFormSchema, reviewFormSchema, type DecisionOutcome } from './decision-forms';
import { DecisionPanel } from './decision-panel';
import { DetailLayout, sendModerationPage } from './layout';
import { getReportsPath, getReviewPath, PATHS, type Target } from './paths';
import { ProfileChanges } from './profile-changes';
import { ReportList, RoomVideos } from './report-details';
import { findReportedContent } from './reported-content';
import { resolveReports } from './resolve-reports';
import { reviewProfile } from './review-profile';
import { getSession } from './session-routes';

function getTarget(request: Request): Target {
  const { targetType } = request.params;
  if (targetType !== 'room' && targetType !== 'profile') throw new RefusalError({ code: 'not_found' });
  return { targetType, targetId: getIdParameter(request, 'targetId') };
}

function redirectWithOutcome(response: Response, path: string, outcome: DecisionOutcome) {
  response.redirect(303, `${path}?outcome=${outcome}`);
}

export function createDecisionRouter(context: ServerContext) {
  const { database } = context;
  const router = Router();

  const listPhotos = async (userId: string) =>
    (await findPhotosOfUser(database, userId)).map((photo) => toPrivatePhoto(context, photo));
  const listVideos = async (roomId: string) =>
    (await findVideosOfRoom(database, roomId)).map((video) => toRoomVideo(context, video));

  router
    .route(`${PATHS.profiles}/profiles/:profileId`)
    .get(async (request, response) => {
      const profile = await findProfileById(database, getIdParameter(request, 'profileId'));
      if (profile?.review !== 'pending') return redirectWithOutcome(response, PATHS.profiles, 'outdated');
      const { submittedContent, approvedContent, revision, owner } = profile;
      const photos = await listPhotos(owner.id);
      const { csrfToken } = getSession(response);
      sendModerationPage(response, 'profiles', ({ t }) => (
        <DetailLayout
          title={submittedContent.name}
          subtitle={owner.email}
          aside={<DecisionPanel t={t} actions={['approve', 'reject']} version={revision} csrfToken={csrfToken} />}
        >
          <ProfileChanges t={t} content={submittedContent} previousContent={approvedContent} photos={photos} />
        </DetailLayout>
      ));
    })
    .post(async (request, response) => {
      const profileId = getIdParameter(request, 'profileId');
      const form = parseInput(reviewFormSchema, request.body);
      const outcome = await reviewProfile(context, getSession(response).moderator.id, profileId, form);
      redirectWithOutcome(response, outcome === 'recorded' ? PATHS.profiles : getReviewPath(profileId), outcome);
    });

  router
    .route(`${PATHS.reports}/:targetType/:targetId`)
    .get(async (request, response) => {
      const content = await findReportedContent(database, getTarget(request));
      if (!content) return redirectWithOutcome(response, PATHS.reports, 'outdated');
      const photos = content.targetType === 'profile' ? await listPhotos(content.ownerId) : [];
      const videos = content.targetType === 'room' ? await listVideos(content.room.id) : [];
      const { csrfToken } = getSession(response);
      const version = content.reports.length;
      sendModerationPage(response, 'reports', (locale) => (
        <DetailLayout
          title={content.name}
          subtitle={locale.t(`moderation.target.${content.targetType}`)}
          aside={
            <DecisionPanel t={locale.t} actions={['dismiss', 'takeDown']} version={version} csrfToken={csrfToken} />
          }
        >
          <ReportList locale={locale} reports={content.reports} />
          {content.targetType === 'room' ? (
            <RoomVideos t={locale.t} room={content.room} videos={videos} />
          ) : (
            <ProfileChanges
              t={locale.t}
              content={content.profile.approvedContent ?? content.profile.submittedContent}
              previousContent={null}
              photos={photos}
            />
          )}
        </DetailLayout>
      ));
    })
    .post(async (request, response) => {
      const target = getTarget(request);
      const form = parseInput(resolutionFormSchema, request.body);
      const outcome = await resolveReports(context, getSession(response).moderator.id, target, form);
      redirectWithOutcome(response, outcome === 'recorded' ? PATHS.reports : getReportsPath(target), outcome);
    });

  return router;
}

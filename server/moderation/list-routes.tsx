import { Router, type Request } from 'express';
import { z } from 'zod';

import type { ServerContext } from '@/server/context';

import { sendModerationPage } from './layout';
import { DecisionItem, PendingProfileItem, ReportedTargetItem } from './list-items';
import { PagedList } from './paged-list';
import { PATHS } from './paths';
import {
  countDecisions,
  countPendingProfiles,
  countReportedTargets,
  findDecisions,
  findPendingProfiles,
  findReportedTargets,
  PAGE_SIZE,
} from './queue-repository';

const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

/** A page past the end, as after the last item of a page was decided, becomes the last page. */
function getPaging(request: Request, itemCount: number) {
  const pageCount = Math.max(1, Math.ceil(itemCount / PAGE_SIZE));
  return { itemCount, pageCount, pageNumber: Math.min(pageNumberSchema.parse(request.query.page), pageCount) };
}

export function createListRouter({ database }: ServerContext) {
  const router = Router();

  router.get(PATHS.profiles, async (request, response) => {
    const paging = getPaging(request, await countPendingProfiles(database));
    const profiles = await findPendingProfiles(database, paging.pageNumber);
    sendModerationPage(response, 'profiles', (locale) => (
      <PagedList locale={locale} section="profiles" {...paging}>
        {profiles.map((profile) => (
          <PendingProfileItem key={profile.id} locale={locale} profile={profile} />
        ))}
      </PagedList>
    ));
  });

  router.get(PATHS.reports, async (request, response) => {
    const paging = getPaging(request, await countReportedTargets(database));
    const targets = await findReportedTargets(database, paging.pageNumber);
    sendModerationPage(response, 'reports', (locale) => (
      <PagedList locale={locale} section="reports" {...paging}>
        {targets.map((target) => (
          <ReportedTargetItem key={target.targetId} locale={locale} target={target} />
        ))}
      </PagedList>
    ));
  });

  router.get(PATHS.decisions, async (request, response) => {
    const paging = getPaging(request, await countDecisions(database));
    const decisions = await findDecisions(database, paging.pageNumber);
    sendModerationPage(response, 'decisions', (locale) => (
      <PagedList locale={locale} section="decisions" {...paging}>
        {decisions.map((decision) => (
          <DecisionItem key={decision.id} locale={locale} decision={decision} />
        ))}
      </PagedList>
    ));
  });

  return router;
}

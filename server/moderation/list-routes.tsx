import { Router, type Request } from 'express';
import { z } from 'zod';

import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';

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

/** Counts and reads concurrently. A page past the end, as after the last item of a page was decided, becomes the last page. */
async function loadPage<Item>(
  database: Database,
  request: Request,
  countItems: (database: Database) => Promise<number>,
  findItems: (database: Database, pageNumber: number) => Promise<Item[]>,
) {
  const requestedNumber = pageNumberSchema.parse(request.query.page);
  const [itemCount, requestedItems] = await Promise.all([countItems(database), findItems(database, requestedNumber)]);
  const pageCount = Math.max(1, Math.ceil(itemCount / PAGE_SIZE));
  const pageNumber = Math.min(requestedNumber, pageCount);
  const items = pageNumber === requestedNumber ? requestedItems : await findItems(database, pageNumber);
  return { items, itemCount, pageCount, pageNumber };
}

export function createListRouter({ database }: ServerContext) {
  const router = Router();

  router.get(PATHS.profiles, async (request, response) => {
    const { items, ...paging } = await loadPage(database, request, countPendingProfiles, findPendingProfiles);
    sendModerationPage(response, 'profiles', (locale) => (
      <PagedList locale={locale} section="profiles" {...paging}>
        {items.map((profile) => (
          <PendingProfileItem key={profile.id} locale={locale} profile={profile} />
        ))}
      </PagedList>
    ));
  });

  router.get(PATHS.reports, async (request, response) => {
    const { items, ...paging } = await loadPage(database, request, countReportedTargets, findReportedTargets);
    sendModerationPage(response, 'reports', (locale) => (
      <PagedList locale={locale} section="reports" {...paging}>
        {items.map((target) => (
          <ReportedTargetItem key={target.targetId} locale={locale} target={target} />
        ))}
      </PagedList>
    ));
  });

  router.get(PATHS.decisions, async (request, response) => {
    const { items, ...paging } = await loadPage(database, request, countDecisions, findDecisions);
    sendModerationPage(response, 'decisions', (locale) => (
      <PagedList locale={locale} section="decisions" {...paging}>
        {items.map((decision) => (
          <DecisionItem key={decision.id} locale={locale} decision={decision} />
        ))}
      </PagedList>
    ));
  });

  return router;
}

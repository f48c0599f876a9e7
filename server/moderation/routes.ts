import { Router } from 'express';

import type { ServerContext } from '@/server/context';

import { createDecisionRouter } from './decision-routes';
import { createListRouter } from './list-routes';
import { createSessionRouter } from './session-routes';

/** The session router comes first, because it guards the others. */
export function createModerationRouter(context: ServerContext) {
  return Router().use(createSessionRouter(context), createListRouter(context), createDecisionRouter(context));
}

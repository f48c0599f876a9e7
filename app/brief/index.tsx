import { Stack, TASK_SCREEN_OPTIONS } from '@/app/navigation/stack';

import { ImportScreen } from './import/import-screen';
import { ReviewScreen } from './review/review-screen';
import { BriefTextScreen } from './tab/brief-text-screen';

export { BriefBackgroundTasks } from './background-tasks';
export { BriefTab } from './tab/brief-tab';

export const briefScreens = (
  <>
    <Stack.Screen name="BriefImport" component={ImportScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="BriefReview" component={ReviewScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="BriefText" component={BriefTextScreen} />
  </>
);

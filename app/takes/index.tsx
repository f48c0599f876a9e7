import { Stack } from '@/app/navigation/stack';

import { TakesCompareScreen } from './takes-compare-screen';

export { TakesTab } from './takes-tab';
export { useAddTake, useDeleteTake, useMissingTakeKinds, useNextTakeLabel, useTakes } from './use-takes';

export const takesScreens = <Stack.Screen name="TakesCompare" component={TakesCompareScreen} />;

import { Stack } from '@/app/navigation/stack';

import { CastingDnaScreen } from './casting-dna-screen';

export const dnaScreens = <Stack.Screen name="CastingDna" component={CastingDnaScreen} />;

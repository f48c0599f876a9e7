import { useReducedMotion } from 'react-native-reanimated';

import { accountScreens } from '@/app/account';
import { backupScreens } from '@/app/backup';
import { briefScreens } from '@/app/brief';
import { dnaScreens } from '@/app/dna';
import { editorScreens } from '@/app/editor';
import { exportScreens } from '@/app/export';
import { presentationScreens } from '@/app/presentation';
import { profileScreens } from '@/app/profile';
import { recorderScreens } from '@/app/recorder';
import { rehearsalScreens } from '@/app/rehearsal';
import { roomsScreens } from '@/app/rooms';
import { settingsScreens } from '@/app/settings';
import { takesScreens } from '@/app/takes';
import { ErrorBoundary } from '@/components/ui';

import { ProjectTabs } from './project-tabs';
import { RootTabs } from './root-tabs';
import { Stack } from './stack';

export function RootNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, orientation: 'portrait_up', animation }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={RootTabs} />
      <Stack.Screen name="Project" component={ProjectTabs} />
      {accountScreens}
      {backupScreens}
      {briefScreens}
      {dnaScreens}
      {editorScreens}
      {exportScreens}
      {presentationScreens}
      {profileScreens}
      {recorderScreens}
      {rehearsalScreens}
      {roomsScreens}
      {settingsScreens}
      {takesScreens}
    </Stack.Navigator>
  );
}

import { Stack, TASK_SCREEN_OPTIONS } from '@/app/navigation/stack';

import { RecorderScreen } from './recorder-screen';

export { RecordingRecovery } from './recording-recovery';

export const recorderScreens = (
  <Stack.Screen
    name="Recorder"
    component={RecorderScreen}
    options={{ ...TASK_SCREEN_OPTIONS, orientation: 'default' }}
  />
);

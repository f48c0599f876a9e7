import { Stack, TASK_SCREEN_OPTIONS } from '@/app/navigation/stack';

import { PasteSidesScreen } from './paste-sides-screen';
import { ScriptEditorScreen } from './script-editor-screen';

export { DefaultVoiceRow } from './default-voice-row';
export { RehearsalTab } from './rehearsal-tab';
export { useReader } from './use-reader';

export const rehearsalScreens = (
  <>
    <Stack.Screen name="ScriptEditor" component={ScriptEditorScreen} />
    <Stack.Screen name="PasteSides" component={PasteSidesScreen} options={TASK_SCREEN_OPTIONS} />
  </>
);

import { Stack } from '@/app/navigation/stack';

import { EditorScreen } from './editor-screen';
import { LanguageModelsScreen } from './models/language-models-screen';

export { pickSubtitleCues } from './subtitles/subtitle-files';

export const editorScreens = (
  <>
    <Stack.Screen
      name="Editor"
      component={EditorScreen}
      getId={({ params }) => params.draftId}
      // The back swipe would take the drags of the start handle.
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="LanguageModels" component={LanguageModelsScreen} />
  </>
);

import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { TrimTimeline } from '@/components/trim-timeline';
import { Button, Deferred, Header, Notice, Screen } from '@/components/ui';
import { WorkProgress } from '@/components/work-progress';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { useWindowClass } from '@/hooks/use-window-class';

import { useLanguageModels } from './models/use-language-models';
import { EditorPreview } from './preview/editor-preview';
import { RatioButton, RatioPicker } from './ratio-picker';
import type { EditorTool } from './routes';
import { useSubtitleJobs } from './subtitles/use-subtitle-jobs';
import { useSubtitleTrack } from './subtitles/use-subtitle-track';
import { ReframeTool } from './tools/reframe-tool';
import { StyleTool } from './tools/style-tool';
import { SubtitlesTool } from './tools/subtitles-tool';
import { ToolTabs } from './tools/tool-tabs';
import { TranslateTool } from './tools/translate-tool';
import { TrimTool } from './tools/trim-tool';
import { TransportBar } from './transport-bar';
import { useEditor, type EditorInput } from './use-editor';

const TOOL_PANELS = {
  trim: TrimTool,
  reframe: ReframeTool,
  subtitles: SubtitlesTool,
  style: StyleTool,
  translate: TranslateTool,
};
/** In a short window, the other tools give the filmstrip's height to the preview. */
const TIMELINE_TOOLS: EditorTool[] = ['trim', 'reframe', 'subtitles'];

export function EditorView({ initialTool, ...input }: EditorInput & { initialTool: EditorTool }) {
  const { t, formatError } = useI18n();
  const navigation = useRootNavigation();
  const refreshQueries = useLocalRefresh();
  const editor = useEditor(input);
  const track = useSubtitleTrack(editor);
  const jobs = useSubtitleJobs({ editor, track });
  const models = useLanguageModels();
  const [tool, setTool] = useState(initialTool);
  const ToolPanel = TOOL_PANELS[tool];
  const { isShort } = useWindowClass();
  const showsTimeline = !isShort || TIMELINE_TOOLS.includes(tool);

  async function openExport() {
    editor.player.pause();
    if (!editor.save()) return;
    await refreshQueries();
    navigation.navigate('Export', { projectId: input.take.projectId, draftId: input.draftId }, { pop: true });
  }

  const header = (
    <Header
      title={input.take.label}
      status={t(editor.isSaved ? 'editor.saved' : 'editor.edited')}
      trailing={<Button size="small" label={t('editor.export')} className="me-2" onPress={openExport} />}
    />
  );
  return (
    <Screen isAlwaysDark isScrollable={false} header={header}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-2 px-4 pb-2.5">
        {editor.saveError !== null && (
          <Notice
            tone="danger"
            title={t('editor.error.notSaved')}
            message={formatError(editor.saveError)}
            action={{ label: t('common.action.retry'), onPress: editor.save }}
          />
        )}
        <Deferred>
          <EditorPreview editor={editor} track={track} tool={tool} />
          {!isShort && <RatioPicker value={editor.ratio} onChange={editor.setRatio} />}
          <TransportBar
            editor={editor}
            accessory={isShort && <RatioButton value={editor.ratio} onChange={editor.setRatio} />}
          />
          <View className="gap-1.5">
            {showsTimeline && (
              <TrimTimeline uri={editor.source.uri} playheadMs={editor.playheadMs} {...editor.trimProps} />
            )}
            <View className="min-h-[100px] justify-between gap-2">
              {jobs.runningJob ? (
                <WorkProgress {...jobs.runningJob} />
              ) : (
                <ToolPanel editor={editor} track={track} jobs={jobs} models={models} />
              )}
            </View>
          </View>
        </Deferred>
      </ScrollView>
      <ToolTabs value={tool} onChange={setTool} />
    </Screen>
  );
}

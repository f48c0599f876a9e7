import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { TrimTimeline } from '@/components/trim-timeline';
import { Button, Header, Notice, Screen, SegmentedControl } from '@/components/ui';
import { WorkProgress } from '@/components/work-progress';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { RATIOS } from '@/shared/ratio';

import { useLanguageModels } from './models/use-language-models';
import { EditorPreview } from './preview/editor-preview';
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
const RATIO_OPTIONS = RATIOS.map((ratio) => ({ value: ratio, label: ratio }));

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
        <EditorPreview editor={editor} track={track} tool={tool} />
        <View className="w-60 self-center">
          <SegmentedControl
            label={t('editor.ratio')}
            options={RATIO_OPTIONS}
            value={editor.ratio}
            onChange={editor.setRatio}
          />
        </View>
        <TransportBar editor={editor} />
        <View className="gap-1.5">
          <TrimTimeline uri={editor.source.uri} playheadMs={editor.playheadMs} {...editor.trimProps} />
          <View className="min-h-[100px] justify-between gap-2">
            {jobs.runningJob ? (
              <WorkProgress {...jobs.runningJob} />
            ) : (
              <ToolPanel editor={editor} track={track} jobs={jobs} models={models} />
            )}
          </View>
        </View>
      </ScrollView>
      <ToolTabs value={tool} onChange={setTool} />
    </Screen>
  );
}

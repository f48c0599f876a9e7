import { DownloadSheet } from '@/app/editor/models/download-sheet';
import type { LanguageModels } from '@/app/editor/models/use-language-models';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { SubtitleCue } from '@/lib/draft/draft';
import type { ModelId } from '@/lib/language/models';
import { createEmptyCue, getCueBounds, insertCue, updateCue, type TimeRange } from '@/lib/subtitles/cue-edits';
import { changeTrackLanguage, deleteTrack } from '@/lib/subtitles/tracks';
import { LANGUAGE_NAMES } from '@/locales/languages';

import { CueListSheet } from './cue-list-sheet';
import { CueSheet } from './cue-sheet';
import { LanguageSheet } from './language-sheet';
import type { SubtitleJobs } from './use-subtitle-jobs';
import type { TrackProps } from './use-subtitle-track';

export type SubtitleSheet =
  | { name: 'add'; freeRange: TimeRange }
  | { name: 'edit'; index: number }
  | { name: 'language'; returnsTo?: SubtitleSheet }
  | { name: 'role'; roles: string[] }
  | { name: 'more' | 'list' | 'download' };

export interface SubtitleToolProps extends TrackProps {
  jobs: SubtitleJobs;
  models: LanguageModels;
}

interface SubtitleSheetsProps extends SubtitleToolProps {
  sheet: SubtitleSheet;
  setSheet(sheet: SubtitleSheet | null): void;
  onTimeScript(): void;
}

function MoreSheet({ editor, track, jobs, models, setSheet, onTimeScript }: SubtitleSheetsProps) {
  const { t } = useI18n();
  const canTranscribe = models.getState({ kind: 'transcribe', lang: jobs.sourceLang }) === 'ready';
  const creationActions: SheetAction[] = [
    {
      title: t('editor.track.fromScript'),
      subtitle: t('editor.track.fromScriptHint'),
      icon: 'document-text-outline',
      onPress: onTimeScript,
    },
    {
      title: t('editor.track.transcribe'),
      subtitle: canTranscribe ? undefined : t('editor.models.download'),
      icon: 'mic-outline',
      onPress: canTranscribe ? jobs.transcribe : () => setSheet({ name: 'download' }),
    },
    { title: t('editor.track.import'), icon: 'download-outline', onPress: jobs.importFile },
    {
      title: t('editor.track.language'),
      subtitle: LANGUAGE_NAMES[jobs.sourceLang],
      icon: 'language-outline',
      onPress: () => setSheet({ name: 'language' }),
    },
  ];
  const trackActions: SheetAction[] = [
    { title: t('editor.track.list'), icon: 'list-outline', onPress: () => setSheet({ name: 'list' }) },
    {
      title: t('editor.track.exportAs', { format: 'SRT' }),
      icon: 'share-outline',
      onPress: () => jobs.exportFile('srt'),
    },
    {
      title: t('editor.track.exportAs', { format: 'WebVTT' }),
      icon: 'share-outline',
      onPress: () => jobs.exportFile('vtt'),
    },
    {
      title: t('editor.track.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => editor.applyEdit((content) => deleteTrack(content, track.lang)),
    },
  ];
  const actions = track.cues.length > 0 ? [...creationActions, ...trackActions] : creationActions;
  return <ActionSheet title={t('editor.tool.subtitles')} actions={actions} onClose={() => setSheet(null)} />;
}

export function SubtitleSheets(props: SubtitleSheetsProps) {
  const { editor, track, jobs, models, sheet, setSheet } = props;
  const { t } = useI18n();
  const closeSheet = () => setSheet(null);
  const model: ModelId = { kind: 'transcribe', lang: jobs.sourceLang };

  function saveCue(cue: SubtitleCue) {
    track.setCues(sheet.name === 'edit' ? updateCue(track.cues, sheet.index, cue) : insertCue(track.cues, cue));
    track.selectTime(Math.min(cue.startMs, editor.source.durationMs));
    closeSheet();
  }

  function transcribe() {
    closeSheet();
    jobs.transcribe();
  }

  switch (sheet.name) {
    case 'more':
      return <MoreSheet {...props} />;
    case 'role':
      return (
        <ActionSheet
          title={t('editor.track.chooseRole')}
          actions={sheet.roles.map((role) => ({
            title: role,
            icon: 'person-outline',
            onPress: () => jobs.timeScript(role),
          }))}
          onClose={closeSheet}
        />
      );
    case 'list':
      return (
        <CueListSheet track={track} onSelect={(index) => setSheet({ name: 'edit', index })} onClose={closeSheet} />
      );
    case 'add':
      return (
        <CueSheet
          title={t('editor.cue.add')}
          initialCue={createEmptyCue(sheet.freeRange, track.lang)}
          bounds={sheet.freeRange}
          onSubmit={saveCue}
          onClose={closeSheet}
        />
      );
    case 'edit': {
      const cue = track.cues[sheet.index];
      const bounds = getCueBounds(track.cues, sheet.index, editor.source.durationMs);
      const title = t('editor.cue.edit');
      return cue && <CueSheet title={title} initialCue={cue} bounds={bounds} onSubmit={saveCue} onClose={closeSheet} />;
    }
    case 'download':
      return (
        <DownloadSheet
          models={models}
          requiredModels={[model]}
          task={{ label: t('editor.track.transcribe'), onPress: transcribe }}
          onChangeLanguage={() => setSheet({ name: 'language', returnsTo: sheet })}
          onClose={closeSheet}
        />
      );
    case 'language':
      return (
        <LanguageSheet
          title={t('editor.track.language')}
          value={jobs.sourceLang}
          onSelect={(lang) => {
            editor.applyEdit((content) => changeTrackLanguage(content, lang));
            setSheet(sheet.returnsTo ?? null);
          }}
          onClose={closeSheet}
        />
      );
  }
}

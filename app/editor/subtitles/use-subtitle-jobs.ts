import { useState } from 'react';

import { useCancellableWork, type WorkControls } from '@/hooks/use-cancellable-work';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { showToast } from '@/hooks/use-toast';
import type { SubtitleCue } from '@/lib/draft/draft';
import { applySubtitleTrack, listJoinedCues } from '@/lib/export-job/draft-edits';
import type { SubtitleFormat } from '@/lib/subtitles/subtitle-file';
import { matchLanguage, type Language } from '@/locales/languages';
import type { Services } from '@/services/services';

import { timeScript, transcribeTake, translateCues } from './generate-cues';
import { pickSubtitleCues, shareSubtitleFile } from './subtitle-files';
import type { TrackProps } from './use-subtitle-track';

type CueJob = (services: Services, controls: WorkControls) => Promise<SubtitleCue[]>;

/** Returns the actions that create or export a whole track. A new track replaces that of its language, undoably. */
export function useSubtitleJobs({ editor, track }: TrackProps) {
  const { t } = useI18n();
  const { take, content, applyEdit, session } = editor;
  const reportError = useErrorReporter();
  const [title, setTitle] = useState('');
  const sourceLang = matchLanguage([track.lang]);

  function applyTrack(cues: SubtitleCue[] | null) {
    const [firstCue] = cues ?? [];
    if (!cues || !firstCue) return;
    applyEdit((current) => applySubtitleTrack(current, firstCue.lang, cues));
    const action = { label: t('editor.undo'), onPress: session.undo };
    const isReplacement = content.subtitles.some((cue) => cue.lang === firstCue.lang);
    if (isReplacement) showToast({ message: t('editor.track.replaced'), action });
    if (firstCue.startMs >= content.trimInMs && firstCue.startMs < content.trimOutMs)
      track.selectTime(firstCue.startMs);
  }

  const work = useCancellableWork((services, job: CueJob, controls) => job(services, controls), applyTrack);
  const fileImport = useLocalMutation((services) => pickSubtitleCues(services, track.lang), { onSuccess: applyTrack });
  const fileExport = useLocalMutation((services, format: SubtitleFormat) =>
    shareSubtitleFile(services, listJoinedCues([content]), `${take.label}.${track.lang}`, format),
  );

  function startJob(jobTitle: string, job: CueJob) {
    editor.player.pause();
    setTitle(jobTitle);
    work.start(job, { onError: (error) => reportError(error) });
  }

  return {
    sourceLang,
    runningJob: work.isRunning ? { title, ...work.progress, onCancel: work.cancel } : null,
    importFile: () => fileImport.mutate(),
    exportFile: (format: SubtitleFormat) => fileExport.mutate(format),
    timeScript: (role: string) =>
      startJob(t('editor.track.timing'), (services, controls) =>
        timeScript(services, take, { role, lang: track.lang }, controls),
      ),
    transcribe: () =>
      startJob(t('editor.track.transcribing'), (services, controls) =>
        transcribeTake(services, take, sourceLang, controls),
      ),
    translate: (targetLang: Language) =>
      startJob(t('editor.track.translating'), (services, controls) =>
        translateCues(services, track.cues, { sourceLang, targetLang }, controls),
      ),
  };
}

export type SubtitleJobs = ReturnType<typeof useSubtitleJobs>;

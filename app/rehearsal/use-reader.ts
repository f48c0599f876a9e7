import { useMemo } from 'react';

import type { ScriptLine } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useProject } from '@/hooks/use-project';
import { useSettings } from '@/hooks/use-settings';
import { listSpeakers, resolveRole } from '@/lib/rehearsal/roles';
import { assignVoices } from '@/lib/rehearsal/voices';
import { detectLanguage } from '@/lib/script/detect-language';
import { getLanguageCode } from '@/locales/languages';

import { useLinePerformer } from './use-line-performer';
import { useRehearsalSettings, useScriptLines } from './use-script';
import { useVoices } from './use-voices';

/** Returns the project's unskipped lines, the user's role, and the means to perform the other roles' lines. */
export function useReader(projectId: string) {
  const { locale: deviceLocale } = useI18n();
  const allLines = useScriptLines(projectId);
  const { myRole: chosenRole, voiceId, characterVoices } = useRehearsalSettings(projectId);
  const projectRole = useProject(projectId)?.role ?? '';
  const defaultVoiceId = useSettings((settings) => settings.defaultVoiceId);
  const { voices, areVoicesLoading } = useVoices();
  const performer = useLinePerformer();

  return useMemo(() => {
    const lines = allLines.filter((line) => !line.isSkipped);
    const speakers = listSpeakers(lines);
    const myRole = resolveRole(speakers, chosenRole, projectRole);
    const partners = speakers.filter((speaker) => speaker !== myRole);
    const language = detectLanguage(lines);
    const locale = language === null || language === getLanguageCode(deviceLocale) ? deviceLocale : language;
    const partnerVoices = assignVoices({ partners, voices, locale, defaultVoiceId, voiceId, characterVoices });
    return {
      lines,
      speakers,
      myRole,
      locale,
      partnerVoices,
      areVoicesLoading,
      canPerform: (line: ScriptLine) => Boolean(line.recordingPath ?? partnerVoices.get(line.speaker)?.voiceId),
      /** Resolves when the line has ended or was stopped. It leaves the audio session alone, which a camera may hold. */
      performLine: (line: ScriptLine) => performer.perform(line, partnerVoices.get(line.speaker)),
      stop: performer.stop,
    };
  }, [
    allLines,
    chosenRole,
    projectRole,
    deviceLocale,
    voices,
    areVoicesLoading,
    defaultVoiceId,
    voiceId,
    characterVoices,
    performer,
  ]);
}

export type Reader = ReturnType<typeof useReader>;

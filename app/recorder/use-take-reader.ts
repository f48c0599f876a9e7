import { useRef, useState } from 'react';

import { useReader } from '@/app/rehearsal';
import type { ScriptLine } from '@/db/schema';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { showToast } from '@/hooks/use-toast';
import { startCueRunner, type CueRunner } from '@/lib/recorder/cue-runner';

import { useRecorderSettings } from './use-recorder-settings';

/** Speaks the other roles during a take. It is off each time the recorder opens. */
export function useTakeReader(projectId: string, isAvailable: boolean) {
  const { t } = useI18n();
  const reportError = useErrorReporter();
  const { lines, myRole, canPerform, performLine, stop: stopLine } = useReader(projectId);
  const pauseScale = useRecorderSettings((settings) => settings.pauseScale);
  const [isSwitchedOn, setIsSwitchedOn] = useState(false);
  const [lineIndex, setLineIndex] = useState(0);
  const runnerRef = useRef<CueRunner>(null);
  const isOn = isSwitchedOn && isAvailable;
  const isPartnerLine = (line: ScriptLine) => line.speaker !== myRole;
  const shouldPerform = (line: ScriptLine) => isPartnerLine(line) && canPerform(line);

  return {
    lines,
    myRole,
    isOn,
    lineIndex,
    toggle() {
      if (isOn) return setIsSwitchedOn(false);
      if (myRole === null || !lines.some(isPartnerLine))
        return showToast({ message: t('recorder.reader.needsScript'), tone: 'danger' });
      if (!lines.some(shouldPerform)) return showToast({ message: t('recorder.reader.needsVoice'), tone: 'danger' });
      setIsSwitchedOn(true);
    },
    start() {
      if (!isOn) return;
      const options = { lines, pauseScale, shouldPerform, performLine, stopLine };
      runnerRef.current = startCueRunner({ ...options, onCue: setLineIndex, onError: reportError });
    },
    advance: () => runnerRef.current?.advance(),
    /** Returns the cue times, or undefined when the reader did not run. */
    stop() {
      const cueTimes = runnerRef.current?.stop();
      runnerRef.current = null;
      setLineIndex(0);
      return cueTimes;
    },
  };
}

export type TakeReader = ReturnType<typeof useTakeReader>;

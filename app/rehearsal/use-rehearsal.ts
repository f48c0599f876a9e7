import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { updateScriptLine } from '@/db/script-lines';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useServices } from '@/hooks/use-services';
import {
  cueLine,
  cueNextLine,
  cuePreviousLine,
  INITIAL_PLAYBACK,
  limitLineIndex,
  MIN_SPOKEN_DURATION_MS,
} from '@/lib/rehearsal/playback';
import { createSilenceDetector } from '@/lib/rehearsal/silence-detector';

import { useLevelListener, useMicrophone } from './use-microphone';
import type { Reader } from './use-reader';
import { useRehearsalSettings, useSettingsUpdate } from './use-script';

/** Who has the current line: nobody while paused, the device, or a person in the room. */
export type Turn = 'paused' | 'device' | 'person';

interface PersonTurn {
  cuedAtMs: number;
  detector: ReturnType<typeof createSilenceDetector>;
}

/** Runs the scene. `isPreviewingVoice` closes the microphone, because iOS plays no sound while it is open. */
export function useRehearsal(projectId: string, reader: Reader, isPreviewingVoice: boolean) {
  const { database, audioOutput } = useServices();
  const reportError = useErrorReporter();
  const refreshQueries = useLocalRefresh();
  const settings = useRehearsalSettings(projectId);
  const updateSettings = useSettingsUpdate(projectId);
  const isFocused = useIsFocused();
  // An interruption lasts until the app returns to the foreground or the user plays or pauses.
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [playback, setPlayback] = useState(INITIAL_PLAYBACK);
  const personTurnRef = useRef<PersonTurn | null>(null);

  const { lines, myRole, areVoicesLoading } = reader;
  const { isPlaying, cueCount } = playback;
  const lineIndex = limitLineIndex(playback.lineIndex, lines.length);
  const line = lines[lineIndex];
  const isDeviceLine = line !== undefined && line.speaker !== myRole && (areVoicesLoading || reader.canPerform(line));
  const turn: Turn = !isPlaying ? 'paused' : isDeviceLine ? 'device' : 'person';

  // The microphone is closed whenever the device speaks, so the detector cannot hear the device's own voice.
  const isListening =
    settings.isDetectorEnabled && isFocused && !isInterrupted && turn !== 'device' && !isPreviewingVoice;
  const monitor = useMicrophone(isListening, () => updateSettings({ isDetectorEnabled: false }));

  const pause = useCallback(() => {
    setIsInterrupted(false);
    setPlayback((current) => ({ ...current, isPlaying: false }));
  }, []);
  const startAt = useCallback((index: number) => {
    setIsInterrupted(false);
    setPlayback((current) => cueLine(current, index, true));
  }, []);
  const interrupt = useCallback(() => {
    setIsInterrupted(true);
    setPlayback((current) => ({ ...current, isPlaying: false }));
  }, []);
  const advance = () => setPlayback((current) => cueNextLine(current, lines.length, settings.isLooping));

  useScreenAwake(isFocused);
  useFocusEffect(useCallback(() => pause, [pause]));
  useAppStateChange((status) => (status === 'active' ? setIsInterrupted(false) : interrupt()));
  const isUsingAudio = isPlaying || isListening;
  useEffect(
    () => (isUsingAudio ? audioOutput.subscribeToInterruptions(interrupt) : undefined),
    [isUsingAudio, audioOutput, interrupt],
  );

  function finishTurn(spokenDurationMs: number) {
    personTurnRef.current = null;
    advance();
    if (line?.speaker === myRole && spokenDurationMs >= MIN_SPOKEN_DURATION_MS) {
      updateScriptLine(database, line.id, { spokenDurationMs });
    }
  }

  // Timings are written without a refresh, which would reread the whole script between two lines.
  useEffect(() => (isPlaying ? () => void refreshQueries() : undefined), [isPlaying, refreshQueries]);

  useEffect(() => {
    if (turn !== 'person') return;
    const cuedAtMs = Date.now();
    personTurnRef.current = { cuedAtMs, detector: createSilenceDetector(cuedAtMs) };
    return () => {
      personTurnRef.current = null;
    };
  }, [turn, cueCount, isListening]);

  useLevelListener(monitor, (levelDb) => {
    const detector = personTurnRef.current?.detector;
    if (detector?.addLevel(levelDb, Date.now(), settings)) finishTurn(detector.getSpokenDurationMs());
  });

  const performCurrentLine = useEffectEvent(async (signal: AbortSignal) => {
    await monitor.stop();
    if (!signal.aborted) await audioOutput.activate();
    if (!signal.aborted && line) await reader.performLine(line);
  });
  const handleLineEnd = useEffectEvent(advance);
  const handleLineError = useEffectEvent((error: unknown) => {
    pause();
    reportError(error);
  });

  const stopReader = reader.stop;
  useEffect(() => {
    if (turn !== 'device' || areVoicesLoading) return;
    const controller = new AbortController();
    const { signal } = controller;
    performCurrentLine(signal).then(
      () => !signal.aborted && handleLineEnd(),
      (error) => !signal.aborted && handleLineError(error),
    );
    return () => {
      controller.abort();
      stopReader();
    };
  }, [turn, cueCount, areVoicesLoading, stopReader]);

  return {
    lineIndex,
    cueCount,
    turn,
    isListening,
    monitor,
    pause,
    startAt,
    goBack: () => setPlayback((current) => cuePreviousLine(current, lines.length)),
    goNext: () => finishTurn(personTurnRef.current ? Date.now() - personTurnRef.current.cuedAtMs : 0),
  };
}

export type Rehearsal = ReturnType<typeof useRehearsal>;

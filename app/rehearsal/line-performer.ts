import type { ScriptLine } from '@/db/schema';
import type { CharacterVoice } from '@/lib/rehearsal/settings';
import { splitUtterances } from '@/lib/rehearsal/voices';
import type { Services } from '@/services/services';

type PerformedLine = Pick<ScriptLine, 'text' | 'recordingPath'>;
type PerformedVoice = Omit<CharacterVoice, 'speaker'>;

/** Plays one line at a time, from its recording or else in a synthetic voice. */
export function createLinePerformer({ speech, audioOutput, files }: Services) {
  let activePerformance: object | null = null;

  async function stop(): Promise<void> {
    if (!activePerformance) return;
    activePerformance = null;
    audioOutput.stop();
    await speech.stop();
  }

  /** Resolves when the line has ended or was stopped. */
  async function perform({ text, recordingPath }: PerformedLine, voice?: PerformedVoice): Promise<void> {
    const stopping = stop();
    const performance = (activePerformance = {});
    const isActive = () => activePerformance === performance;
    await stopping;
    if (recordingPath) {
      if (isActive()) await audioOutput.play(files.getUri(recordingPath));
    } else if (voice?.voiceId) {
      for (const utterance of splitUtterances(text)) {
        if (isActive()) await speech.speak(utterance, { voiceId: voice.voiceId, rate: voice.rate, pitch: voice.pitch });
      }
    }
    if (isActive()) activePerformance = null;
  }

  return { perform, stop: () => void stop().catch(console.warn) };
}

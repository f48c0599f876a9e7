import { resetTranslationModels } from '@/app/editor/models/model-store';
import type { Database } from '@/db/database';
import type { Take } from '@/db/schema';
import { listScriptLines } from '@/db/script-lines';
import type { WorkControls } from '@/hooks/use-cancellable-work';
import { encodeWav } from '@/lib/audio/wav';
import type { SubtitleCue } from '@/lib/draft/draft';
import { toVideoSource } from '@/lib/export/plan-source';
import { createId } from '@/lib/id';
import { MAX_AUDIO_WINDOW_MS, PCM_SAMPLE_RATE, type SourceRange } from '@/lib/media/media-types';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';
import { createScriptCues } from '@/lib/subtitles/script-cues';
import {
  clipRanges,
  findSpeechRanges,
  joinRanges,
  measureFrameLevels,
  PCM_FULL_SCALE,
} from '@/lib/subtitles/speech-ranges';
import { extendForReading, timeText } from '@/lib/subtitles/time-text';
import { throwIfCancelled, UserError } from '@/lib/user-error';
import type { Language } from '@/locales/languages';
import type { Services } from '@/services/services';

/** The recogniser gets one utterance at a time, since Android before 14 reports no word timings. */
const MIN_UTTERANCE_GAP_MS = 600;
const MAX_UTTERANCE_MS = 20_000;
const UTTERANCE_PADDING_MS = 200;
/** The part of a transcription's progress that finding the speech takes. */
const ANALYSIS_FRACTION = 0.1;
const TRANSLATION_BATCH_SIZE = 20;

async function detectSpeech({ files, mediaEngine }: Services, take: Take, { signal, onProgress }: WorkControls) {
  const { uri, durationMs } = toVideoSource(take, files.getUri(take.filePath));
  const levelsDb: number[][] = [];
  for (let startMs = 0; startMs < durationMs; startMs += MAX_AUDIO_WINDOW_MS) {
    const endMs = Math.min(durationMs, startMs + MAX_AUDIO_WINDOW_MS);
    levelsDb.push(measureFrameLevels(await mediaEngine.extractAudio({ uri, startMs, endMs }, { signal })));
    onProgress(endMs / durationMs);
  }
  return { uri, durationMs, speech: findSpeechRanges(levelsDb.flat(), MAX_UTTERANCE_MS) };
}

function assertHasCues(cues: SubtitleCue[]): SubtitleCue[] {
  if (cues.length === 0) throw new UserError('editor.error.noSpeech');
  return cues;
}

export const listSpokenLines = (database: Database, projectId: string) =>
  listScriptLines(database, projectId).filter((line) => !line.isSkipped && line.text !== '');

/** Times the script lines of `role` to the take. */
export async function timeScript(
  services: Services,
  take: Take,
  { role, lang }: { role: string; lang: string },
  controls: WorkControls,
) {
  const scriptLines = listSpokenLines(services.database, take.projectId);
  const lines = scriptLines.map(({ id, text, speaker }) => ({ id, text, isMine: speaker === role }));
  const { speech, durationMs } = await detectSpeech(services, take, controls);
  return assertHasCues(createScriptCues({ lines, cueTimes: take.cueTimes ?? [], speech, durationMs, lang }));
}

async function transcribeRange(services: Services, range: SourceRange, lang: Language, signal: AbortSignal) {
  const { files, mediaEngine, transcriber } = services;
  const samples = new Float32Array(await mediaEngine.extractAudio(range, { signal }));
  const path = `${TEMPORARY_DIRECTORY}/${createId()}.wav`;
  try {
    await files.writeBytes(path, encodeWav(samples, PCM_SAMPLE_RATE, 1 / PCM_FULL_SCALE));
    return await transcriber.transcribe(files.getUri(path), lang, signal);
  } finally {
    await files.remove(path);
  }
}

export async function transcribeTake(services: Services, take: Take, lang: Language, controls: WorkControls) {
  const { signal, onProgress } = controls;
  const { uri, speech, durationMs } = await detectSpeech(services, take, {
    signal,
    onProgress: (fraction) => onProgress(fraction * ANALYSIS_FRACTION),
  });
  const cues: SubtitleCue[] = [];
  for (const utterance of joinRanges(speech, MIN_UTTERANCE_GAP_MS, MAX_UTTERANCE_MS)) {
    const startMs = Math.max(0, utterance.startMs - UTTERANCE_PADDING_MS);
    const endMs = Math.min(durationMs, utterance.endMs + UTTERANCE_PADDING_MS);
    const text = await transcribeRange(services, { uri, startMs, endMs }, lang, signal);
    cues.push(...timeText(text, clipRanges(speech, utterance), lang));
    onProgress(ANALYSIS_FRACTION + ((1 - ANALYSIS_FRACTION) * endMs) / durationMs);
  }
  throwIfCancelled(signal);
  return assertHasCues(extendForReading(cues, durationMs));
}

/** Returns a track in `targetLang` with the timing of `cues`. A translation that outgrows its cue is split. */
export async function translateCues(
  { translator }: Services,
  cues: readonly SubtitleCue[],
  { sourceLang, targetLang }: { sourceLang: Language; targetLang: Language },
  { signal, onProgress }: WorkControls,
): Promise<SubtitleCue[]> {
  const translatedCues: SubtitleCue[] = [];
  for (let offset = 0; offset < cues.length; offset += TRANSLATION_BATCH_SIZE) {
    const batch = cues.slice(offset, offset + TRANSLATION_BATCH_SIZE);
    const sourceTexts = batch.map((cue) => cue.text.replaceAll('\n', ' '));
    const texts = await translator.translate(sourceTexts, sourceLang, targetLang).catch((cause: unknown) => {
      resetTranslationModels(sourceLang, targetLang);
      throw new UserError('editor.error.translation', {}, { cause });
    });
    throwIfCancelled(signal);
    translatedCues.push(...batch.flatMap((cue, index) => timeText(texts[index] ?? '', [cue], targetLang)));
    onProgress((offset + batch.length) / cues.length);
  }
  return translatedCues;
}

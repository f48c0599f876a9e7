import { throwIfCancelled } from '@/lib/user-error';

import { joinInReadingOrder } from './reading-order';
import { scoreRecognition } from './score-recognition';
import { WRITING_SYSTEMS, type TextRecognizer, type WritingSystem } from './types';

/** A page that scores this much in the previous page's writing system needs no other model. */
const CONCLUSIVE_SCORE = 200;

/** Returns a function that reads one page image, and resolves to '' if no model finds language on it. */
export function createPageRecognizer(recognizer: TextRecognizer, signal?: AbortSignal) {
  let previousSystem: WritingSystem | undefined;

  async function runModel(imageUri: string, writingSystem: WritingSystem) {
    throwIfCancelled(signal);
    const lines = (await recognizer.recognize(imageUri, writingSystem)).blocks.flatMap((block) => block.lines);
    return { writingSystem, lines, score: scoreRecognition(lines, writingSystem) };
  }

  return async function recognizePage(imageUri: string): Promise<string> {
    const firstCandidate = previousSystem && (await runModel(imageUri, previousSystem));
    if (firstCandidate && firstCandidate.score >= CONCLUSIVE_SCORE) return joinInReadingOrder(firstCandidate.lines);

    const candidates = firstCandidate ? [firstCandidate] : [];
    for (const writingSystem of WRITING_SYSTEMS.filter((system) => system !== previousSystem)) {
      candidates.push(await runModel(imageUri, writingSystem));
    }
    const ranking = candidates.filter(({ score }) => score > 0).sort((first, second) => second.score - first.score);
    // The other models read Latin too, so on a bilingual page they lose nothing and the Latin model does.
    const best = ranking.find(({ writingSystem }) => writingSystem !== 'latin') ?? ranking[0];
    if (!best) return '';
    previousSystem = best.writingSystem;
    return joinInReadingOrder(best.lines);
  };
}

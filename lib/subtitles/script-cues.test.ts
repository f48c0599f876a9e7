import fc from 'fast-check';

import { PCM_SAMPLE_RATE } from '@/lib/media/media-types';

import { createScriptCues } from './script-cues';
import { findSpeechRanges, measureFrameLevels } from './speech-ranges';
import { splitIntoCueTexts } from './split-text';
import { timeText } from './time-text';

const toRanges = (...pairs: [number, number][]) => pairs.map(([startMs, endMs]) => ({ startMs, endMs }));
const LINES = [
  { id: 'first', text: 'You kept the ticket all this time.', isMine: true },
  { id: 'reply', text: 'I kept everything that you ever gave me, and you know it.', isMine: false },
  { id: 'last', text: 'So go and use it.', isMine: true },
];

function timeLines(speech, cueTimes = []) {
  const cues = createScriptCues({ lines: LINES, cueTimes, speech, durationMs: 20_000, lang: 'en' });
  return cues.map(({ startMs, endMs, text }) => [startMs, endMs, text]);
}

/** Returns 4 s of hum with a loud tone during `toneRanges`. */
function createAudio(humAmplitude: number, toneRanges) {
  return Int16Array.from({ length: 4 * PCM_SAMPLE_RATE }, (_, index) => {
    const atMs = (index * 1000) / PCM_SAMPLE_RATE;
    const isTone = toneRanges.some(({ startMs, endMs }) => atMs >= startMs && atMs < endMs);
    return (isTone ? 8000 : humAmplitude) * Math.sin(index / 9);
  });
}

describe('findSpeechRanges', () => {
  test.each([0, 600])('finds speech above a hum of amplitude %d, across short pauses and without clicks', (hum) => {
    const audio = createAudio(hum, toRanges([500, 1000], [1100, 1500], [2000, 2040], [3000, 3500]));

    expect(findSpeechRanges(measureFrameLevels(audio))).toEqual(toRanges([500, 1500], [3000, 3500]));
  });

  test('finds nothing in steady noise', () => {
    expect(findSpeechRanges(measureFrameLevels(createAudio(3000, [])))).toEqual([]);
  });
});

describe('createScriptCues', () => {
  const CUE_TIMES = [
    { scriptLineId: 'first', atMs: 0 },
    { scriptLineId: 'reply', atMs: 4000 },
    { scriptLineId: 'last', atMs: 8000 },
  ];

  test('times each of my lines to the speech after its cue, without the tail of the reader', () => {
    expect(timeLines(toRanges([1000, 3200], [4100, 8150], [9000, 10_200]), CUE_TIMES)).toEqual([
      [1000, 3200, 'You kept the ticket all this time.'],
      [9000, 10_200, 'So go and use it.'],
    ]);
  });

  test('leaves out a line during which nothing was said', () => {
    expect(timeLines(toRanges([1000, 3200]), CUE_TIMES)).toEqual([[1000, 3200, 'You kept the ticket all this time.']]);
  });

  test('without cue times, skips the speech of a live reader', () => {
    expect(timeLines(toRanges([1000, 3200], [4000, 5500], [5800, 7600], [9000, 10_200]))).toEqual([
      [1000, 3200, 'You kept the ticket all this time.'],
      [9000, 10_200, 'So go and use it.'],
    ]);
  });

  test('without cue times or a reader, gives all the speech to my lines', () => {
    expect(timeLines(toRanges([1000, 2000], [2250, 3200], [7000, 8200]))).toEqual([
      [1000, 3200, 'You kept the ticket all this time.'],
      [7000, 8200, 'So go and use it.'],
    ]);
  });

  test('without cue times, a take that stops early gets only the opening lines', () => {
    const lines = [1, 2, 3, 4, 5, 6].map((number) => ({
      id: `line-${number}`,
      text: `This is sentence ${number} of my speech.`,
      isMine: true,
    }));
    const speech = toRanges([1000, 3000], [4000, 6100]);

    expect(createScriptCues({ lines, cueTimes: [], speech, durationMs: 7000, lang: 'en' })).toEqual([
      { startMs: 1000, endMs: 3000, text: 'This is sentence 1 of my speech.', lang: 'en' },
      { startMs: 4000, endMs: 6100, text: 'This is sentence 2 of my speech.', lang: 'en' },
    ]);
  });

  test('keeps a quick line on screen until it can be read', () => {
    expect(timeLines(toRanges([1000, 2000]), CUE_TIMES)).toEqual([[1000, 3000, 'You kept the ticket all this time.']]);
  });
});

describe('splitting', () => {
  test('splits a long line at a sentence end', () => {
    const text = 'I waited on that pier for three hours in the rain. Then I found out where the night ferry goes.';

    expect(splitIntoCueTexts(text, 'en')).toEqual([
      'I waited on that pier for three hours in the rain.',
      'Then I found out where the night ferry goes.',
    ]);
  });

  test('splits Japanese to two lines of 13 characters', () => {
    expect(splitIntoCueTexts('切符をずっと持っていたのね。それで、行き先が分かったの。', 'ja')).toEqual([
      '切符をずっと持っていたのね。',
      'それで、行き先が分かったの。',
    ]);
  });

  test('keeps every word, in ordered cues of at most 7 s', () => {
    const words = fc.array(fc.stringMatching(/^[a-z]{1,12}[.,]?$/), { minLength: 1, maxLength: 80 });
    const durationsMs = fc.array(fc.integer({ min: 200, max: 9000 }), { minLength: 1, maxLength: 8 });
    const property = fc.property(words, durationsMs, (wordList, durationList) => {
      const speech = durationList.map((durationMs, index) => ({
        startMs: index * 10_000,
        endMs: index * 10_000 + durationMs,
      }));

      const cues = timeText(wordList.join(' '), speech, 'en');

      expect(cues.map((cue) => cue.text).join(' ')).toBe(wordList.join(' '));
      cues.forEach(({ startMs, endMs }, index) => {
        expect(startMs).toBeGreaterThanOrEqual(cues[index - 1]?.endMs ?? 0);
        expect(endMs - startMs).toBeLessThanOrEqual(7000);
      });
    });
    fc.assert(property, { seed: 6 });
  });
});

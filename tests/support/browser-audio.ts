import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { getChromiumLaunchOptions } from '@/dev/chromium';
import { encodeWav } from '@/lib/audio/wav';

const SAMPLE_RATE = 48_000;

/** Returns launch options whose microphone loops a tone. `getLevelDb` gives its RMS level at a time in seconds. */
export function getFakeMicrophoneOptions(getLevelDb: (timeSec: number) => number, durationSec = 4) {
  const samples = Float32Array.from({ length: SAMPLE_RATE * durationSec }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    return Math.SQRT2 * 10 ** (getLevelDb(timeSec) / 20) * Math.sin(2 * Math.PI * 250 * timeSec);
  });
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'sidelight-microphone-')), 'input.wav');
  writeFileSync(filePath, encodeWav(samples, SAMPLE_RATE));
  return getChromiumLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${filePath}`,
  ]);
}

/** Gives headless Chromium, which has no voices, three. An utterance lasts until `finishUtterance`. */
export async function installVoices(page: Page) {
  await page.addInitScript(() => {
    const voices = [
      ['Ava', 'en-US'],
      ['Daniel', 'en-GB'],
      ['Mónica', 'es-ES'],
    ].map(([name, lang]) => ({ name, lang, voiceURI: `test.${name}`, localService: true }));
    const synthesis = {
      utterance: null,
      getVoices: () => voices,
      speak: (utterance) => (synthesis.utterance = utterance),
      cancel() {
        synthesis.utterance?.onend();
        synthesis.utterance = null;
      },
    };
    Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
    Object.defineProperty(window, 'SpeechSynthesisUtterance', {
      value: class {
        text: string;
        constructor(text: string) {
          this.text = text;
        }
      },
    });
  });
}

export const getUtteranceText = (page: Page) => page.evaluate('speechSynthesis.utterance?.text');
export const finishUtterance = (page: Page) => page.evaluate(() => speechSynthesis.cancel());

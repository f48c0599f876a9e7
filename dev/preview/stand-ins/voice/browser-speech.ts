import type { SpeechSynthesizer } from '@/services/voice/types';

const STOP_ERRORS: SpeechSynthesisErrorCode[] = ['canceled', 'interrupted'];

// Chromium loads its voices only after the first call.
speechSynthesis.getVoices();

export const browserSpeech: SpeechSynthesizer = {
  listVoices: async () =>
    speechSynthesis
      .getVoices()
      .filter((voice) => voice.localService)
      .map((voice) => ({ id: voice.voiceURI, name: voice.name, language: voice.lang })),

  speak: (text, { voiceId, rate = 1, pitch = 1 }) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = speechSynthesis.getVoices().find((voice) => voice.voiceURI === voiceId) ?? null;
      utterance.rate = rate;
      utterance.pitch = pitch;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        STOP_ERRORS.includes(error) ? resolve() : reject(new Error(`Speech synthesis failed: ${error}`));
      speechSynthesis.speak(utterance);
    }),

  stop: async () => speechSynthesis.cancel(),

  openVoiceSettings: async () => console.info("A phone opens the system's voice settings here."),
};

export const TEST_VOICES = [
  { id: 'en-ava', name: 'Ava', language: 'en-US' },
  { id: 'en-daniel', name: 'Daniel', language: 'en-GB' },
  { id: 'es-monica', name: 'Mónica', language: 'es-ES' },
];

function createTestSpeech() {
  let finishUtterance = () => {};
  return {
    listVoices: jest.fn().mockResolvedValue(TEST_VOICES),
    speak: jest.fn(() => new Promise<void>((resolve) => (finishUtterance = resolve))),
    stop: jest.fn(async () => finishUtterance()),
    openVoiceSettings: jest.fn().mockResolvedValue(undefined),
    /** Ends the utterance, which otherwise lasts until `stop`. */
    finishSpeaking: () => finishUtterance(),
  };
}

function createTestMicrophone() {
  const listeners = new Set<(chunk) => void>();
  return {
    listen: jest.fn(async (onChunk) => {
      listeners.add(onChunk);
      return async () => void listeners.delete(onChunk);
    }),
    isListening: () => listeners.size > 0,
    /** Delivers a square wave whose RMS and peak are both `levelDb`. */
    emitLevel(levelDb, durationMs = 100) {
      const amplitude = 10 ** (levelDb / 20);
      const samples = Float32Array.from({ length: durationMs * 16 }, (_, index) =>
        index % 2 ? amplitude : -amplitude,
      );
      for (const listener of [...listeners]) listener({ samples, sampleRate: 16_000 });
    },
  };
}

function createTestAudioOutput() {
  const interruptionListeners = new Set<() => void>();
  return {
    activate: jest.fn().mockResolvedValue(undefined),
    play: jest.fn().mockResolvedValue(undefined),
    stop: jest.fn(),
    subscribeToInterruptions(onInterruption) {
      interruptionListeners.add(onInterruption);
      return () => void interruptionListeners.delete(onInterruption);
    },
    emitInterruption: () => [...interruptionListeners].forEach((listener) => listener()),
  };
}

export function createTestVoiceServices() {
  return { speech: createTestSpeech(), microphone: createTestMicrophone(), audioOutput: createTestAudioOutput() };
}

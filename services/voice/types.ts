export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface SpeechOptions {
  voiceId?: string;
  rate?: number;
  pitch?: number;
}

export interface SpeechSynthesizer {
  /** Returns the installed voices that work offline. */
  listVoices(): Promise<Voice[]>;
  /** Resolves when `text` has been spoken or `stop` is called. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): Promise<void>;
  openVoiceSettings(): Promise<void>;
}

export interface PcmChunk {
  /** Mono samples from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

export interface Microphone {
  /** Streams PCM, writing no file, until the returned function is called. Rejects with PermissionDeniedError. */
  listen(onChunk: (chunk: PcmChunk) => void): Promise<() => Promise<void>>;
}

export interface AudioOutput {
  /** Makes speech and files audible, also in silent mode. It would end a camera's sound recording on iOS. */
  activate(): Promise<void>;
  /** Resolves when the file at `uri` has ended or `stop` is called. */
  play(uri: string): Promise<void>;
  stop(): void;
  /** Calls `onInterruption` when a call or another app takes the audio. Returns the unsubscriber. */
  subscribeToInterruptions(onInterruption: () => void): () => void;
}

export interface VoiceServices {
  speech: SpeechSynthesizer;
  microphone: Microphone;
  audioOutput: AudioOutput;
}

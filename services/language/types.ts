import type { Language } from '@/locales/languages';

export interface TranscriptionModel {
  lang: Language;
  /** True only if the system confirms that it recognises `lang` without a network. */
  isInstalled: boolean;
}

/** The system's speech recogniser. Neither system reports a model's size or a download's progress. */
export interface Transcriber {
  /** False on iOS, where the user installs a model by turning on dictation in the system's settings. */
  canDownload: boolean;
  /** Returns the languages that the system offers, and none on a device without on-device recognition. */
  listModels(): Promise<TranscriptionModel[]>;
  /** Asks the system for the model. `isPending` means that it confirmed a download that has not finished. */
  requestDownload(lang: Language): Promise<{ isPending: boolean }>;
  /**
   * Returns the words in the WAV file at `uri` (mono, 16-bit, PCM_SAMPLE_RATE), or '' if it holds none.
   * Rejects, without passing the audio on, unless the model of `lang` is installed.
   */
  transcribe(uri: string, lang: Language, signal: AbortSignal): Promise<string>;
}

/** The system's on-device translator. It cannot list its models. */
export interface Translator {
  isSupported: boolean;
  /** Shows the system's own download prompt, where it has one. Rejects if the user declines or the prompt closes. */
  prepare(sourceLang: Language, targetLang: Language): Promise<void>;
  /** Waits for a missing model to download, so call it only once the user has asked for that model. */
  translate(texts: string[], sourceLang: Language, targetLang: Language): Promise<string[]>;
}

export interface LanguageServices {
  transcriber: Transcriber;
  translator: Translator;
}

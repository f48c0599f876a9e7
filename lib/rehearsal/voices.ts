import { getLanguageCode } from '@/locales/languages';

import type { CharacterVoice, RehearsalSettings } from './settings';

interface InstalledVoice {
  id: string;
  language: string;
}

/** Returns the voices that speak the language of the BCP 47 tag `locale`, those of its region first. */
export function listVoicesForLocale<Voice extends InstalledVoice>(voices: readonly Voice[], locale: string): Voice[] {
  const isExact = (voice: Voice) => voice.language.replace('_', '-').toLowerCase() === locale.toLowerCase();
  return voices
    .filter((voice) => getLanguageCode(voice.language) === getLanguageCode(locale))
    .sort((first, second) => Number(isExact(second)) - Number(isExact(first)));
}

interface VoiceAssignmentInput extends Pick<RehearsalSettings, 'voiceId' | 'characterVoices'> {
  partners: readonly string[];
  voices: readonly InstalledVoice[];
  /** The BCP 47 tag of the script's language. */
  locale: string;
  defaultVoiceId: string | null;
}

/**
 * Gives each partner an installed voice: the character's own, else the project's, else the next one that speaks
 * `locale`, starting with `defaultVoiceId`. The `voiceId` of the result is null when there is none.
 */
export function assignVoices(input: VoiceAssignmentInput): Map<string, CharacterVoice> {
  const { partners, voices, locale, defaultVoiceId, voiceId: projectVoiceId, characterVoices } = input;
  const findInstalledId = (id?: string | null) => voices.find((voice) => voice.id === id)?.id;
  const suitableIds = listVoicesForLocale(voices, locale)
    .map((voice) => voice.id)
    .sort((first, second) => Number(second === defaultVoiceId) - Number(first === defaultVoiceId));
  return new Map(
    partners.map((speaker, index) => {
      const saved = characterVoices.find((voice) => voice.speaker === speaker);
      const voiceId =
        findInstalledId(saved?.voiceId) ??
        findInstalledId(projectVoiceId) ??
        suitableIds[index % suitableIds.length] ??
        null;
      return [speaker, { speaker, voiceId, rate: saved?.rate ?? 1, pitch: saved?.pitch ?? 1 }];
    }),
  );
}

/** Android refuses an utterance of more than 4,000 characters. */
const UTTERANCE = /[^]{1,3000}$|[^]{1,3000}[.!?。！？।؟]|[^]{1,3000}\s|[^]{1,3000}/g;

/** Splits a long speech into utterances, at the end of a sentence where it can. */
export const splitUtterances = (text: string): string[] => text.match(UTTERANCE) ?? [];

import { assignVoices, splitUtterances } from './voices';

const INPUT = {
  partners: ['A', 'B'],
  voices: [
    { id: 'british', language: 'en-GB' },
    { id: 'spanish', language: 'es-ES' },
    { id: 'american', language: 'en-US' },
  ],
  locale: 'en-US',
  defaultVoiceId: null,
  voiceId: null,
  characterVoices: [],
};

const chooseForB = (voiceId) => ({ characterVoices: [{ speaker: 'B', voiceId, rate: 1, pitch: 1 }] });

test.each([
  ['different voices, the user’s region first', {}, ['american', 'british']],
  ['the default voice first', { defaultVoiceId: 'british' }, ['british', 'american']],
  ['the script’s language over the default voice', { locale: 'es', defaultVoiceId: 'british' }, ['spanish', 'spanish']],
  ['a character’s voice over the project’s', { voiceId: 'british', ...chooseForB('spanish') }, ['british', 'spanish']],
  ['a replacement for an uninstalled voice', chooseForB('removed'), ['american', 'british']],
  ['no voice when none speaks the language', { locale: 'ja' }, [null, null]],
])('assigns %s', (_, changes, expectedIds) => {
  const voices = assignVoices({ ...INPUT, ...changes });

  expect([...voices.values()].map((voice) => voice.voiceId)).toEqual(expectedIds);
});

test('splits a very long speech at the end of a sentence', () => {
  const utterances = splitUtterances(`${'a'.repeat(2500)}. ${'b '.repeat(1000)}`);

  expect(utterances.map((utterance) => utterance.length)).toEqual([2501, 2001]);
});

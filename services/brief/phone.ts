import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import { phoneIncomingShares } from './phone-incoming-shares';
import { phonePdfReader } from './phone-pdf-reader';
import { createPhoneReminders } from './phone-reminders';
import type { BriefServices } from './types';

const ML_KIT_SCRIPTS = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

export function createPhoneBriefServices(): BriefServices {
  return {
    textRecognizer: {
      recognize: (imageUri, writingSystem) => TextRecognition.recognize(imageUri, ML_KIT_SCRIPTS[writingSystem]),
    },
    pdfReader: phonePdfReader,
    incomingShares: phoneIncomingShares,
    reminders: createPhoneReminders(),
  };
}

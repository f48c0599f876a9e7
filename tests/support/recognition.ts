/** Returns `text` as the lines of an ML Kit result. */
export const toRecognizedLines = (text, languageCode = 'und') =>
  text.split('\n').map((line) => ({ text: line, recognizedLanguages: [{ languageCode }] }));

export const toRecognitionResult = (text, languageCode?) => ({
  blocks: text ? [{ lines: toRecognizedLines(text, languageCode) }] : [],
});

export const createBriefFile = (name, sizeBytes = 1000) => ({
  uri: `file:///${name}`,
  name,
  sizeBytes,
  mimeType: null,
});

/** The texts of iOS's permission prompts. */
export const permissionTexts = {
  camera: 'Sidelight uses the camera to film your takes and photograph briefs.',
  microphone: 'Sidelight uses the microphone to record your takes and hear when you finish a line.',
  photos: 'Sidelight opens only the photos and videos that you choose.',
  savePhotos: 'Sidelight saves your exports to your photo library when you ask it to.',
  speechRecognition: 'Sidelight turns the speech in your takes into subtitles, on this phone.',
};

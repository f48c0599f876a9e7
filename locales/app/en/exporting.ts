export const exporting = {
  subtitleFile: {
    tooLarge: 'A subtitle file can be up to {{maxMegabytes}} MB.',
    tooManyCues: 'A subtitle file can hold up to {{maxCueCount}} subtitles.',
    unreadable: 'No subtitles found. Choose an SRT or WebVTT file.',
    wrongEncoding: 'Some letters in this file can’t be read. Save it as UTF-8 and try again.',
  },
};
